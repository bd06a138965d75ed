import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { BelowFold, Icon, Text } from '../../../components/common';
import { useContentPadding } from '../../../components/layout';
import { LongList } from '../../../components/layout/LongList';
import { insertAt } from '../../../domain/common/lists';
import { type BoardFilter, columnPage } from '../../../domain/tasks/columns';
import type { Column, Task } from '../../../domain/tasks/task';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { BoardCard, gapLook } from './BoardCard';
import type { BoardDrag, CardLift } from './boardDrag';
import type { BoardSurface } from './boardSurface';
import { type BoardGeometry, COLUMN_GAP, cardWidth } from './geometry';

const CARDS_AT_A_TIME = 60;
const EMPTY_ICONS = { todo: 'sparkles-outline', doing: 'hand-left-outline', done: 'checkmark-done' } as const;

function EmptyColumn({ column, isFiltered }: { column: Column; isFiltered: boolean }): ReactNode {
  return (
    <View style={[gapLook, arrange.centre, styles.empty]}>
      <Icon name={isFiltered ? 'search-outline' : EMPTY_ICONS[column]} size={28} color="accent" />
      <Text color="muted" centred>
        {isFiltered ? t('tasks.board.noMatch') : t(`tasks.board.emptyColumn.${column}`)}
      </Text>
    </View>
  );
}

/** While a card is lifted, it stands as a gap where it would land. */
function withGap(cards: readonly Task[], column: Column, lift: CardLift | null): readonly Task[] {
  if (!lift) return cards;
  const others = cards.filter(({ id }) => id !== lift.task.id);
  if (lift.to.column !== column) return others;
  return insertAt(others, others.findIndex(({ id }) => id === lift.to.afterId) + 1, lift.task);
}

interface CardsProps {
  column: Column;
  isInView: boolean;
  filter: BoardFilter;
  surface: BoardSurface;
  drag: BoardDrag;
  onAskToMove: (task: Task) => void;
}

function Cards({ column, isInView, filter, surface, drag, onAskToMove }: CardsProps): ReactNode {
  const navigation = useNavigation();
  const { paddingBottom } = useContentPadding();
  const [limit, setLimit] = useState(CARDS_AT_A_TIME);
  const cards = useSelect(({ tasks }) => columnPage(tasks, column, filter, limit).cards);
  const lift = useStore(drag.lift, (current) =>
    current?.from.column === column || current?.to.column === column ? current : null,
  );
  const liftedId = lift?.task.id;

  function open({ id }: Task): void {
    if (!drag.ownsPress()) navigation.navigate('TaskCard', { id });
  }

  return (
    <LongList
      ref={(list) => surface.attachList(column, list)}
      isAside={!isInView}
      data={withGap(cards, column, lift)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <BoardCard task={item} isGap={item.id === liftedId} onOpen={open} onAskToMove={onAskToMove} />
      )}
      ListEmptyComponent={
        <EmptyColumn column={column} isFiltered={filter.priority !== null || filter.query.trim() !== ''} />
      }
      onEndReached={cards.length === limit ? () => setLimit(limit + CARDS_AT_A_TIME) : undefined}
      onEndReachedThreshold={2}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

export function BoardColumn({ geometry, ...props }: CardsProps & { geometry: BoardGeometry }): ReactNode {
  const { column } = props;
  const cards = <Cards {...props} />;
  return (
    <View
      role="group"
      aria-label={t(`tasks.column.${column}`)}
      style={[styles.column, column === 'done' && styles.last, { width: cardWidth(geometry, column) }]}
    >
      {/* The board opens on To do, which does not wait for the other two. */}
      {column === 'todo' ? cards : <BelowFold>{cards}</BelowFold>}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { height: '100%', marginLeft: COLUMN_GAP },
  last: { marginRight: space.gutter },
  empty: { gap: space.md, paddingHorizontal: space.xl, paddingVertical: space.xxl },
});
