import { type StoreApi, createStore } from 'zustand/vanilla';
import type { Services } from '../../../services/types';
import type { AlertPermission, PlannedAlert } from '../../../services/types/alerts';
import type { State } from '../../state';
import type { Store } from '../../store';
import { planAlerts } from './plan';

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

const sameAlert = (a: PlannedAlert, b: PlannedAlert): boolean =>
  a.id === b.id && a.at === b.at && a.title === b.title && a.body === b.body;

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
    const plan = planAlerts(store.getState(), clock.instantOf);
    const wanted = (await isAllowed(plan.length > 0)) ? plan : [];
    const pending = await alerts.pending();
    const now = clock.now();
    for (const alert of pending) {
      // The app can settle a phase just before the system delivers its alert, which must still ring.
      const isAboutToRing = alert.channel === 'timer' && alert.at <= now;
      if (!isAboutToRing && !wanted.some(({ id }) => id === alert.id)) await alerts.withdraw(alert.id);
    }
    for (const alert of wanted) {
      if (alert.at > now && !pending.some((each) => sameAlert(each, alert))) await alerts.schedule(alert);
    }
  }

  function syncNow(): void {
    clearTimeout(timer);
    // The next change or return to the app tries again.
    queue = queue
      .then(bringInLine)
      .catch((error: unknown) => console.warn('Notifications were not updated.', error));
  }

  syncNow();
  const stopWatchingApp = lifecycle.onChange(syncNow);
  const stopWatchingStore = store.subscribe((after, before) => {
    if (after.focusTimer !== before.focusTimer) return syncNow();
    if (PLAN_INPUTS.every((input) => after[input] === before[input])) return;
    clearTimeout(timer);
    timer = setTimeout(syncNow, SETTLE_MS);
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
