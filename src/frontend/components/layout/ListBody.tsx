import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrange } from '../../theme';
import { useContentPadding } from './Body';

// Left on, a row added at the top would arrive out of sight.
export const SHOW_NEW_ROWS = { disabled: true };

/** A `Body` for long lists: only the rows in view exist. */
export function ListBody<Item>(props: FlashListProps<Item>): ReactNode {
  const padding = useContentPadding();
  return (
    <View style={[arrange.fill, arrange.column]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        contentContainerStyle={padding}
        {...props}
      />
    </View>
  );
}
