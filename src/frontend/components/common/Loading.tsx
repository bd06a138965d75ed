import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { space, tone } from '../../theme';

export function Loading(): ReactNode {
  return <ActivityIndicator aria-label={t('common.loading')} color={tone.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: space.xl } });
