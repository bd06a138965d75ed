import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { taskById } from '../../../application/selectors/tasks';
import { Button, Text, TickMark, Touchable } from '../../../components/common';
import { offerUndo } from '../../../components/feedback/snack';
import type { FocusTimer } from '../../../domain/focus/timer';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { arrange, extent } from '../../../theme';

const LONGEST_AS_HEADING = 50;

export function LinkedTask({ timer: { taskId, active, workCompleted } }: { timer: FocusTimer }): ReactNode {
  const send = useSend();
  const { vibrate } = useServices();
  const task = useSelect((state) => taskById(state, taskId));
  if (!task) {
    return (
      <Text color="muted" centred>
        {active && active.phase !== 'work' ? t('focus.breakHint') : t('focus.workHint', { xp: XP_FOR.focus })}
      </Text>
    );
  }
  const { id, title, award } = task;
  const next = task.checklist.find(({ done }) => !done);

  function tick(itemId: string): void {
    vibrate('tick');
    send({ type: 'checklist/tick', id, itemId, done: true });
    offerUndo(t('focus.itemTicked'), () => send({ type: 'checklist/tick', id, itemId, done: false }));
  }

  return (
    <View style={arrange.tightStack}>
      <Text kind={title.length > LONGEST_AS_HEADING ? 'strong' : 'heading'} centred>
        {title}
      </Text>
      {award && (
        <Text color="good" centred>
          {t('tasks.card.completed')}
        </Text>
      )}
      {next && !award && (
        <Touchable
          role="checkbox"
          aria-checked={false}
          label={next.text}
          onPress={() => tick(next.id)}
          style={[arrange.row, styles.next]}
        >
          <TickMark shape="square" checked={false} />
          <Text color="muted" numberOfLines={2} style={arrange.shrink}>
            {next.text}
          </Text>
        </Touchable>
      )}
      {workCompleted && !award && (
        <Button
          small
          look="secondary"
          icon="checkmark-done"
          label={t('focus.completeTask', { xp: XP_FOR.task[task.priority] })}
          onPress={() => send({ type: 'task/move', id, column: 'done' })}
          style={styles.complete}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  complete: { alignSelf: 'center' },
  next: { alignSelf: 'center', maxWidth: '100%', minHeight: extent.touch, marginTop: -6 },
});
