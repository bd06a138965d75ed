import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { taskById } from '../../../application/selectors/tasks';
import { BelowFold, Segments, Text } from '../../../components/common';
import { FormBody, HeaderPill, Screen } from '../../../components/layout';
import { GoneScreen } from '../../../components/layout/GoneScreen';
import { COLUMNS, type Task, hasTypedContent } from '../../../domain/tasks/task';
import { useSelect, useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps } from '../../../navigation/area';
import { space } from '../../../theme';
import { XpEarned, XpPreview } from '../../progress/components/XpPreview';
import { Checklist } from './Checklist';
import { DeadlineSection } from './DeadlineSection';
import { FocusButton } from './FocusButton';
import { FocusSection } from './FocusSection';
import { MainButton } from './MainButton';
import { NotesField } from './NotesField';
import { PriorityChoice } from './PriorityChoice';
import { SavedMark } from './SavedMark';
import { TitleField } from './TitleField';
import { useCardActions } from './useCardActions';

/** All of a task that typing leaves alone. */
interface TaskFrame extends Omit<Task, 'title' | 'notes' | 'checklist' | 'unaccepted'> {
  hasText: boolean;
}

function frameOf(task: Task): TaskFrame {
  const { title, notes, checklist, unaccepted, ...rest } = task;
  return { ...rest, hasText: hasTypedContent(task) };
}

function TaskCard({ task, isNew }: { task: TaskFrame; isNew: boolean }): ReactNode {
  const formats = useFormats();
  const today = useToday();
  const titleInput = useRef<TextInput>(null);
  const { id, column, priority, deadline, award, createdOn, hasText } = task;
  const { wasTitleMissed, settleTyping, moveTo, duplicate, remove } = useCardActions(id, titleInput);

  return (
    <Screen
      title={t('tasks.card.heading')}
      trailing={
        <>
          {hasText && <SavedMark />}
          <HeaderPill
            buttons={[
              { label: t('tasks.card.duplicate'), icon: 'copy-outline', onPress: duplicate },
              { label: t('common.delete'), icon: 'trash-outline', onPress: remove },
            ]}
          />
        </>
      }
      actions={
        <>
          <FocusButton taskId={id} settleTyping={settleTyping} />
          <MainButton
            id={id}
            isNew={isNew}
            isDone={award !== null}
            settleTyping={settleTyping}
            moveTo={moveTo}
          />
        </>
      }
    >
      <FormBody>
        <TitleField ref={titleInput} id={id} autoFocus={isNew} wasMissed={wasTitleMissed} />
        <NotesField id={id} />
        <Segments
          label={t('tasks.column.label')}
          segments={COLUMNS.map((value) => ({ value, label: t(`tasks.column.${value}`) }))}
          value={column}
          onChange={moveTo}
        />
        {award ? <XpEarned award={award} /> : <XpPreview taskId={id} />}
        <PriorityChoice id={id} priority={priority} />
        <DeadlineSection id={id} deadline={deadline} column={column} />
        <BelowFold>
          <Checklist id={id} onFinish={award || isNew ? undefined : () => moveTo('done')} />
          <FocusSection taskId={id} />
          <Text kind="caption" color="muted" centred style={styles.created}>
            {t('tasks.card.created', { day: formats.longDay(createdOn, today) })}
          </Text>
        </BelowFold>
      </FormBody>
    </Screen>
  );
}

/** One screen for new and saved tasks. Every keystroke goes to the store, so there is nothing to lose by leaving. */
export function TaskCardScreen({ route }: RouteProps<'TaskCard'>): ReactNode {
  const navigation = useNavigation();
  const { id, isNew = false } = route.params;
  const task = useSelect((state) => {
    const found = taskById(state, id);
    return found && frameOf(found);
  });
  if (task) return <TaskCard key={id} task={task} isNew={isNew} />;
  return (
    <GoneScreen
      heading={t('tasks.card.heading')}
      icon="trash-outline"
      title={t('tasks.card.gone.title')}
      body={t('tasks.card.gone.body')}
      action={{ label: t('common.close'), onPress: navigation.goBack }}
    />
  );
}

const styles = StyleSheet.create({ created: { marginTop: space.sm } });
