import { useId } from 'react';
import type { GestureResponderEvent, PressableProps } from 'react-native';

interface Touch {
  x: number;
  y: number;
  at: number;
}

const DOUBLE_TAP = { ms: 350, distance: 24 };

let touchUnderWay: Touch | undefined;
let lastTap: (Touch & { control: string }) | undefined;

function noteTouch({ nativeEvent, timeStamp }: GestureResponderEvent): void {
  const finger = nativeEvent.changedTouches[0];
  touchUnderWay = finger && { x: finger.pageX, y: finger.pageY, at: timeStamp };
}

const isDoubleTap = (first: Touch, second: Touch): boolean =>
  Math.abs(second.at - first.at) < DOUBLE_TAP.ms &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP.distance;

/** A press from a keyboard or a screen reader has no touch, and always counts. */
function wasAimedAt(control: string): boolean {
  const touch = touchUnderWay;
  touchUnderWay = undefined;
  if (touch && lastTap && lastTap.control !== control && isDoubleTap(lastTap, touch)) return false;
  lastTap = touch && { ...touch, control };
  return true;
}

/**
 * Drops the second half of a double tap when the first put something else under the finger:
 * Reopen after Complete, the next set after Log set, a confirmation after Delete.
 */
export function useAimedPress(
  label: string,
  onPress: (() => void) | undefined,
): Pick<PressableProps, 'onTouchStart' | 'onPress'> {
  const id = useId();
  return { onTouchStart: noteTouch, onPress: () => wasAimedAt(id + label) && onPress?.() };
}
