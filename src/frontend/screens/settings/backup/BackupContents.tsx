import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CheckedBackup } from '../../../application/backup/inspectBackup';
import { COUNTED, type RestoreSummary } from '../../../application/backup/summary';
import { Banner, Card, Divider, Text } from '../../../components/common';
import type { Day } from '../../../domain/calendar/day';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange } from '../../../theme';

interface CountLineProps {
  name: string;
  inFile: string;
  onPhone?: string;
}

function CountLine({ name, inFile, onPhone }: CountLineProps): ReactNode {
  const spoken = onPhone
    ? t('settings.restore.both', { name, inFile, onPhone })
    : t('settings.restore.one', { name, inFile });
  return (
    <View accessible role="group" aria-label={spoken} style={arrange.row}>
      <Text kind="caption" style={styles.name}>
        {name}
      </Text>
      {onPhone && (
        <Text kind="caption" color="muted" tabular maxFontSizeMultiplier={1.25} style={styles.count}>
          {onPhone}
        </Text>
      )}
      <Text kind="chip" tabular maxFontSizeMultiplier={1.25} style={styles.count}>
        {inFile}
      </Text>
    </View>
  );
}

interface BackupContentsProps {
  backup: Pick<CheckedBackup, 'kind' | 'exported'>;
  summary: RestoreSummary;
  today: Day;
}

export function BackupContents({
  backup: { kind, exported },
  summary,
  today,
}: BackupContentsProps): ReactNode {
  const formats = useFormats();
  const { inFile, onPhone, photosMissing, photosRemoved } = summary;
  return (
    <>
      {photosRemoved > 0 && (
        <Banner isFault icon="images" text={t('settings.restore.photosRemoved', { count: photosRemoved })} />
      )}
      {photosMissing > 0 && (
        <Banner icon="images" text={t('settings.restore.photosMissing', { count: photosMissing })} />
      )}
      <Card>
        <Text kind="label">
          {t(`settings.restore.made.${kind}`, {
            day: formats.longDate(exported.day, today),
            time: formats.time(exported.time),
          })}
        </Text>
        <Divider />
        {onPhone && (
          <View aria-hidden style={arrange.row}>
            <View style={styles.name} />
            <Text kind="caption" color="muted" style={styles.count}>
              {t('settings.restore.onPhone')}
            </Text>
            <Text kind="chip" color="accent" style={styles.count}>
              {t('settings.restore.inFile')}
            </Text>
          </View>
        )}
        {COUNTED.map((what) => (
          <CountLine
            key={what}
            name={t(`settings.restore.counts.${what}`)}
            inFile={formats.number(inFile[what])}
            onPhone={onPhone && formats.number(onPhone[what])}
          />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 5 }, count: { flex: 3, textAlign: 'right' } });
