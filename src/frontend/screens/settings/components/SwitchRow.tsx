import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { Icon, Row, type RowProps } from '../../../components/common';
import { arrange, motion, radius, tone } from '../../../theme';

interface SwitchRowProps extends Pick<RowProps, 'icon' | 'title' | 'detail'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so it is one large target and one stop for a screen reader. */
export function SwitchRow({ isOn, onChange, ...row }: SwitchRowProps): ReactNode {
  const transitionDuration = useReducedMotion() ? 0 : motion.quick;
  const slide = {
    transform: [{ translateX: isOn ? 18 : 0 }],
    transitionProperty: 'transform',
    transitionDuration,
  } as const;
  const mark = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[arrange.centre, styles.knob, isOn && styles.knobOn, slide]}>
        {isOn && <Icon name="checkmark" size={14} color="accent" />}
      </Animated.View>
    </View>
  );
  return <Row {...row} role="switch" aria-checked={isOn} value={mark} onPress={() => onChange(!isOn)} />;
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: radius.round, backgroundColor: tone.control },
  trackOn: { backgroundColor: tone.accent },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: tone.muted },
  knobOn: { backgroundColor: tone.onAccent },
});
