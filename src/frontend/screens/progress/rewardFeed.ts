import type { GestureResponderEvent } from 'react-native';
import { type StoreApi, createStore } from 'zustand/vanilla';
import { type Rewards, rewardsBetween } from '../../application/selectors/rewards';
import type { ActionListener } from '../../application/store';
import type { Services } from '../../services/types';
import { type Cheer, cheersAtLaunch, cheersFor } from './cheers';

export interface XpGain {
  key: number;
  xp: number;
  /** Where the tap that earned it landed. */
  at?: { x: number; y: number };
}

interface Showing {
  gain: XpGain | null;
  cheers: readonly Cheer[];
}

export interface RewardFeed {
  showing: StoreApi<Showing>;
  hear: ActionListener;
  noteTouch(event: GestureResponderEvent): false;
  endGain(): void;
  endCheer(): void;
}

const TAP_COUNTS_FOR_MS = 1000;

export function createRewardFeed({ clock, vibrate }: Services, earnedAtLaunch: Rewards): RewardFeed {
  const showing = createStore<Showing>(() => ({ gain: null, cheers: cheersAtLaunch(earnedAtLaunch) }));
  let touch = { x: 0, y: 0, time: 0 };
  let gainCount = 0;

  return {
    showing,
    hear(after, before) {
      // Stopped focus work pays no XP, but its minutes can reach the challenge.
      if (after.xpEvents === before.xpEvents && after.focusSessions === before.focusSessions) return;
      const rewards = rewardsBetween(before, after);
      const { xp } = rewards;
      const earned = cheersFor(rewards);
      if (earned.length > 0) vibrate('success');
      else if (xp > 0) vibrate('tick');

      gainCount += 1;
      const at = clock.now() - touch.time < TAP_COUNTS_FOR_MS ? touch : undefined;
      showing.setState(({ cheers }) => ({
        gain: xp === 0 ? null : { key: gainCount, xp, at },
        cheers: [...cheers, ...earned.filter(({ title }) => !cheers.some((cheer) => cheer.title === title))],
      }));
    },
    noteTouch({ nativeEvent }) {
      touch = { x: nativeEvent.pageX, y: nativeEvent.pageY, time: clock.now() };
      return false;
    },
    endGain: () => showing.setState({ gain: null }),
    endCheer: () => showing.setState(({ cheers }) => ({ cheers: cheers.slice(1) })),
  };
}
