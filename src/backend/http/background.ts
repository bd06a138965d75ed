import type { Api } from './api';
import { logFault } from './log';

/** Takes work that no reply waits for. A failure is logged under `what`. */
export type Background = (work: Promise<unknown>, what: string) => void;

/** The server finishes this work before it stops. */
export function backgroundOf(api: Api): Background {
  const running = new Set<Promise<unknown>>();
  api.addHook('onClose', async () => {
    await Promise.all(running);
  });
  return (work, what) => {
    const watched = work
      .catch((error: unknown) => logFault(api.log, error, `${what} failed`))
      .finally(() => running.delete(watched));
    running.add(watched);
  };
}
