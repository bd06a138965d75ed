import type { ReactNode } from 'react';
import { type Choice, ChoiceSheet, SheetRow } from '../../../components/sheets';
import { type WallClock, minutesBetween } from '../../../domain/calendar/wallClock';
import { reminderTime } from '../../../domain/tasks/deadline';
import { type Deadline, REMINDER_LEADS, type ReminderLead } from '../../../domain/tasks/task';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

interface ReminderRowProps {
  deadline: Deadline;
  now: WallClock;
  onChange: (deadline: Deadline) => void;
}

export function ReminderRow({ deadline, now, onChange }: ReminderRowProps): ReactNode {
  const formats = useFormats();
  const { reminder } = deadline;

  function ringsAt(lead: ReminderLead): string {
    const at = reminderTime(deadline, lead);
    const when = `${formats.shortDay(at.day, now.day)}, ${formats.time(at.time)}`;
    return minutesBetween(now, at) > 0 ? when : t('tasks.deadline.reminderPassed', { when });
  }

  const choices = (): Choice<ReminderLead | null>[] => [
    { value: null, title: t('tasks.deadline.noReminder') },
    ...REMINDER_LEADS.map((lead) => ({
      value: lead,
      title: t(`tasks.deadline.lead.${lead}`),
      detail: ringsAt(lead),
    })),
  ];

  return (
    <SheetRow
      chevron
      icon="notifications-outline"
      titleKind="body"
      title={reminder ? t(`tasks.deadline.lead.${reminder}`) : t('tasks.deadline.addReminder')}
      titleColor={reminder ? undefined : 'muted'}
      detail={reminder && ringsAt(reminder)}
      sheet={(onClose) => (
        <ChoiceSheet
          title={t('tasks.deadline.reminder')}
          choices={choices()}
          value={reminder}
          onChoose={(lead) => onChange({ ...deadline, reminder: lead })}
          onClose={onClose}
        />
      )}
    />
  );
}
