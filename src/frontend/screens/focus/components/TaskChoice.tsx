import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../components/common';
import { type Choice, ChoiceSheet, SearchSheet } from '../../../components/sheets';
import { openTasks } from '../../../domain/tasks/columns';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';

const MOST_WITHOUT_SEARCH = 6;
const COLUMNS_OFFERED = ['doing', 'todo'] as const;

function TaskSheet({ taskId, onClose }: { taskId: string | null; onClose: () => void }): ReactNode {
  const send = useSend();
  const open = useSelect(({ tasks }) => openTasks(tasks));
  const choices: Choice<string | null>[] = [
    { value: null, title: t('focus.task.none') },
    ...COLUMNS_OFFERED.flatMap((column) =>
      open
        .filter((task) => task.column === column)
        .map(({ id, title }) => ({ value: id, title, detail: t(`tasks.column.${column}`) })),
    ),
  ];
  const sheet = {
    title: t('focus.task.title'),
    choices,
    value: taskId,
    onChoose: (chosen: string | null) => send({ type: 'focus/link', taskId: chosen }),
    onClose,
  };
  if (choices.length <= MOST_WITHOUT_SEARCH) return <ChoiceSheet {...sheet} />;
  return (
    <SearchSheet {...sheet} searchLabel={t('focus.task.search')} noMatchText={t('focus.task.noMatch')} />
  );
}

export function TaskChoice({ taskId }: { taskId: string | null }): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  const hasChoice = useSelect(({ tasks }) => taskId !== null || openTasks(tasks).length > 0);
  if (!hasChoice) return null;
  return (
    <>
      <Chip
        icon={taskId ? 'swap-horizontal' : 'link'}
        iconColor="accent"
        label={t(taskId ? 'focus.task.change' : 'focus.task.choose')}
        onPress={() => setIsChoosing(true)}
        style={styles.chip}
      />
      {isChoosing && <TaskSheet taskId={taskId} onClose={() => setIsChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ chip: { alignSelf: 'center' } });
