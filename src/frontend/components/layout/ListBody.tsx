import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard, View } from 'react-native';
import { arrange } from '../../theme';
import { useContentPadding } from './Body';
import { ListCell } from './ListCell';

// Left on, a row added at the top would arrive out of sight.
export const SHOW_NEW_ROWS = { disabled: true };

/** A `Body` for long lists: only the rows in view exist. */
export function ListBody<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const padding = useContentPadding();
  return (
    <View style={[arrange.fill, arrange.column]}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        // The keyboard lies over the list, and would hide the last results of a search.
        onScrollBeginDrag={Keyboard.dismiss}
        maintainVisibleContentPosition={SHOW_NEW_ROWS}
        CellRendererComponent={ListCell}
        contentContainerStyle={padding}
        {...props}
      />
    </View>
  );
}
