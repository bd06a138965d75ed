import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { arrange, radius, tone } from '../../../theme';

export function NumberBadge({ number, isLit = true }: { number: number; isLit?: boolean }): ReactNode {
  return (
    <View style={[arrange.centre, styles.badge, isLit && styles.lit]}>
      <Text kind="chip" color={isLit ? 'onAccentSoft' : 'muted'}>
        {number}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 28, minHeight: 28, borderRadius: radius.round, backgroundColor: tone.raised },
  lit: { backgroundColor: tone.accentSoft },
});
