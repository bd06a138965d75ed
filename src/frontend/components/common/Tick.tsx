import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange, extent, tone } from '../../theme';
import { Appear } from './Appear';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface TickMarkProps {
  checked: boolean;
  /** Round for what earns XP, square for the rest. */
  shape?: 'round' | 'square';
}

/** The drawing alone, for a row that is itself the checkbox. It springs when ticked, not when first shown. */
export function TickMark({ checked, shape = 'round' }: TickMarkProps): ReactNode {
  const [wasEverEmpty, setWasEverEmpty] = useState(!checked);
  if (!checked && !wasEverEmpty) setWasEverEmpty(true);
  if (!checked) return <View style={[styles[shape], styles.empty]} />;
  return (
    <Appear by={wasEverEmpty ? 'spring' : 'none'} style={[arrange.centre, styles[shape], styles.filled]}>
      <Icon name="checkmark" size={shape === 'round' ? 19 : 16} color="onAccent" />
    </Appear>
  );
}

interface TickProps extends TickMarkProps {
  label: string;
  onChange: (checked: boolean) => void;
}

export function Tick({ label, onChange, checked, shape }: TickProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      style={[arrange.centre, styles.target]}
    >
      <TickMark checked={checked} shape={shape} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: extent.touch, paddingHorizontal: 12 },
  round: { width: 28, height: 28, borderRadius: 14 },
  square: { width: 22, height: 22, borderRadius: 7 },
  empty: { borderWidth: 2, borderColor: tone.outline },
  filled: { backgroundColor: tone.accent },
});
