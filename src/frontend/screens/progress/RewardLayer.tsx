import { type PropsWithChildren, type ReactNode, useDeferredValue, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useRuntime } from '../../hooks/useRuntime';
import { arrange } from '../../theme';
import { CheerBanner } from './components/CheerBanner';
import { RisingXp } from './components/RisingXp';
import { type RewardFeed, createRewardFeed } from './rewardFeed';

function Celebrations({ feed }: { feed: RewardFeed }): ReactNode {
  const { gain, cheers } = useDeferredValue(useStore(feed.showing));
  const [cheer] = cheers;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      {gain && <RisingXp key={gain.key} gain={gain} onDone={feed.endGain} />}
      {cheer && (
        <CheerBanner key={cheer.title} cheer={cheer} othersWait={cheers.length > 1} onDone={feed.endCheer} />
      )}
    </View>
  );
}

/** Makes earning felt on every screen, without ever taking a tap. */
export function RewardLayer({ children }: PropsWithChildren): ReactNode {
  const { store, services } = useRuntime();
  const [feed] = useState(() => createRewardFeed(services, store.earnedAtLaunch));
  useEffect(() => store.onAction(feed.hear), [feed, store]);
  return (
    <View style={arrange.fill} onStartShouldSetResponderCapture={feed.noteTouch}>
      {children}
      <Celebrations feed={feed} />
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none', overflow: 'hidden' } });
