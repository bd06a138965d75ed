import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { taskById } from '../../../application/selectors/tasks';
import { Button } from '../../../components/common';
import { ConfirmSheet } from '../../../components/sheets';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { space } from '../../../theme';
import type { CardActions } from './useCardActions';

export function FocusButton({
  taskId,
  settleTyping,
}: { taskId: string } & Pick<CardActions, 'settleTyping'>): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [isAsking, setIsAsking] = useState(false);
  const other = useSelect((state) => {
    const { active, taskId: linkedId } = state.focusTimer;
    return active && linkedId !== taskId ? { title: taskById(state, linkedId)?.title } : undefined;
  });

  function openTimer(): void {
    setIsAsking(false);
    send({ type: 'focus/link', taskId });
    navigation.navigate('Focus', undefined, { pop: true });
  }

  function askOrOpen(): void {
    if (!settleTyping()) return;
    if (other) setIsAsking(true);
    else openTimer();
  }

  return (
    <>
      <Button
        look="secondary"
        icon="play"
        label={t('tasks.focus.label')}
        onPress={askOrOpen}
        style={styles.button}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('tasks.focus.switch.title')}
          body={
            other?.title
              ? t('tasks.focus.switch.body', { title: other.title })
              : t('tasks.focus.switch.bodyUnlinked')
          }
          confirm={{ look: 'primary', label: t('tasks.focus.switch.confirm'), onPress: openTimer }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flex: 1, paddingHorizontal: space.xs } });
