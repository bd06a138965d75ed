import { useEffect } from 'react';
import { AREAS } from './areas';

const FIRST_AFTER_MS = 150;
const GAP_MS = 40;

/** Once the first screen is up, loads the other areas one at a time, so that no tap waits long behind it. */
export function usePreloadedAreas(): void {
  useEffect(() => {
    // A failure shows when the screen itself is opened.
    const timers = AREAS.map(({ preload }, index) =>
      setTimeout(() => preload?.().catch(() => undefined), FIRST_AFTER_MS + index * GAP_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);
}
