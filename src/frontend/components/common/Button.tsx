import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type Tone, arrange, extent, radius, space, tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'control', ink: 'text' },
  danger: { ground: 'badSoft', ink: 'bad' },
  quiet: { ground: 'clear', ink: 'accent' },
} as const satisfies Record<string, { ground: Tone; ink: Tone }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shown in place of `label` where the name says more than fits. */
  text?: string;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  look = 'primary',
  icon,
  text,
  small,
  busy,
  disabled,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const { ground, ink } = LOOKS[look];
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[arrange.row, styles.button, small && styles.small, { backgroundColor: tone[ground] }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={tone[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text kind={small ? 'label' : 'button'} color={ink} centred style={arrange.shrink}>
        {text ?? rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: extent.control,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  small: { minHeight: extent.touch },
});
