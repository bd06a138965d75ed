import type { ReactNode } from 'react';
import { Banner } from '../../../components/common';
import { t } from '../../../i18n';
import { type WordedRefusal, explain } from '../../../i18n/explain';
import { useOnline } from '../hooks/useOnline';

interface ObstacleProps {
  failure?: WordedRefusal | null;
  whenOffline?: string;
  retry?: { busy: boolean; onPress: () => void };
}

/** Says why the server cannot be asked, or why it failed. With neither, it takes no room. */
export function Obstacle({ failure, whenOffline, retry }: ObstacleProps): ReactNode {
  const isOnline = useOnline();
  if (!isOnline) return <Banner icon="cloud-offline-outline" text={whenOffline ?? t('refusals.offline')} />;
  if (!failure || failure.refused === 'offline') return null;
  const action = retry && { ...retry, label: t('common.retry') };
  return <Banner isFault icon="alert-circle-outline" text={explain(failure)} action={action} />;
}
