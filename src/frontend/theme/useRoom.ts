import { useWindowDimensions } from 'react-native';
import { extent } from './measure';

/** The content column's width as text finds it: large system fonts make it narrower. */
export function useRoomForText(): number {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, extent.column) / fontScale;
}

export const useIsNarrow = (): boolean => useRoomForText() < extent.narrow;
