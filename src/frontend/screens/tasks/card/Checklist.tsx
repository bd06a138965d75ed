import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Banner, ProgressBar, Section, cardLook } from '../../../components/common';
import { DragList } from '../../../components/drag/DragList';
import { tickedCount } from '../../../domain/tasks/checklist';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import { AddLine } from './AddLine';
import { ChecklistRow } from './ChecklistRow';
import { useTaskPart } from './useTaskPart';

interface ChecklistProps {
  id: string;
  /** Offered once every item is ticked. */
  onFinish?: () => void;
}

export function Checklist({ id, onFinish }: ChecklistProps): ReactNode {
  const items = useTaskPart(id, ({ checklist }) => checklist);
  const send = useSend();
  const { vibrate } = useServices();
  const [openItemId, setOpenItemId] = useState<string>();
  const ticked = tickedCount({ checklist: items });
  const hasItems = items.length > 0;

  return (
    <Section
      title={t('tasks.checklist.label')}
      aside={hasItems ? t('common.partOf', { part: ticked, whole: items.length }) : undefined}
    >
      {hasItems && <ProgressBar label={t('tasks.checklist.bar')} value={ticked} max={items.length} />}
      <View style={cardLook.surface}>
        <DragList
          items={items}
          onLift={() => vibrate('lift')}
          onMove={(from, to) => send({ type: 'checklist/move', id, from, to })}
          renderRow={(item, index, grip) => (
            <ChecklistRow
              id={id}
              item={item}
              index={index}
              grip={grip}
              isOpen={item.id === openItemId}
              onOpen={setOpenItemId}
            />
          )}
        />
        <AddLine id={id} itemCount={items.length} onFocus={() => setOpenItemId(undefined)} />
      </View>
      {onFinish && hasItems && ticked === items.length && (
        <Banner
          icon="checkmark-done"
          text={t('tasks.checklist.allTicked')}
          action={{ look: 'primary', label: t('tasks.checklist.finish'), onPress: onFinish }}
        />
      )}
    </Section>
  );
}
