import { type StoreApi, createStore } from 'zustand/vanilla';
import { edgeStep, everyFrame } from '../../../components/drag/edgeScroll';
import type { Task } from '../../../domain/tasks/task';
import type { RuntimeWithServices } from '../../../hooks/useRuntime';
import { extent } from '../../../theme';
import type { BoardSurface, Point, Slot } from './boardSurface';

export interface CardLift {
  task: Task;
  /** The finger's distance from the card's top left corner. */
  grip: Point;
  from: Slot;
  to: Slot;
}

export interface BoardDrag {
  lift: StoreApi<CardLift | null>;
  begin(point: Point): void;
  /** Without a point the drag was cancelled. */
  finish(point?: Point): void;
  /** Letting go of a lifted card can also count as a press on it. */
  ownsPress(): boolean;
}

const SIDE_EDGE = 40;
const PAGE_AFTER_MS = 550;
const PRESS_GUARD_MS = 150;
// A card lifted near an edge scrolls nothing until it has been moved.
const SCROLL_AFTER_TRAVEL = 16;

const sameSlot = (a: Slot, b: Slot): boolean => a.column === b.column && a.afterId === b.afterId;

export function createBoardDrag(
  surface: BoardSurface,
  readFinger: () => Point,
  { store, services }: RuntimeWithServices,
): BoardDrag {
  const lift = createStore<CardLift | null>(() => null);
  let cleanUps: (() => void)[] = [];
  let isGuarding = false;
  let msAtSide = 0;

  function scrollAtEdges({ x, y }: Point, to: Slot, elapsedMs: number): void {
    const { top, bottom } = surface.listEdges();
    if (y < top) return;
    const step = edgeStep(y, top, bottom - extent.tabBar, elapsedMs);
    if (step !== 0) surface.scrollList(to.column, step);

    const side = Number(x > surface.geometry.width - SIDE_EDGE) - Number(x < SIDE_EDGE);
    msAtSide = side === 0 ? 0 : msAtSide + elapsedMs;
    if (msAtSide < PAGE_AFTER_MS) return;
    // The page takes a moment to turn, and the person needs another to react.
    msAtSide = -PAGE_AFTER_MS;
    surface.showColumn(surface.columnBeside(side));
  }

  return {
    lift,
    begin(start) {
      const card = surface.cardAt(start);
      if (!card) return;
      const { task, corner, slot } = card;
      let lifted: CardLift = {
        task,
        grip: { x: start.x - corner.x, y: start.y - corner.y },
        from: slot,
        to: slot,
      };
      let hasTravelled = false;
      isGuarding = true;
      msAtSide = 0;
      services.vibrate('lift');
      lift.setState(lifted, true);

      const stopFrames = everyFrame((elapsedMs) => {
        const point = readFinger();
        const to = surface.slotAt(point, task.id);
        hasTravelled ||= Math.hypot(point.x - start.x, point.y - start.y) > SCROLL_AFTER_TRAVEL;
        if (hasTravelled) scrollAtEdges(point, to, elapsedMs);
        if (sameSlot(to, lifted.to)) return;
        lifted = { ...lifted, to };
        lift.setState(lifted, true);
      });
      cleanUps = [stopFrames, services.display.claimTouch()];
    },
    finish(point) {
      const lifted = lift.getState();
      if (!lifted) return;
      for (const cleanUp of cleanUps) cleanUp();
      setTimeout(() => (isGuarding = lift.getState() !== null), PRESS_GUARD_MS);
      const to = point ? surface.slotAt(point, lifted.task.id) : lifted.from;
      if (!sameSlot(to, lifted.from)) store.send({ type: 'task/move', id: lifted.task.id, ...to });
      lift.setState(null, true);
    },
    ownsPress: () => isGuarding,
  };
}
