import type { ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { arrange, extent, radius, space, tone } from '../../theme';
import { useIsNarrow } from '../../theme/useRoom';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  /** Marks it as a place to drop what is being dragged. */
  isDropTarget?: boolean;
}

interface SegmentsProps<Value> {
  label: string;
  /** Tabs switch what is shown; radios set a value. */
  role?: 'tab' | 'radio';
  segments: readonly Segment<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  equalWidths?: boolean;
}

export function Segments<Value extends string | number>(props: SegmentsProps<Value>): ReactNode {
  const { label, role = 'radio', segments, value, onChange, equalWidths } = props;
  const isNarrow = useIsNarrow();
  // Large fonts take a second row, except where equal widths are asked for. There they grow less.
  const wraps = useWindowDimensions().fontScale > 1 && !equalWidths;
  // Where room is short, a long label borrows a little from its neighbours.
  const share = isNarrow ? ({ minWidth: `${90 / segments.length}%` } as const) : arrange.fill;
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, wraps && styles.wrapping]}
    >
      {segments.map((segment) => {
        const selected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role={role}
            label={segment.label}
            aria-selected={role === 'tab' ? selected : undefined}
            aria-checked={role === 'radio' ? selected : undefined}
            onPress={() => onChange(segment.value)}
            style={[styles.target, equalWidths && share]}
          >
            <View
              style={[
                arrange.centre,
                styles.face,
                selected && styles.selected,
                segment.isDropTarget && styles.dropTarget,
              ]}
            >
              <Text
                kind="chip"
                centred
                maxFontSizeMultiplier={equalWidths ? 1.25 : 1.5}
                color={selected ? 'onAccentSoft' : segment.isDropTarget ? 'accent' : 'muted'}
                style={!isNarrow && styles.roomyWords}
              >
                {segment.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    paddingHorizontal: 2,
    borderRadius: radius.control,
    backgroundColor: tone.card,
  },
  wrapping: { flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: extent.touch,
    paddingVertical: space.xs,
    paddingHorizontal: 2,
  },
  face: {
    flexGrow: 1,
    paddingHorizontal: 2,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: tone.clear,
  },
  selected: { backgroundColor: tone.accentSoft },
  dropTarget: { borderStyle: 'dashed', borderColor: tone.accent },
  roomyWords: { fontSize: 14, letterSpacing: -0.1 },
});
