import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, Text } from '../../../components/common';
import { useRuntime } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { useIsNarrow } from '../../../theme/useRoom';

const MARKS = {
  saved: { name: 'checkmark-circle', color: 'good' },
  saving: { name: 'ellipse-outline', color: 'muted' },
  failed: { name: 'alert-circle', color: 'bad' },
} as const;

export function SavedMark(): ReactNode {
  const status = useStore(useRuntime().store.saver.status);
  const isNarrow = useIsNarrow();
  return (
    <View style={arrange.tightRow}>
      {!isNarrow && <Icon {...MARKS[status]} size={16} />}
      <Text kind="caption" color={status === 'failed' ? 'bad' : 'muted'} maxFontSizeMultiplier={1.2}>
        {t(`tasks.card.${status}`)}
      </Text>
    </View>
  );
}
