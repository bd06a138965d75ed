import type { GestureResponderEvent } from 'react-native';
import { type StoreApi, createStore } from 'zustand/vanilla';
import { rewardsBetween } from '../../application/selectors/rewards';
import type { ActionListener } from '../../application/store';
import type { IconName } from '../../components/common';
import { t } from '../../i18n';
import type { Services } from '../../services/types';

export interface XpGain {
  key: number;
  xp: number;
  /** Where the tap that earned it landed. */
  at?: { x: number; y: number };
}

export interface Cheer {
  icon: IconName;
  title: string;
  body: string;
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

export function createRewardFeed({ clock, vibrate }: Services): RewardFeed {
  const showing = createStore<Showing>(() => ({ gain: null, cheers: [] }));
  let touch = { x: 0, y: 0, time: 0 };
  let gainCount = 0;

  return {
    showing,
    hear(after, before) {
      if (after.xpEvents === before.xpEvents) return;
      const { xp, meetsGoal } = rewardsBetween(before, after);
      const level = after.profile.highestLevel;
      const earned: Cheer[] = [];
      if (level > before.profile.highestLevel) {
        earned.push({
          icon: 'arrow-up',
          title: t('progress.cheer.level', { level }),
          body: t('progress.cheer.levelBody'),
        });
      }
      if (meetsGoal)
        earned.push({ icon: 'flash', title: t('progress.cheer.goal'), body: t('progress.cheer.goalBody') });
      if (xp > 0) vibrate(earned.length > 0 ? 'success' : 'tick');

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
