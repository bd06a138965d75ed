import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useServices } from './useRuntime';

/** The time, renewed each time a countdown to `endsAt` passes a whole second. */
export function useNow(endsAt: number | undefined): number {
  const { clock } = useServices();
  const watched = useIsFocused() ? endsAt : undefined;
  const [reading, setReading] = useState(() => ({ watched, now: clock.now() }));
  if (reading.watched !== watched) setReading({ watched, now: clock.now() });

  useEffect(() => {
    if (watched === undefined || reading.now >= watched) return;
    const timer = setTimeout(
      () => setReading({ watched, now: clock.now() }),
      (watched - reading.now) % 1000 || 1000,
    );
    return () => clearTimeout(timer);
  }, [clock, reading, watched]);

  return reading.now;
}
