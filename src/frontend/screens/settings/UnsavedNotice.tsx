import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../../components/common';
import { useRuntime } from '../../hooks/useRuntime';
import { t } from '../../i18n';
import { arrange, space, tone } from '../../theme';

/** Sits above every screen for as long as a write keeps failing. */
export function UnsavedNotice(): ReactNode {
  const hasFailed = useStore(useRuntime().store.saver.status, (status) => status === 'failed');
  const { top } = useSafeAreaInsets();
  if (!hasFailed) return null;
  // The header below keeps its own room for the status bar, which this now covers.
  return (
    <View style={[styles.strip, { paddingTop: top + space.sm, marginBottom: -top }]}>
      <View style={arrange.column}>
        <Banner isFault icon="alert-circle" text={t('settings.unsaved')} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { zIndex: 1, paddingHorizontal: space.sm, backgroundColor: tone.header },
});
