import { StyleSheet } from 'react-native';
import { extent, space } from './measure';

/** Arrangements that every screen needs. */
export const arrange = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1 },
  centre: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  spread: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  /** Children side by side at equal height. */
  tiles: { flexDirection: 'row', gap: space.md },
  stack: { gap: space.md },
  tightStack: { gap: space.sm },
  column: { width: '100%', maxWidth: extent.column, alignSelf: 'center' },
});
