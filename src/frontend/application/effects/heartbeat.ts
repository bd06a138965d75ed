import { MS_IN_MINUTE } from '../../domain/calendar/wallClock';
import { phaseEnd } from '../../domain/focus/timer';
import type { Services } from '../../services/types';
import type { Store } from '../store';

/**
 * Catches up on each new minute (midnight is one), at a focus phase's end and on return to the app,
 * and writes what is waiting when the app is left.
 */
export function keepTime(
  store: Store,
  { clock, lifecycle }: Pick<Services, 'clock' | 'lifecycle'>,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function waitForNextBeat(): void {
    clearTimeout(timer);
    const now = clock.now();
    const nextMinute = now - (now % MS_IN_MINUTE) + MS_IN_MINUTE;
    timer = setTimeout(beat, Math.min(nextMinute, phaseEnd(store.getState().focusTimer) ?? Infinity) - now);
  }

  function beat(): void {
    store.send({ type: 'time/catchUp' });
    waitForNextBeat();
  }

  waitForNextBeat();
  const stopWatchingTimer = store.subscribe((after, before) => {
    if (after.focusTimer !== before.focusTimer) waitForNextBeat();
  });
  const stopWatchingApp = lifecycle.onChange((inFront) => (inFront ? beat() : store.saver.flush()));

  return () => {
    clearTimeout(timer);
    stopWatchingTimer();
    stopWatchingApp();
  };
}
