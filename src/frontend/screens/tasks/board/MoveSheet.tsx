import type { ReactNode } from 'react';
import type { RowProps } from '../../../components/common';
import { MenuSheet } from '../../../components/sheets';
import { type BoardFilter, cardsPast } from '../../../domain/tasks/columns';
import { COLUMNS, type Column, type Task } from '../../../domain/tasks/task';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';

const ICONS = {
  todo: 'ellipse-outline',
  doing: 'play-circle-outline',
  done: 'checkmark-circle-outline',
} as const;

/** Buttons for everything that a drag can do. */
export function MoveSheet({
  task,
  filter,
  onClose,
}: {
  task: Task;
  filter: BoardFilter;
  onClose: () => void;
}): ReactNode {
  const send = useSend();
  const cards = useSelect(({ tasks }) => cardsPast(tasks, task.column, task.id, filter));
  const index = cards.findIndex(({ id }) => id === task.id);
  const move = (column: Column, above?: Task): void =>
    void send({ type: 'task/move', id: task.id, column, afterId: above?.id ?? null });

  const actions: RowProps[] = [
    {
      icon: 'arrow-up',
      title: t('common.moveUp'),
      disabled: index === 0,
      onPress: () => move(task.column, cards[index - 2]),
    },
    {
      icon: 'arrow-down',
      title: t('common.moveDown'),
      disabled: index === cards.length - 1,
      onPress: () => move(task.column, cards[index + 1]),
    },
    ...COLUMNS.filter((column) => column !== task.column).map((column) => ({
      icon: ICONS[column],
      title: t('tasks.board.moveTo', { column: t(`tasks.column.${column}`) }),
      onPress: () => move(column),
    })),
  ];
  return <MenuSheet title={task.title} actions={actions} onClose={onClose} />;
}
