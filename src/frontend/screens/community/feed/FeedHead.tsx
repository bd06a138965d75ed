import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { Member } from '../../../../contract/schemas/members';
import { todaysPost } from '../../../application/selectors/community';
import { Banner, IconTile, Row, Rows } from '../../../components/common';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { TodayCard } from '../components/TodayCard';

export function FeedHead({ member }: { member: Member }): ReactNode {
  const navigation = useNavigation();
  const postState = useSelect((state) => todaysPost(state)?.state ?? 'visible');
  const standing = member.suspended ? 'suspended' : postState;
  return (
    <>
      <TodayCard />
      {standing !== 'visible' && <Banner icon="eye-off-outline" text={t(`community.standing.${standing}`)} />}
      {member.moderator && (
        <Rows>
          <Row
            chevron
            leading={<IconTile name="flag" />}
            title={t('community.moderation.title')}
            detail={t('community.moderation.detail')}
            onPress={() => navigation.navigate('Moderation')}
          />
        </Rows>
      )}
    </>
  );
}
