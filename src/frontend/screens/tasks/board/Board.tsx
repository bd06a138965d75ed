import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type BoardFilter, searchTasks } from '../../../domain/tasks/columns';
import { COLUMNS, type Column, type Task } from '../../../domain/tasks/task';
import { useLater } from '../../../hooks/useLater';
import { arrange } from '../../../theme';
import { BoardColumn } from './BoardColumn';
import { ColumnTabs } from './ColumnTabs';
import { type BoardGeometry, PAGER_INSET } from './geometry';
import { LiftedCard } from './LiftedCard';
import { MoveSheet } from './MoveSheet';
import type { BoardMechanics } from './useBoardDrag';

interface BoardProps {
  geometry: BoardGeometry;
  mechanics: BoardMechanics;
  filter: BoardFilter;
  /** The column in view. */
  column: Column;
  onColumnChange: (column: Column) => void;
}

export function Board({
  geometry,
  mechanics,
  filter: typedFilter,
  column,
  onColumnChange,
}: BoardProps): ReactNode {
  const { surface, drag, finger, gesture } = mechanics;
  const filter = useLater(typedFilter, { prepare: ({ tasks }) => searchTasks(tasks, typedFilter.query) });
  const [taskToMove, setTaskToMove] = useState<Task>();

  function chooseColumn(chosen: Column): void {
    if (geometry.showsAllColumns) onColumnChange(chosen);
    else surface.showColumn(chosen);
  }

  function followPager(x: number): void {
    const inView = surface.followPager(x);
    // Widening the window rewinds the pager, which is not a choice of column.
    if (!geometry.showsAllColumns) onColumnChange(inView);
  }

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="manipulation">
        <View collapsable={false} style={arrange.fill}>
          <ColumnTabs filter={filter} column={column} drag={drag} onChoose={chooseColumn} />
          <ScrollView
            ref={(pager) => surface.attachPager(pager)}
            tabIndex={0}
            horizontal
            pagingEnabled
            snapToInterval={geometry.stride}
            decelerationRate="fast"
            disableIntervalMomentum
            scrollEnabled={!geometry.showsAllColumns}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => followPager(nativeEvent.contentOffset.x)}
            onLayout={({ nativeEvent }) => surface.placePager(nativeEvent.layout, column)}
            style={styles.pager}
          >
            {COLUMNS.map((each) => (
              <BoardColumn
                key={each}
                column={each}
                isInView={each === column || geometry.showsAllColumns}
                filter={filter}
                geometry={geometry}
                surface={surface}
                drag={drag}
                onAskToMove={setTaskToMove}
              />
            ))}
          </ScrollView>
          <LiftedCard drag={drag} finger={finger} geometry={geometry} />
        </View>
      </GestureDetector>
      {taskToMove && <MoveSheet task={taskToMove} filter={filter} onClose={() => setTaskToMove(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, marginLeft: PAGER_INSET } });
