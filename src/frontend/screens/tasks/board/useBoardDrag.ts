import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useRuntime } from '../../../hooks/useRuntime';
import { type BoardDrag, createBoardDrag } from './boardDrag';
import { BoardSurface, type Point } from './boardSurface';
import type { BoardGeometry } from './geometry';

const LONG_PRESS_MS = 300;

export interface BoardMechanics {
  surface: BoardSurface;
  drag: BoardDrag;
  finger: SharedValue<Point>;
  gesture: PanGesture;
}

/** The callbacks run on the UI thread, so the card follows the finger however busy JavaScript is. */
const longPressPan = (finger: SharedValue<Point>, { begin, finish }: BoardDrag): PanGesture =>
  Gesture.Pan()
    .maxPointers(1)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart(({ x, y }) => {
      'worklet';
      finger.set({ x, y });
      scheduleOnRN(begin, { x, y });
    })
    .onUpdate(({ x, y }) => {
      'worklet';
      finger.set({ x, y });
    })
    .onEnd(({ x, y }, completed) => {
      'worklet';
      scheduleOnRN(finish, completed ? { x, y } : undefined);
    });

/** One gesture serves the whole board, so a drag survives its card scrolling out of the virtualised list. */
export function useBoardDrag(geometry: BoardGeometry): BoardMechanics {
  const runtime = useRuntime();
  const finger = useSharedValue<Point>({ x: 0, y: 0 });
  const [mechanics] = useState(() => {
    const surface = new BoardSurface(geometry);
    const drag = createBoardDrag(surface, () => finger.get(), runtime);
    return { surface, drag, finger, gesture: longPressPan(finger, drag) };
  });
  useEffect(() => mechanics.surface.resize(geometry), [geometry, mechanics]);
  useEffect(() => () => mechanics.drag.finish(), [mechanics]);
  return mechanics;
}
