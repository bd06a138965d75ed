import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Services } from '../../../services/types';
import type { AlertPermission } from '../../../services/types/alerts';
import type { State } from '../../state';
import type { Store } from '../../store';
import { alertChanges } from './changes';

export interface AlertSync {
  permission: StoreApi<AlertPermission>;
  stop(): void;
}

const SETTLE_MS = 300;
const PLAN_INPUTS: readonly (keyof State)[] = [
  'tasks',
  'habits',
  'habitLogs',
  'focusSettings',
  'profile',
  'today',
];

// The next change or return to the app tries again.
const reportFailure = (error: unknown): void => console.warn('Notifications were not updated.', error);

/** Keeps the phone's pending notifications equal to the plan, and asks once the plan first needs it. */
export function syncAlerts(
  store: Store,
  { alerts, clock, lifecycle }: Pick<Services, 'alerts' | 'clock' | 'lifecycle'>,
): AlertSync {
  const permission = createStore<AlertPermission>(() => 'askable');
  let hasAsked = false;
  let queue = Promise.resolve();
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function isAllowed(isNeeded: boolean): Promise<boolean> {
    let answer = await alerts.permission();
    if (answer === 'askable' && isNeeded && !hasAsked) {
      hasAsked = true;
      answer = await alerts.ask();
    }
    permission.setState(answer === 'askable' && hasAsked ? 'denied' : answer);
    return answer === 'granted';
  }

  async function bringInLine(): Promise<void> {
    const pending = await alerts.pending();
    const { stale, missing } = alertChanges(store.getState(), pending, clock);
    const mayRing = await isAllowed(missing.length > 0);
    // All at once, since an app that is being left may be put to sleep within seconds.
    await Promise.all((mayRing ? stale : pending).map(({ id }) => alerts.withdraw(id).catch(reportFailure)));
    if (mayRing) await Promise.all(missing.map((alert) => alerts.schedule(alert).catch(reportFailure)));
  }

  function syncNow(): void {
    clearTimeout(timer);
    queue = queue.then(bringInLine).catch(reportFailure);
  }

  function syncSoon(): void {
    clearTimeout(timer);
    timer = setTimeout(syncNow, SETTLE_MS);
  }

  syncSoon();
  const stopWatchingApp = lifecycle.onChange(syncNow);
  const stopWatchingStore = store.subscribe((after, before) => {
    if (after.focusTimer !== before.focusTimer) syncNow();
    else if (PLAN_INPUTS.some((input) => after[input] !== before[input])) syncSoon();
  });

  return {
    permission,
    stop() {
      clearTimeout(timer);
      stopWatchingApp();
      stopWatchingStore();
    },
  };
}
