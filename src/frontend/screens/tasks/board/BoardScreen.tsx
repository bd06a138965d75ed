import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { BlankSlate } from '../../../components/common';
import { Body, PlusButton } from '../../../components/layout';
import { countRows } from '../../../domain/common/byMonth';
import { NO_FILTER } from '../../../domain/tasks/columns';
import type { Column } from '../../../domain/tasks/task';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { openNewTask } from '../openNewTask';
import { Board } from './Board';
import { BoardFilters } from './BoardFilters';
import { boardGeometry } from './geometry';
import { useBoardDrag } from './useBoardDrag';

export function BoardScreen(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const { width } = useWindowDimensions();
  const hasTasks = useSelect(({ tasks }) => countRows(tasks) > 0);
  const [filter, setFilter] = useState(NO_FILTER);
  const [column, setColumn] = useState<Column>('todo');
  const geometry = boardGeometry(width);
  const mechanics = useBoardDrag(geometry);

  /** To have the new task in sight on return, the search is cleared, Done gives way to To do and the top shows. */
  function addTask(): void {
    setFilter({ ...filter, query: '' });
    const home = column === 'done' ? 'todo' : column;
    setColumn(home);
    mechanics.surface.showColumn(home, false);
    mechanics.surface.showTopOf(home);
    openNewTask(navigation, send, { column, priority: filter.priority });
  }

  return (
    <>
      {hasTasks ? (
        <View style={[arrange.fill, arrange.column, { maxWidth: geometry.width }]}>
          <BoardFilters filter={filter} onChange={setFilter} />
          <Board
            geometry={geometry}
            mechanics={mechanics}
            filter={filter}
            column={column}
            onColumnChange={setColumn}
          />
        </View>
      ) : (
        <Body>
          <BlankSlate
            icon="checkbox"
            title={t('tasks.board.empty.title')}
            body={t('tasks.board.empty.body', { xp: XP_FOR.task.high })}
            action={{ label: t('tasks.board.empty.action'), onPress: addTask }}
          />
        </Body>
      )}
      <PlusButton maxWidth={geometry.width} label={t('tasks.new')} onPress={addTask} />
    </>
  );
}
