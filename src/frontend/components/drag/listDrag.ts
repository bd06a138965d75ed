import { type StoreApi, createStore } from 'zustand/vanilla';
import type { PageScroll } from '../layout/pageScroll';
import { everyFrame } from './edgeScroll';

export interface RowLift {
  from: number;
  to: number;
  height: number;
  offset: number;
}

export interface ListDrag {
  lift: StoreApi<RowLift | null>;
  setOrder(ids: readonly string[]): void;
  setHeight(id: string, height: number): void;
  begin(index: number, fingerY: number): void;
  follow(fingerY: number): void;
  finish(): RowLift | null;
}

export function createListDrag(page: PageScroll | null): ListDrag {
  const lift = createStore<RowLift | null>(() => null);
  const heights = new Map<string, number>();
  let order: readonly string[] = [];
  let startY = 0;
  let finger = 0;
  let stopFrames: (() => void) | undefined;

  const heightAt = (index: number): number => heights.get(order[index] ?? '') ?? Infinity;
  const fingerOnPage = (): number => finger + (page?.offset() ?? 0);

  /** The row takes a neighbour's place once it has covered half of that neighbour. */
  function place(current: RowLift | null): RowLift | null {
    if (!current) return null;
    const offset = fingerOnPage() - startY;
    const step = offset < 0 ? -1 : 1;
    let to = current.from;
    for (let left = Math.abs(offset); left > heightAt(to + step) / 2; left -= heightAt(to)) to += step;
    return offset === current.offset ? current : { ...current, to, offset };
  }

  return {
    lift,
    setOrder: (ids) => (order = ids),
    setHeight: (id, height) => heights.set(id, height),
    begin(index, fingerY) {
      finger = fingerY;
      startY = fingerOnPage();
      lift.setState({ from: index, to: index, height: heightAt(index), offset: 0 }, true);
      stopFrames?.();
      stopFrames = everyFrame((elapsedMs) => {
        page?.nudge(finger, elapsedMs);
        lift.setState(place, true);
      });
    },
    follow: (fingerY) => (finger = fingerY),
    finish() {
      stopFrames?.();
      const landed = place(lift.getState());
      lift.setState(null, true);
      return landed;
    },
  };
}
