import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import { type Tone, arrange, extent, radius, tone } from '../../theme';
import { Text, Touchable } from '../common';
import type { TouchableProps } from '../common/Touchable';

export interface CellFace {
  ground?: Tone;
  ink?: Tone;
  edge?: Tone;
}

/** Rounded down, so that a row's last cell never wraps. */
export const cellWidth = (columns: number): DimensionValue => `${Math.floor(10_000 / columns) / 100}%`;

interface GridCellProps extends CellFace, Omit<TouchableProps, 'children' | 'style'> {
  text: string;
  columns: number;
}

export function GridCell({
  text,
  columns,
  ground = 'clear',
  ink = 'text',
  edge = 'clear',
  ...touch
}: GridCellProps): ReactNode {
  return (
    <Touchable {...touch} style={[styles.cell, { width: cellWidth(columns) }]}>
      <View style={[arrange.centre, styles.face, { backgroundColor: tone[ground], borderColor: tone[edge] }]}>
        <Text kind="chip" color={ink} centred maxFontSizeMultiplier={1.4} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: { minHeight: extent.touch, padding: 2 },
  face: { flexGrow: 1, borderRadius: radius.small, borderWidth: 1.5 },
  text: { letterSpacing: -0.3 },
});
