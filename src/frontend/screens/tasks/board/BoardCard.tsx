import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Touchable, cardLook } from '../../../components/common';
import type { Task } from '../../../domain/tasks/task';
import { t } from '../../../i18n';
import { radius, tone } from '../../../theme';
import { CardFace } from './CardFace';
import { CARD_GAP } from './geometry';
import { useCardFacts } from './useCardFacts';

interface BoardCardProps {
  task: Task;
  /** Keeps the card's size, and shows only a dashed outline. */
  isGap: boolean;
  onOpen: (task: Task) => void;
  onAskToMove: (task: Task) => void;
}

export function BoardCard({ task, isGap, onOpen, onAskToMove }: BoardCardProps): ReactNode {
  const facts = useCardFacts(task);
  return (
    <View style={styles.cell}>
      {isGap && <View style={[StyleSheet.absoluteFill, gapLook, styles.gapPlace]} />}
      <View style={isGap && styles.hidden}>
        <Touchable still label={facts.spoken} onPress={() => onOpen(task)} style={cardLook.surface}>
          <CardFace task={task} facts={facts} />
        </Touchable>
        <IconButton
          icon="ellipsis-vertical"
          size={16}
          color="muted"
          label={t('tasks.board.move')}
          onPress={() => onAskToMove(task)}
          style={styles.menu}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingBottom: CARD_GAP },
  gap: { borderRadius: radius.card, borderWidth: 1, borderStyle: 'dashed', borderColor: tone.outline },
  gapPlace: { bottom: CARD_GAP },
  hidden: { opacity: 0 },
  menu: { position: 'absolute', top: 0, right: 0 },
});

export const gapLook = styles.gap;
