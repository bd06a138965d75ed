import type { ReactNode } from 'react';
import { wallClockOf } from '../../../application/state';
import { Chip, Chips, IconButton, Rows, Section } from '../../../components/common';
import { DaySheet, SheetRow, TimeSheet } from '../../../components/sheets';
import { QUICK_DAYS, dueOn, isOverdue, quickDays, suggestedTime } from '../../../domain/tasks/deadline';
import type { Deadline, Task } from '../../../domain/tasks/task';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { SilenceWarning } from '../../reminders/SilenceWarning';
import { distanceWords } from '../deadlineWords';
import { ReminderRow } from './ReminderRow';

export function DeadlineSection({
  id,
  deadline,
  column,
}: Pick<Task, 'id' | 'deadline' | 'column'>): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const now = useSelect(wallClockOf);
  const days = quickDays(now.day);
  const chosenQuickDay = QUICK_DAYS.find((name) => days[name] === deadline?.day);
  const isLate = isOverdue({ deadline, column }, now);
  const set = (changed: Deadline | null): void =>
    void send({ type: 'task/choose', id, details: { deadline: changed } });

  return (
    <Section
      title={t('tasks.deadline.label')}
      aside={deadline && column !== 'done' ? distanceWords(deadline, now) : undefined}
      asideColor={isLate ? 'bad' : 'muted'}
    >
      <Chips>
        {QUICK_DAYS.map((name) => (
          <Chip
            key={name}
            label={t(`tasks.deadline.quick.${name}`)}
            selected={name === chosenQuickDay}
            onPress={() => set(dueOn(days[name], deadline))}
          />
        ))}
      </Chips>
      <Rows>
        <SheetRow
          icon="calendar-outline"
          titleKind="body"
          title={deadline ? formats.longDay(deadline.day, now.day) : t('tasks.deadline.pickDay')}
          titleColor={isLate ? 'bad' : deadline ? undefined : 'muted'}
          sheet={(onClose) => (
            <DaySheet
              title={t('tasks.deadline.label')}
              value={deadline?.day}
              today={now.day}
              onChoose={(day) => set(dueOn(day, deadline))}
              onClose={onClose}
            />
          )}
          after={
            deadline && (
              <IconButton
                icon="close"
                color="muted"
                label={t('tasks.deadline.clearDay')}
                onPress={() => set(null)}
              />
            )
          }
        />
        {deadline && (
          <SheetRow
            icon="time-outline"
            titleKind="body"
            title={deadline.time ? formats.time(deadline.time) : t('tasks.deadline.pickTime')}
            titleColor={deadline.time ? undefined : 'muted'}
            sheet={(onClose) => (
              <TimeSheet
                title={t('tasks.deadline.time')}
                value={deadline.time ?? suggestedTime(now.time)}
                onChoose={(time) => set({ ...deadline, time })}
                onClose={onClose}
              />
            )}
            after={
              deadline.time && (
                <IconButton
                  icon="close"
                  color="muted"
                  label={t('tasks.deadline.clearTime')}
                  onPress={() => set({ ...deadline, time: null })}
                />
              )
            }
          />
        )}
        {deadline && column !== 'done' && <ReminderRow deadline={deadline} now={now} onChange={set} />}
      </Rows>
      {deadline?.reminder && column !== 'done' && <SilenceWarning kind="tasks" />}
    </Section>
  );
}
