import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Appear, HeroCard, Icon, Text } from '../../../components/common';
import { arrange, gradient, lift, radius, space } from '../../../theme';
import type { Cheer } from '../rewardFeed';

const SHOWN_MS = 2400;

export function CheerBanner({ cheer, onDone }: { cheer: Cheer; onDone: () => void }): ReactNode {
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(cheer.title);
    const timer = setTimeout(onDone, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [cheer.title, onDone]);

  return (
    <Appear by="drop" role="status" style={[arrange.column, styles.dock, { marginTop: top }]}>
      <HeroCard style={[arrange.row, styles.card, lift.floating]}>
        <Appear by="spring">
          <LinearGradient colors={gradient.xp} style={[arrange.centre, styles.medal, lift.glowing]}>
            <Icon name={cheer.icon} size={24} color="onAccent" />
          </LinearGradient>
        </Appear>
        <View style={arrange.fill}>
          <Text kind="heading">{cheer.title}</Text>
          <Text kind="caption" color="onHero">
            {cheer.body}
          </Text>
        </View>
      </HeroCard>
    </Appear>
  );
}

const styles = StyleSheet.create({
  dock: { paddingHorizontal: space.md, paddingTop: space.xs },
  card: { gap: space.md, padding: space.md },
  medal: { width: 44, height: 44, borderRadius: radius.round },
});
