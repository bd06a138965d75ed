import type { ReactNode } from 'react';
import { photoNamesIn } from '../../../application/backup/photos';
import { IconTile, Row } from '../../../components/common';
import { backupAges } from '../../../domain/backup/records';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';

const ageIn = (count: number): string => t('settings.backup.age', { count });

export function BackupAge(): ReactNode {
  const { latest, full, isRecent } = useSelect(({ lastBackups, today }) => backupAges(lastBackups, today));
  const hasPhotos = useSelect((state) => photoNamesIn(state).length > 0);
  const mark = (
    <IconTile
      name={isRecent ? 'shield-checkmark' : 'alert-circle'}
      size={44}
      color={isRecent ? 'good' : 'accent'}
    />
  );
  if (latest === undefined)
    return (
      <Row
        leading={mark}
        titleKind="strong"
        title={t('settings.backup.never')}
        detail={t('settings.backup.neverAbout')}
      />
    );

  const aboutPhotos =
    full === undefined
      ? t('settings.backup.photosNever')
      : t('settings.backup.photosOlder', { age: ageIn(full) });
  return (
    <Row
      leading={mark}
      titleKind="strong"
      title={t('settings.backup.last', { age: ageIn(latest) })}
      detail={hasPhotos && full !== latest ? aboutPhotos : t('settings.backup.keepElsewhere')}
    />
  );
}
