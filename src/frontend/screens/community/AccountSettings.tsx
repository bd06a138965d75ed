import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { memberOf } from '../../application/selectors/community';
import { Row, Rows, Section } from '../../components/common';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { onDemand } from './onDemand';

const MemberRows = onDemand('MemberRows');

/** Community's part of Profile & Settings. */
export function AccountSettings(): ReactNode {
  const navigation = useNavigation();
  const member = useSelect(memberOf);
  return (
    <Section title={t('community.title')}>
      {member ? (
        <MemberRows member={member} />
      ) : (
        <Rows>
          <Row
            chevron
            icon="log-in-outline"
            title={t('community.prompt.action')}
            detail={t('community.account.signInDetail')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Rows>
      )}
    </Section>
  );
}
