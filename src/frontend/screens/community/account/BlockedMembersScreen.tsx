import { type ReactNode, useState } from 'react';
import type { BlockedMember } from '../../../../contract/schemas/members';
import { BlankSlate, Chip, Row, RowSlice } from '../../../components/common';
import { Screen } from '../../../components/layout';
import { useIsNarrow } from '../../../theme/useRoom';
import { t } from '../../../i18n';
import { Initial } from '../components/Initial';
import { ServerList } from '../components/ServerList';
import { useOnline } from '../hooks/useOnline';
import { KEYS } from '../queries/client';
import { useSafetyActions } from '../queries/useSafetyActions';
import { useServerData } from '../queries/useServerData';

function BlockedRow({ member }: { member: BlockedMember }): ReactNode {
  const { unblock } = useSafetyActions();
  const isOnline = useOnline();
  const isNarrow = useIsNarrow();
  const [isBusy, setIsBusy] = useState(false);

  async function lift(): Promise<void> {
    setIsBusy(true);
    await unblock(member);
    setIsBusy(false);
  }

  return (
    <Row
      leading={!isNarrow && <Initial nickname={member.nickname} />}
      title={member.nickname}
      value={
        <Chip
          label={t('community.blocks.unblockMember', member)}
          text={t('community.blocks.unblock')}
          disabled={isBusy || !isOnline}
          onPress={lift}
        />
      }
    />
  );
}

export function BlockedMembersScreen(): ReactNode {
  const { data: list, error, refetch } = useServerData(KEYS.blocks, (api) => api.blocks());
  return (
    <Screen title={t('community.blocks.title')}>
      <ServerList
        title={t('community.blocks.heading')}
        data={list?.members}
        failure={error}
        reload={refetch}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={item === list?.members.at(-1)}>
            <BlockedRow key={item.id} member={item} />
          </RowSlice>
        )}
        whenEmpty={
          <BlankSlate
            icon="ban"
            title={t('community.blocks.empty.title')}
            body={t('community.blocks.empty.body')}
          />
        }
      />
    </Screen>
  );
}
