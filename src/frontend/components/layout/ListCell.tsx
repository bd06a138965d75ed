import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * A row's layout report can arrive after a filter has moved or removed the row, and FlashList throws on an
 * index that it no longer has. So the report goes to the row's present handler, or nowhere.
 */
export function ListCell({ onLayout, index, ...rest }: ViewProps & { index: number }): ReactNode {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => {
      present.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}
