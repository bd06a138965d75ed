import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote, Rows } from '../../../components/common';
import { DaySheet, SheetRow } from '../../../components/sheets';
import type { Day } from '../../../domain/calendar/day';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

interface EntryDateProps {
  value: Day;
  error: string | undefined;
  onChange: (day: Day) => void;
}

export function EntryDate({ value, error, onChange }: EntryDateProps): ReactNode {
  const today = useToday();
  const day = useFormats().longDay(value, today);
  const title = t('body.entry.date');
  return (
    <View>
      <Rows>
        <SheetRow
          chevron
          icon="calendar-outline"
          title={day}
          label={`${title}, ${day}`}
          sheet={(onClose) => (
            <DaySheet
              title={title}
              value={value}
              today={today}
              latest={today}
              onChoose={onChange}
              onClose={onClose}
            />
          )}
        />
      </Rows>
      <FieldNote collapses error={error} />
    </View>
  );
}
