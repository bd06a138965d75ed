import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type Ref, useDeferredValue, useEffect, useImperativeHandle, useRef } from 'react';
import { Keyboard } from 'react-native';
import { ListCell } from './ListCell';

// Left on, a row added at the top would arrive out of sight.
const SHOW_NEW_ROWS = { disabled: true };
// Left alone, the first screenful is drawn and measured two rows at a time.
const FIRST_DRAW = { initialDrawBatchSize: 12 };
const DRAWN_AHEAD = 250;

export interface LongListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
  /** A list that cannot be scrolled just now draws no rows ahead. */
  isAside?: boolean;
  /** The list goes back to its top when this changes, as with a new search. */
  restartsWith?: unknown;
}

/**
 * Only the rows in view exist at first, and then a few more to scroll to. Never change `data` in a deferred
 * render: FlashList takes it in before the commit, and throws if a row that is still shown then reports its size.
 */
export function LongList<Item>({ ref, isAside, restartsWith, ...props }: LongListProps<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle(ref, () => list.current as FlashListRef<Item>);
  const startedWith = useRef(restartsWith);
  useEffect(() => {
    if (restartsWith !== startedWith.current) list.current?.scrollToTop({ animated: false });
    startedWith.current = restartsWith;
  }, [restartsWith]);
  const drawDistance = useDeferredValue(isAside ? 0 : DRAWN_AHEAD, 0);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The keyboard lies over the list, and would hide the last results of a search.
      onScrollBeginDrag={Keyboard.dismiss}
      maintainVisibleContentPosition={SHOW_NEW_ROWS}
      CellRendererComponent={ListCell}
      drawDistance={drawDistance}
      overrideProps={FIRST_DRAW}
      {...props}
      ref={list}
    />
  );
}
