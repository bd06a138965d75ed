import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { taskById } from '../../../application/selectors/tasks';
import { Divider, FieldNote, Input, Tick } from '../../../components/common';
import { ReorderButtons } from '../../../components/drag/ReorderButtons';
import { announceIfRefused, offerUndo } from '../../../components/feedback/snack';
import { type ChecklistItem, TASK_LIMITS } from '../../../domain/tasks/task';
import { checkLength } from '../../../domain/text/typedText';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { space } from '../../../theme';
import { bareField } from './bareField';
import { useLineEdit } from './useLineEdit';

interface ItemPlace {
  /** The task's id. */
  id: string;
  item: ChecklistItem;
  index: number;
}

function ItemButtons({ id, item, index }: ItemPlace): ReactNode {
  const send = useSend();
  const count = useSelect((state) => taskById(state, id)?.checklist.length ?? 0);

  function remove(): void {
    send({ type: 'checklist/remove', id, itemId: item.id });
    offerUndo(t('tasks.checklist.removed'), () =>
      announceIfRefused(send({ type: 'checklist/restore', id, item, index })),
    );
  }

  return (
    <ReorderButtons
      place={{ index, count }}
      onMove={(step) => send({ type: 'checklist/move', id, from: index, to: index + step })}
      removeLabel={t('tasks.checklist.remove')}
      onRemove={remove}
      style={styles.buttons}
    />
  );
}

interface ChecklistRowProps extends ItemPlace {
  grip: ReactNode;
  /** The row edited last shows its buttons. They outlast its focus, or pressing one would remove it. */
  isOpen: boolean;
  onOpen: (itemId: string) => void;
}

export function ChecklistRow({ id, item, index, grip, isOpen, onOpen }: ChecklistRowProps): ReactNode {
  const send = useSend();
  const { vibrate } = useServices();
  const itemId = item.id;
  const unaccepted = useSelect((state) => taskById(state, id)?.unaccepted?.[itemId]);
  const edit = useLineEdit(item.text, unaccepted, (text, original) =>
    send({ type: 'checklist/typeItem', id, itemId, text, original }),
  );

  function tick(done: boolean): void {
    if (done) vibrate('tick');
    send({ type: 'checklist/tick', id, itemId, done });
  }

  return (
    <>
      <View style={styles.row}>
        <Tick shape="square" label={item.text} checked={item.done} onChange={tick} />
        <Input
          {...edit}
          label={t('tasks.checklist.item', { number: index + 1 })}
          color={item.done ? 'muted' : 'text'}
          onFocus={() => onOpen(itemId)}
          style={[bareField.row, item.done && styles.done]}
        />
        {grip}
      </View>
      <View style={styles.below}>
        <FieldNote collapses error={explain(checkLength(edit.value, TASK_LIMITS.itemText, 'item'))} />
        {isOpen && <ItemButtons id={id} item={item} index={index} />}
      </View>
      <Divider inset />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', paddingHorizontal: space.xs },
  done: { textDecorationLine: 'line-through' },
  below: { paddingLeft: 50, paddingRight: space.lg },
  buttons: { marginBottom: space.sm },
});
