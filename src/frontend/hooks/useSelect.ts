import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useDeferredValue, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { State } from '../application/state';
import { memoByIdentity, memoLatest } from '../domain/common/memo';
import { useRuntime } from './useRuntime';

// Asked once a screen and change, however many rows the screen holds.
const isInSight = memoByIdentity((screen: { isFocused(): boolean }) =>
  memoLatest<[State], boolean>(() => screen.isFocused()),
);

/**
 * Reads from the store, and renders again only when the result differs shallowly.
 * A screen that is out of sight does no work, and catches up when it is shown.
 */
export function useSelect<Value>(selector: (state: State) => Value): Value {
  const { store } = useRuntime();
  const navigation = use(NavigationContext);
  const select = memoLatest(useShallow(selector));

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stopWatchingFocus = navigation?.addListener('focus', onChange);
      const stopWatchingStore = store.subscribe((state) => {
        if (!navigation || isInSight(navigation)(state)) onChange();
      });
      return () => {
        stopWatchingFocus?.();
        stopWatchingStore();
      };
    },
    [navigation, store],
  );

  return useSyncExternalStore(subscribe, () => select(store.getState()));
}

export const useToday = (): State['today'] => useSelect(({ today }) => today);

/** For figures that only echo a tap made elsewhere: they follow once the tapped control has been drawn. */
export const useSelectSoon = <Value>(selector: (state: State) => Value): Value =>
  useDeferredValue(useSelect(selector));
