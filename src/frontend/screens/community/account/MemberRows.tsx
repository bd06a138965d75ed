import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { Member } from '../../../../contract/schemas/members';
import { Row, Rows, Text } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import { t } from '../../../i18n';
import { LeaveSheet, type WayOut } from './LeaveSheet';
import { NicknameSheet } from './NicknameSheet';
import { RuleList } from '../components/RuleList';

export function MemberRows({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'nickname' | 'rules' | WayOut>();
  const close = (): void => setSheet(undefined);
  return (
    <>
      <Rows>
        <Row
          chevron
          icon="at-outline"
          title={t('community.signIn.nickname')}
          value={member.nickname}
          onPress={() => setSheet('nickname')}
        />
        <Row
          chevron
          icon="ban-outline"
          title={t('community.blocks.title')}
          onPress={() => navigation.navigate('BlockedMembers')}
        />
        <Row
          chevron
          icon="reader-outline"
          title={t('community.rules.title')}
          onPress={() => setSheet('rules')}
        />
        <Row
          icon="log-out-outline"
          title={t('community.account.signOut.action')}
          detail={member.email}
          onPress={() => setSheet('signOut')}
        />
        <Row
          icon="person-remove-outline"
          title={t('community.account.close.action')}
          titleColor="bad"
          onPress={() => setSheet('close')}
        />
      </Rows>
      {sheet === 'nickname' && <NicknameSheet nickname={member.nickname} onClose={close} />}
      {sheet === 'rules' && (
        <Sheet title={t('community.rules.title')} onClose={close}>
          <Rows>
            <RuleList />
          </Rows>
          <Text kind="caption" color="muted">
            {t('community.rules.reporting')}
          </Text>
        </Sheet>
      )}
      {(sheet === 'signOut' || sheet === 'close') && <LeaveSheet way={sheet} onClose={close} />}
    </>
  );
}
