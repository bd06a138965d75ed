import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { type Tone, arrange, extent, radius, tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

export interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  size?: number;
  color?: Tone;
  look?: 'bare' | 'outlined' | 'raised';
}

export function IconButton({ icon, size, color, look = 'bare', style, ...rest }: IconButtonProps): ReactNode {
  return (
    <Touchable {...rest} style={[arrange.centre, styles.bare, styles[look], style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bare: { width: extent.touch, height: extent.touch, borderRadius: radius.round },
  outlined: { borderWidth: 1, borderColor: tone.hairline, backgroundColor: tone.card },
  raised: { backgroundColor: tone.raised },
});
