import { type ReactNode, useState } from 'react';
import type { Day } from '../../domain/calendar/day';
import { monthOf } from '../../domain/calendar/month';
import { t } from '../../i18n';
import { MonthCalendar } from '../calendar/MonthCalendar';
import { Sheet } from './Sheet';

interface DaySheetProps {
  title: string;
  value: Day | undefined;
  today: Day;
  earliest?: Day;
  latest?: Day;
  onChoose: (day: Day) => void;
  onClose: () => void;
}

export function DaySheet({
  title,
  value,
  today,
  earliest,
  latest,
  onChoose,
  onClose,
}: DaySheetProps): ReactNode {
  const [month, setMonth] = useState(monthOf(value ?? today));
  return (
    <Sheet title={title} onClose={onClose}>
      <MonthCalendar
        month={month}
        onChange={setMonth}
        first={earliest && monthOf(earliest)}
        last={latest && monthOf(latest)}
        steadyHeight
        faceOf={(day) => ({
          ground: day === value ? 'accent' : 'clear',
          ink: day === value ? 'onAccent' : day < today && !latest ? 'muted' : 'text',
          edge: day === today ? 'accent' : 'clear',
          status: day === value ? t('common.selected') : undefined,
          disabled: day < (earliest ?? day) || day > (latest ?? day),
        })}
        onPressDay={(day) => {
          onClose();
          onChoose(day);
        }}
      />
    </Sheet>
  );
}
