import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import { CardGap, ServerList } from '../components/ServerList';
import { KEYS } from '../queries/client';
import { useServerData } from '../queries/useServerData';
import { ReportedCard } from './ReportedCard';

export function ModerationScreen(): ReactNode {
  const { data: queue, error, refetch } = useServerData(KEYS.queue, (api) => api.queue());
  return (
    <Screen title={t('community.moderation.title')}>
      <ServerList
        title={t('community.moderation.queue', { count: queue?.total ?? 0 })}
        data={queue?.posts}
        failure={error}
        reload={refetch}
        renderItem={({ item }) => <ReportedCard key={item.id} post={item} />}
        ItemSeparatorComponent={CardGap}
        whenEmpty={
          <BlankSlate
            icon="checkmark-done"
            title={t('community.moderation.empty.title')}
            body={t('community.moderation.empty.body')}
          />
        }
      />
    </Screen>
  );
}
