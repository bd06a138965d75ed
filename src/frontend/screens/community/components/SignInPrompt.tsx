import { useNavigation } from '@react-navigation/native';
import type { FC, ReactNode } from 'react';
import { memberOf } from '../../../application/selectors/community';
import { BlankSlate } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useOnline } from '../hooks/useOnline';

export function SignInPrompt(): ReactNode {
  const navigation = useNavigation();
  const isOnline = useOnline();
  return (
    <BlankSlate
      icon="people"
      title={t('community.prompt.title')}
      body={t('community.prompt.body')}
      action={{
        label: t('community.prompt.action'),
        disabled: !isOnline,
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}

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
