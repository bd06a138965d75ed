import { withoutQuery } from './database/errors';
import type { Api } from './http/api';

const STOP_DEADLINE_MS = 25_000;

/** Runs an entry point. A failure is a plain message and exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    console.error((withoutQuery(error) as Error).message);
    process.exitCode = 1;
  });
}

export function closeOnSignal(api: Api): void {
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      api.log.info({ signal }, 'stopping');
      setTimeout(() => process.exit(1), STOP_DEADLINE_MS).unref();
      void api.close();
    });
  }
}
