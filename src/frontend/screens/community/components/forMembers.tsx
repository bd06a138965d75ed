import type { FC } from 'react';
import { memberOf } from '../../../application/selectors/community';
import { Body, Screen } from '../../../components/layout';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { SignInPrompt } from './SignInPrompt';

/** If the sign-in ends while this screen is open, it asks for a new one in place and then carries on. */
export const forMembers = (MembersScreen: FC<object>): FC<object> =>
  function ForMembers() {
    const memberId = useSelect((state) => memberOf(state)?.id);
    if (memberId) return <MembersScreen key={memberId} />;
    return (
      <Screen title={t('community.title')}>
        <Body>
          <SignInPrompt />
        </Body>
      </Screen>
    );
  };
