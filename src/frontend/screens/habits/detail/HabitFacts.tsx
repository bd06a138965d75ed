import type { ReactNode } from 'react';
import { IconTile, Row, Rows, Section } from '../../../components/common';
import { isPaused, latestSchedule, startOf } from '../../../domain/habits/habit';
import { type HabitHistory, tickCount } from '../../../domain/habits/history';
import { XP_FOR } from '../../../domain/xp/ledger';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { SilenceWarning } from '../../reminders/SilenceWarning';
import { PauseRow } from '../components/PauseRow';
import { scheduleWords } from '../scheduleWords';

export function HabitFacts({ history: { habit, logs, today } }: { history: HabitHistory }): ReactNode {
  const formats = useFormats();
  const { id, name, icon, message, reminderTime } = habit;
  const count = tickCount(logs, id);
  return (
    <Section title={t('habits.detail.about')}>
      <Rows>
        <Row title={name} detail={message} value={<IconTile name={icon} />} />
        <Row
          icon="calendar-outline"
          titleKind="body"
          title={scheduleWords(latestSchedule(habit).weekdays, formats)}
        />
        <Row
          icon="notifications-outline"
          titleKind="body"
          title={
            reminderTime
              ? t('habits.remindsAt', { time: formats.time(reminderTime) })
              : t('habits.detail.noReminder')
          }
        />
        <Row
          icon="checkmark-done-outline"
          titleKind="body"
          title={t('habits.detail.ticks', { count })}
          detail={t('habits.detail.began', { date: formats.longDate(startOf(habit), today) })}
          value={t('common.xp', { xp: formats.signed(count * XP_FOR.habit) })}
        />
        {!isPaused(habit) && <PauseRow habit={habit} />}
      </Rows>
      {reminderTime && <SilenceWarning kind="habits" />}
    </Section>
  );
}
