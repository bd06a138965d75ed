import type {
  AlertPermission,
  AlertTarget,
  Alerts,
  PlannedAlert,
} from '../../src/frontend/services/types/alerts';
import { address, storageName } from './address';

const PENDING_KEY = storageName('alerts');
const SHOWN_MS = 8000;
const MOST_SHOWN = 2;
const TRAY_STYLE = `position: fixed; top: 72px; left: 50%; translate: -50%; z-index: 10000; width: min(92vw, 420px);
  display: grid; gap: 8px`;
const BANNER_STYLE = `width: 100%; padding: 12px 16px; border: 0; border-radius: 16px; background: #f6efe6;
  color: #1c1107; cursor: pointer; font: 14px/20px Inter_500Medium, sans-serif; text-align: left;
  white-space: pre-line; overflow-wrap: anywhere; box-shadow: 0 12px 28px #000a`;

const readPending = (): PlannedAlert[] => JSON.parse(localStorage.getItem(PENDING_KEY) ?? '[]');
const writePending = (alerts: PlannedAlert[]): void =>
  localStorage.setItem(PENDING_KEY, JSON.stringify(alerts));
const pendingExcept = (id: string): PlannedAlert[] => readPending().filter((alert) => alert.id !== id);

function showBanner(tray: HTMLElement, { title, body }: PlannedAlert, onOpen: () => void): void {
  const banner = Object.assign(document.createElement('div'), { role: 'alert', ariaLabel: 'Notification' });
  const button = banner.appendChild(document.createElement('button'));
  button.style.cssText = BANNER_STYLE;
  button.ariaLabel = 'Open notification';
  button.append(
    Object.assign(document.createElement('b'), { textContent: title }),
    document.createElement('br'),
    body,
  );
  button.addEventListener('click', () => {
    banner.remove();
    onOpen();
  });
  tray.prepend(banner);
  tray.children[MOST_SHOWN]?.remove();

  // Like a phone's notification, it waits to be seen.
  const removeLater = (): void => void setTimeout(() => banner.remove(), SHOWN_MS);
  if (document.hidden) document.addEventListener('visibilitychange', removeLater, { once: true });
  else removeLater();
}

/** Shows each alert as a banner on the page when its time comes. Pending alerts survive a reload. */
export function createBrowserAlerts(): Alerts {
  const tray = document.body.appendChild(document.createElement('div'));
  tray.style.cssText = TRAY_STYLE;
  const listeners = new Set<(target: AlertTarget) => void>();
  const permission = async (): Promise<AlertPermission> =>
    address.denied.includes('notifications') ? 'denied' : 'granted';

  let timer: ReturnType<typeof setTimeout> | undefined;
  function ringWhatIsDue(): void {
    const pending = readPending();
    const now = Date.now();
    const ahead = pending.filter(({ at }) => at > now);
    if (ahead.length < pending.length) writePending(ahead);
    for (const alert of pending) {
      if (alert.at <= now)
        showBanner(tray, alert, () => listeners.forEach((listener) => listener(alert.target)));
    }
    clearTimeout(timer);
    timer = setTimeout(ringWhatIsDue, Math.min(60_000, ...ahead.map(({ at }) => at - now)));
  }
  ringWhatIsDue();

  return {
    permission,
    ask: permission,
    async pending() {
      ringWhatIsDue();
      return readPending();
    },
    async schedule(alert) {
      writePending([...pendingExcept(alert.id), alert]);
      ringWhatIsDue();
    },
    withdraw: async (id) => writePending(pendingExcept(id)),
    onOpen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
