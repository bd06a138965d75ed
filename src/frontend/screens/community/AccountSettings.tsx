import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import type { Member } from '../../../contract/schemas/members';
import { memberOf } from '../../application/selectors/community';
import { Row, Rows, Section } from '../../components/common';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { LeaveSheet, type WayOut } from './account/LeaveSheet';
import { NicknameSheet } from './account/NicknameSheet';

function MemberRows({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const [sheet, setSheet] = useState<'nickname' | WayOut>();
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
          onPress={() => navigation.navigate('CommunityRules')}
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
      {sheet === 'nickname' ? (
        <NicknameSheet nickname={member.nickname} onClose={close} />
      ) : (
        sheet && <LeaveSheet way={sheet} onClose={close} />
      )}
    </>
  );
}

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
            title={t('community.signIn.title')}
            detail={t('community.account.signInDetail')}
            onPress={() => navigation.navigate('SignIn')}
          />
        </Rows>
      )}
    </Section>
  );
}
