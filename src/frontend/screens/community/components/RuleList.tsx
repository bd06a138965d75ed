import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';

const RULES = [
  ['kind', 'heart-outline'],
  ['honest', 'megaphone-outline'],
  ['private', 'lock-closed-outline'],
  ['enforced', 'flag-outline'],
] as const;

export function RuleList(): ReactNode {
  return (
    <View role="list" aria-label={t('community.rules.title')} style={[arrange.stack, styles.list]}>
      {RULES.map(([rule, icon]) => (
        <View key={rule} role="listitem" style={arrange.tiles}>
          <Icon name={icon} size={18} color="accent" />
          <Text kind="caption" style={arrange.fill}>
            {t(`community.rules.${rule}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { padding: space.lg } });
