import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider, Text } from '../../../components/common';
import { arrange, space } from '../../../theme';

/** The small figures along the bottom of a hero card. */
export function HeroFacts({ facts }: { facts: readonly { label: string; value: string }[] }): ReactNode {
  return (
    <View style={styles.foot}>
      <Divider />
      <View style={[arrange.wrap, styles.facts]}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible>
            <Text kind="caption" color="onHero">
              {label}
            </Text>
            <Text kind="button">{value}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { marginTop: space.xs, gap: space.md },
  facts: { justifyContent: 'space-between' },
});
