import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange, radius, space, tone } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { useSpoken } from './spoken';
import { Text } from './Text';

interface BannerProps {
  icon: IconName;
  text: string;
  isFault?: boolean;
  action?: ButtonProps;
}

/** A notice that stays for as long as it is true. */
export function Banner({ icon, text, isFault, action }: BannerProps): ReactNode {
  useSpoken(isFault ? text : undefined);
  return (
    <View role={isFault ? 'alert' : 'status'} style={[arrange.wrap, styles.banner, isFault && styles.fault]}>
      <View style={styles.message}>
        <Icon name={icon} color={isFault ? 'bad' : 'accent'} />
        <Text kind="caption" style={arrange.fill}>
          {text}
        </Text>
      </View>
      {action && <Button small look={isFault ? 'danger' : 'secondary'} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'flex-end',
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: tone.raised,
  },
  fault: { backgroundColor: tone.badSoft },
  message: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    flexGrow: 1,
    flexBasis: 170,
    paddingLeft: space.xs,
  },
});
