import type { ReactNode } from 'react';
import { View } from 'react-native';
import { arrange } from '../../theme';
import { useContentPadding } from './Body';
import { LongList, type LongListProps } from './LongList';

/** A `Body` for long lists. */
export function ListBody<Item>(props: LongListProps<Item>): ReactNode {
  const padding = useContentPadding();
  return (
    <View style={[arrange.fill, arrange.column]}>
      <LongList contentContainerStyle={padding} {...props} />
    </View>
  );
}
