import { useNavigation } from '@react-navigation/native';
import { type ReactNode, memo, useState } from 'react';
import { wallClockOf } from '../../application/selectors/tasks';
import { IconTile, Row, Rows, Section, Text, Tick } from '../../components/common';
import { offerUndo } from '../../components/feedback/snack';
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

const DueTaskRow = memo(function DueTaskRow({ task }: { task: Task }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const formats = useFormats();
  const { id, title, column } = task;
  const { due, isLate } = useSelect((state) => dueWords(task, wallClockOf(state), formats));
  const xp = t('common.xp', { xp: formats.signed(XP_FOR.task[task.priority]) });

  function complete(): void {
    send({ type: 'task/move', id, column: 'done' });
    offerUndo(t('tasks.card.completed'), () => send({ type: 'task/move', id, column }));
  }

  return (
    <Row
      before={<Tick label={title} checked={false} onChange={complete} />}
      title={title}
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
  const due = useSelect(({ tasks, today }) => tasksDueBy(tasks, today));
  const [shownCount, setShownCount] = useState(ROWS_AT_A_TIME);
  return (
    <Section
      title={t('home.due')}
      aside={due.length > 0 ? t('tasks.count', { count: due.length }) : undefined}
    >
      <Rows>
        {due.slice(0, shownCount).map((task) => (
          <DueTaskRow key={task.id} task={task} />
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
