import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/common';
import { arrange, radius, tone } from '../../../theme';

/** Members have no pictures, so a nickname's first letter stands for one. */
export function Initial({ nickname }: { nickname: string }): ReactNode {
  return (
    <View aria-hidden style={[arrange.centre, styles.disc]}>
      <Text kind="label" color="accent" maxFontSizeMultiplier={1.3}>
        {[...nickname.toUpperCase()][0]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { width: 36, height: 36, borderRadius: radius.round, backgroundColor: tone.raised },
});
