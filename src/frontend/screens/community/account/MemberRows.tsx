import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Member } from '../../../../contract/schemas/members';
import { Row, Rows, Text } from '../../../components/common';
import { Sheet, SheetRow } from '../../../components/sheets';
import { t } from '../../../i18n';
import { LeaveSheet } from './LeaveSheet';
import { NicknameSheet } from './NicknameSheet';
import { RuleList } from '../components/RuleList';

export function MemberRows({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  return (
    <Rows>
      <SheetRow
        chevron
        icon="at-outline"
        title={t('community.signIn.nickname')}
        value={member.nickname}
        sheet={(onClose) => <NicknameSheet nickname={member.nickname} onClose={onClose} />}
      />
      <Row
        chevron
        icon="ban-outline"
        title={t('community.blocks.title')}
        onPress={() => navigation.navigate('BlockedMembers')}
      />
      <SheetRow
        chevron
        icon="reader-outline"
        title={t('community.rules.title')}
        sheet={(onClose) => (
          <Sheet title={t('community.rules.title')} onClose={onClose}>
            <Rows>
              <RuleList />
            </Rows>
            <Text kind="caption" color="muted">
              {t('community.rules.reporting')}
            </Text>
          </Sheet>
        )}
      />
      <SheetRow
        icon="log-out-outline"
        title={t('community.account.signOut.action')}
        detail={member.email}
        sheet={(onClose) => <LeaveSheet way="signOut" onClose={onClose} />}
      />
      <SheetRow
        icon="person-remove-outline"
        title={t('community.account.close.action')}
        titleColor="bad"
        sheet={(onClose) => <LeaveSheet way="close" onClose={onClose} />}
      />
    </Rows>
  );
}
