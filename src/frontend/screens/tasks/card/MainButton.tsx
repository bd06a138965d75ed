import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { previewCompletion } from '../../../application/selectors/completionPreview';
import { Button } from '../../../components/common';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import type { CardActions } from './useCardActions';

interface MainButtonProps extends Pick<CardActions, 'settleTyping' | 'moveTo'> {
  id: string;
  isNew: boolean;
  isDone: boolean;
}

export function MainButton({ id, isNew, isDone, settleTyping, moveTo }: MainButtonProps): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const xp = useSelect((state) => previewCompletion(state, id).xp);

  if (isDone)
    return (
      <Button
        look="secondary"
        icon="arrow-undo"
        label={t('tasks.card.reopen')}
        onPress={() => moveTo('todo')}
        style={styles.main}
      />
    );
  if (isNew)
    return (
      <Button
        label={t('tasks.card.add')}
        onPress={() => settleTyping() && navigation.goBack()}
        style={styles.main}
      />
    );
  return (
    <Button
      label={t('tasks.card.completeFor', { xp: formats.signed(xp) })}
      onPress={() => moveTo('done')}
      style={styles.main}
    />
  );
}

const styles = StyleSheet.create({ main: { flex: 1.85, paddingHorizontal: space.xs } });
