import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo, useEffect, useState } from 'react';
import { wallClockOf } from '../../application/state';
import { IconTile, Row, Rows, Section, Text, Tick } from '../../components/common';
import { tasksDueBy } from '../../domain/tasks/columns';
import type { Task } from '../../domain/tasks/task';
import { XP_FOR } from '../../domain/xp/ledger';
import { useSend } from '../../hooks/useRuntime';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { useFormats } from '../../i18n/useFormats';
import { dueWords } from './deadlineWords';
import { openNewTask } from './openNewTask';

const ROWS_AT_A_TIME = 10;
const NONE_TICKED: readonly string[] = [];

const DueTaskRow = memo(function DueTaskRow({
  task,
  onTicked,
}: {
  task: Task;
  onTicked: (id: string) => void;
}): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const formats = useFormats();
  const { id, title, column } = task;
  const [tickedFrom, setTickedFrom] = useState(column);
  const { due, isLate } = dueWords(task, useSelect(wallClockOf), formats);
  const xp = t('common.xp', { xp: formats.signed(XP_FOR.task[task.priority]) });

  function tick(isDone: boolean): void {
    setTickedFrom(column);
    onTicked(id);
    send({ type: 'task/move', id, column: isDone ? 'done' : tickedFrom });
  }

  return (
    <Row
      before={<Tick label={title} checked={column === 'done'} onChange={tick} />}
      title={title}
      titleColor={column === 'done' ? 'muted' : undefined}
      label={[title, due, xp].join(', ')}
      detail={
        <>
          <Text kind="caption" color={isLate ? 'bad' : 'muted'}>
            {due}
          </Text>
          {` · ${xp}`}
        </>
      }
      onPress={() => navigation.navigate('TaskCard', { id })}
    />
  );
});

export function DueTasks(): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  // A task ticked here stays until Home is left or the day ends, so that no row jumps and a slip can be unticked.
  const [tickedIds, setTickedIds] = useState(NONE_TICKED);
  useEffect(() => navigation.addListener('blur', () => setTickedIds(NONE_TICKED)), [navigation]);
  const keep = (id: string): void => setTickedIds((ids) => [...ids, id]);
  const due = useSelect(({ tasks, today }) => tasksDueBy(tasks, today, tickedIds));
  const openCount = due.filter(({ award }) => !award).length;
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  return (
    <Section title={t('home.due')} aside={openCount > 0 ? t('tasks.count', { count: openCount }) : undefined}>
      <Rows>
        {due.slice(0, shownCount).map((task) => (
          <DueTaskRow key={task.id} task={task} onTicked={keep} />
        ))}
        {due.length > shownCount && (
          <Row
            icon="chevron-down"
            title={t('common.showMore')}
            titleColor="accent"
            onPress={() => setShownCount(shownCount + ROWS_AT_A_TIME)}
          />
        )}
        {due.length === 0 && (
          <Row
            chevron
            leading={<IconTile name="checkbox" />}
            title={t('home.nothingDue')}
            detail={t('home.nothingDueHint')}
            onPress={() => openNewTask(navigation, send, { dueToday: true })}
          />
        )}
      </Rows>
    </Section>
  );
}
