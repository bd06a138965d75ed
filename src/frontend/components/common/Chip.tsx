import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { type Tone, arrange, extent, radius, space, tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  /** Shown in place of `label`. */
  text?: string;
  icon?: IconName;
  iconColor?: Tone;
  selected?: boolean;
}

/** With the role `radio` or `checkbox`, `selected` is also spoken. */
export function Chip({
  text,
  icon,
  iconColor = 'text',
  selected = false,
  style,
  ...rest
}: ChipProps): ReactNode {
  const isChoice = rest.role === 'radio' || rest.role === 'checkbox';
  return (
    <Touchable {...rest} aria-checked={isChoice ? selected : undefined} style={[styles.target, style]}>
      <View style={[arrange.row, styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={selected ? 'onAccent' : iconColor} />}
        <Text kind="chip" color={selected ? 'onAccent' : 'text'} numberOfLines={1} style={arrange.shrink}>
          {text ?? rest.label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipsProps extends PropsWithChildren {
  /** Names the group when its chips are radios. */
  radioLabel?: string;
  /** On a phone, one line that scrolls from edge to edge in place of wrapping. */
  scrolls?: boolean;
}

export function Chips({ radioLabel, scrolls, children }: ChipsProps): ReactNode {
  const wraps = useWindowDimensions().width > extent.column || !scrolls;
  const group = (
    <View
      role={radioLabel ? 'radiogroup' : undefined}
      aria-label={radioLabel}
      style={[styles.group, wraps && styles.wrapping]}
    >
      {children}
    </View>
  );
  if (wraps) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.line}
      contentContainerStyle={styles.gutters}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: extent.touch, minWidth: extent.touch, maxWidth: '100%', justifyContent: 'center' },
  pill: {
    gap: 6,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: tone.raised,
  },
  selected: { backgroundColor: tone.accent },
  group: { flexDirection: 'row', columnGap: 6 },
  wrapping: { flexWrap: 'wrap', marginVertical: -space.xs },
  line: { flexGrow: 0, marginVertical: -space.xs, marginHorizontal: -space.gutter },
  gutters: { paddingHorizontal: space.gutter },
});
