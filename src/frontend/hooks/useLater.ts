import { useEffect, useEffectEvent, useState } from 'react';
import type { State } from '../application/state';
import { useRuntime } from './useRuntime';

const SLICE_MS = 8;
// Two frames, in which the key or tap that asked for the work is drawn.
const HEAD_START_MS = 32;

/** Runs the steps a few milliseconds at a time, and returns a way to give up on them. */
function inSlices(steps: Iterator<unknown>, onEnd: () => void): () => void {
  let timer = setTimeout(runSlice, HEAD_START_MS);

  function runSlice(): void {
    const until = performance.now() + SLICE_MS;
    try {
      while (!steps.next().done) {
        if (performance.now() > until) return void (timer = setTimeout(runSlice));
      }
    } catch {
      // The render that follows meets the same failure, where a boundary can show it.
    }
    onEnd();
  }

  return () => clearTimeout(timer);
}

interface Lateness<Value> {
  atFirst?: Value;
  /** Fills the caches for a value that needs every month, so that ten years never hold up a key or a tap. */
  prepare?: (state: State) => Iterator<unknown>;
}

/**
 * The value, once the input that changed it has been drawn, and until then the one before.
 * Unlike `useDeferredValue`, it arrives in a render that nothing interrupts, as the rows of a `LongList` must.
 */
export function useLater<Value>(value: Value, { atFirst, prepare }: Lateness<Value> = {}): Value {
  const { store } = useRuntime();
  const [shown, setShown] = useState(atFirst ?? value);
  const steps = useEffectEvent(() => prepare?.(store.getState()) ?? [].values());
  useEffect(() => {
    if (value !== shown) return inSlices(steps(), () => setShown(value));
  }, [value, shown]);
  return shown;
}
