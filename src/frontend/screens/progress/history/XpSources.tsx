import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, ProgressBar, Text } from '../../../components/common';
import type { RecentXp } from '../../../domain/xp/history';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, space } from '../../../theme';
import { SOURCE_ICONS } from './sourceIcons';

export function XpSources({ sources, total }: Pick<RecentXp, 'sources' | 'total'>): ReactNode {
  const formats = useFormats();
  return (
    <Card style={arrange.stack}>
      <Text kind="label">{t('progress.history.sources')}</Text>
      {sources.map(({ source, xp }) => (
        <View key={source} style={styles.source}>
          <View style={arrange.row}>
            <Icon name={SOURCE_ICONS[source]} size={14} color="accent" />
            <Text kind="caption" color="muted" style={arrange.fill}>
              {t(`progress.history.from.${source}`)}
            </Text>
            <Text kind="chip" tabular>
              {t('common.xp', { xp: formats.number(xp) })}
            </Text>
          </View>
          <ProgressBar label={t(`progress.history.from.${source}`)} value={xp} max={total} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ source: { gap: space.xs } });
