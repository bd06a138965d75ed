import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, arrange, extent, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A few words at the right, such as a count. */
  aside?: string;
  asideColor?: Tone;
  /** A link at the right. */
  action?: { label: string; text?: string; onPress: () => void };
}

export function Section({ title, aside, asideColor = 'muted', action, children }: SectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View style={arrange.spread}>
        <Text role="heading" aria-level={2} kind="section" color="muted" style={arrange.shrink}>
          {title}
        </Text>
        {aside ? (
          <Text kind="caption" color={asideColor}>
            {aside}
          </Text>
        ) : null}
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text kind="chip" color="accent">
              {action.text ?? action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: space.sm, gap: space.md },
  // A full touch target that takes only the caption's height.
  action: {
    minWidth: extent.touch,
    minHeight: extent.touch,
    marginVertical: -13,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
