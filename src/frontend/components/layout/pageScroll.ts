import { createContext } from 'react';
import type { ScrollView, ScrollViewProps, ViewProps } from 'react-native';
import { edgeStep } from '../drag/edgeScroll';

/** Lets a drag inside a page scroll it. */
export interface PageScroll {
  offset(): number;
  nudge(fingerY: number, elapsedMs: number): void;
  attach(view: Pick<ScrollView, 'scrollTo'> | null): void;
  onScroll: ScrollViewProps['onScroll'];
  onLayout: ViewProps['onLayout'];
}

export const PageScrollContext = createContext<PageScroll | null>(null);

export function createPageScroll(): PageScroll {
  let view: Pick<ScrollView, 'scrollTo'> | null = null;
  let frame = { y: 0, height: Infinity };
  let offset = 0;
  return {
    offset: () => offset,
    nudge(fingerY, elapsedMs) {
      const step = edgeStep(fingerY, frame.y, frame.y + frame.height, elapsedMs);
      if (step !== 0) view?.scrollTo({ y: Math.max(0, offset + step), animated: false });
    },
    attach(attached) {
      view = attached;
    },
    onScroll: ({ nativeEvent }) => (offset = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => (frame = nativeEvent.layout),
  };
}
