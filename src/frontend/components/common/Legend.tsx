import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, arrange, space, tone } from '../../theme';
import { Text } from './Text';

interface LegendKey {
  name: string;
  color: Tone;
  mark?: 'filled' | 'outlined' | 'line';
}

export function Legend({ keys }: { keys: readonly LegendKey[] }): ReactNode {
  return (
    <View style={[arrange.wrap, styles.legend]}>
      {keys.map(({ name, color, mark = 'filled' }) => (
        <View key={name} style={arrange.tightRow}>
          <View style={[styles.mark, styles[mark], { borderColor: tone[color] }]} />
          <Text kind="caption" color="muted">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', columnGap: space.md },
  mark: { width: 12, borderRadius: 3 },
  filled: { height: 12, borderWidth: 6 },
  outlined: { height: 12, borderWidth: 1.5 },
  line: { borderTopWidth: 1.5 },
});
