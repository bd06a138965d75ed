import { type PropsWithChildren, type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { arrange, extent, lift, radius, tone } from '../../theme';
import { Icon } from '../common';
import { PageScrollContext } from '../layout/pageScroll';
import { type ListDrag, type RowLift, createListDrag } from './listDrag';

interface DragHandlers {
  onMove: (from: number, to: number) => void;
  onLift: () => void;
}

interface RowPlace {
  drag: ListDrag;
  index: number;
}

function Grip({ drag, index, onMove, onLift }: RowPlace & DragHandlers): ReactNode {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onStart(({ absoluteY }) => {
      onLift();
      drag.begin(index, absoluteY);
    })
    .onUpdate(({ absoluteY }) => drag.follow(absoluteY))
    .onEnd((_, completed) => {
      const landed = drag.finish();
      if (completed && landed && landed.to !== landed.from) onMove(landed.from, landed.to);
    });
  return (
    <GestureDetector gesture={pan}>
      <View collapsable={false} testID="grip" style={[arrange.centre, styles.grip]}>
        <Icon name="reorder-two-outline" color="muted" />
      </View>
    </GestureDetector>
  );
}

function shiftOf(index: number, lifted: RowLift | null): number {
  if (!lifted) return 0;
  const { from, to, height, offset } = lifted;
  if (index === from) return offset;
  if (index > from) return index <= to ? -height : 0;
  return index >= to ? height : 0;
}

function MovingRow({ id, drag, index, children }: PropsWithChildren<RowPlace & { id: string }>): ReactNode {
  const translateY = useStore(drag.lift, (lifted) => shiftOf(index, lifted));
  const isLifted = useStore(drag.lift, (lifted) => lifted?.from === index);
  return (
    <View
      collapsable={false}
      onLayout={({ nativeEvent }) => drag.setHeight(id, nativeEvent.layout.height)}
      style={[isLifted && [styles.lifted, lift.floating], { transform: [{ translateY }] }]}
    >
      {children}
    </View>
  );
}

interface DragListProps<Item> extends DragHandlers {
  items: readonly Item[];
  /** `grip` goes somewhere in the row. Offer buttons that move the row too. */
  renderRow: (item: Item, index: number, grip: ReactNode) => ReactNode;
}

function DragRow<Item extends { id: string }>(
  props: Omit<DragListProps<Item>, 'items'> & RowPlace & { item: Item },
): ReactNode {
  const { item, index, drag, renderRow, onMove, onLift } = props;
  return (
    <MovingRow id={item.id} drag={drag} index={index}>
      {renderRow(item, index, <Grip drag={drag} index={index} onMove={onMove} onLift={onLift} />)}
    </MovingRow>
  );
}

/** Rows of any height, reordered by a grip. Inside a `FormBody` the page scrolls when a row nears its edge. */
export function DragList<Item extends { id: string }>({ items, ...rest }: DragListProps<Item>): ReactNode {
  const page = use(PageScrollContext);
  const [drag] = useState(() => createListDrag(page));
  useEffect(() => void drag.setOrder(items.map(({ id }) => id)), [drag, items]);
  useEffect(() => () => void drag.finish(), [drag]);
  return items.map((item, index) => (
    <DragRow key={item.id} {...rest} item={item} index={index} drag={drag} />
  ));
}

const styles = StyleSheet.create({
  grip: { width: extent.touch, height: extent.touch },
  lifted: { zIndex: 1, borderRadius: radius.control, backgroundColor: tone.raised },
});
