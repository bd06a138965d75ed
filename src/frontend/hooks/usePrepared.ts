import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import type { State } from '../application/state';
import { useRuntime } from './useRuntime';

const SLICE_MS = 8;

/** Runs the steps a few milliseconds at a time, and returns a way to give up on them. */
function inSlices(steps: Iterator<unknown>, onEnd: () => void): () => void {
  let timer = setTimeout(runSlice);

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

/**
 * For a value, such as a query, whose result needs every month. The one before it stays until `stepsFor`
 * has filled the caches for it, so that going through ten years never holds up a key or a tap.
 */
export function usePrepared<Value>(
  value: Value,
  stepsFor: (state: State) => Iterator<unknown>,
  atFirst: Value = value,
): Value {
  const { store } = useRuntime();
  const [prepared, setPrepared] = useState(atFirst);
  const begin = useEffectEvent(() => stepsFor(store.getState()));
  useEffect(() => {
    if (value !== prepared) return inSlices(begin(), () => startTransition(() => setPrepared(value)));
  }, [value, prepared]);
  return prepared;
}
