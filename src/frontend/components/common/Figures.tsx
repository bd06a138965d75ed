import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, arrange, space } from '../../theme';
import { Card } from './Card';
import { Text } from './Text';

interface Figure {
  label: string;
  value: string;
  color?: Tone;
}

const LONGEST_AT_TITLE_SIZE = 4;

/** Two or three headline numbers side by side. */
export function Figures({ figures }: { figures: readonly Figure[] }): ReactNode {
  const kind = figures.some(({ value }) => value.length > LONGEST_AT_TITLE_SIZE) ? 'heading' : 'title';
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, color }) => (
        <Card key={label} accessible style={[arrange.centre, styles.tile]}>
          <Text kind={kind} color={color} centred maxFontSizeMultiplier={1.1}>
            {value}
          </Text>
          <Text kind="caption" color="muted" centred maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  tile: { flex: 1, gap: 0, paddingHorizontal: space.xs, paddingVertical: space.md },
});
