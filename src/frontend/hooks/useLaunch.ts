import { useEffect, useState } from 'react';
import { startRuntime } from '../application/runtime';
import type { Services } from '../services/types';
import type { RuntimeWithServices } from './useRuntime';

export type Launch = { runtime: RuntimeWithServices } | { failure: unknown; wasRetried: boolean };

/** Opens the person's data and starts the app's effects. `launch` is undefined until that has ended. */
export function useLaunch(services: Services): { launch: Launch | undefined; relaunch: () => void } {
  const [attempt, setAttempt] = useState(0);
  const [launch, setLaunch] = useState<Launch>();

  useEffect(() => {
    const failed = (failure: unknown): Launch => ({ failure, wasRetried: attempt > 0 });
    const stop = (): Promise<unknown> => starting.then((ended) => 'runtime' in ended && ended.runtime.stop());
    const starting = startRuntime(
      services,
      (failure) => void stop().then(() => setLaunch(failed(failure))),
    ).then((runtime): Launch => ({ runtime: { ...runtime, services } }), failed);
    void starting.then(setLaunch);
    return () => void stop();
  }, [services, attempt]);

  return { launch, relaunch: () => setAttempt(attempt + 1) };
}
