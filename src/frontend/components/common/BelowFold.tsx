import { type PropsWithChildren, type ReactNode, useDeferredValue } from 'react';

/** False in a component's first render, and true in a second one that taps can interrupt. */
export const useIsSettled = (): boolean => useDeferredValue(true, false);

/** For what is out of sight when a screen opens, so that the rest does not wait for it. */
export function BelowFold({ children }: PropsWithChildren): ReactNode {
  return useIsSettled() ? children : null;
}
