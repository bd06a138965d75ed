import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { arrange, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { type IconName, IconTile } from './Icon';
import { Text } from './Text';

interface BlankSlateProps {
  icon: IconName;
  title: string;
  body: string;
  action?: ButtonProps;
}

/** An empty or failed screen: what is the matter, and the button that mends it. */
export function BlankSlate({ icon, title, body, action }: BlankSlateProps): ReactNode {
  return (
    <View style={[arrange.centre, styles.slate]}>
      <IconTile name={icon} size={72} />
      <Text role="heading" aria-level={2} kind="heading" centred style={styles.title}>
        {title}
      </Text>
      <Text color="muted" centred style={styles.body}>
        {body}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  slate: { flexGrow: 1, gap: space.sm, paddingVertical: space.xxl },
  title: { marginTop: space.md },
  body: { maxWidth: 300 },
  action: { marginTop: space.lg, paddingHorizontal: space.xl },
});
