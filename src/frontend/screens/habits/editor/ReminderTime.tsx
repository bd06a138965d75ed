import type { ReactNode } from 'react';
import { IconButton, Rows } from '../../../components/common';
import { SheetRow, TimeSheet } from '../../../components/sheets';
import type { ClockTime } from '../../../domain/calendar/wallClock';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';

const SUGGESTED_TIME = '09:00';

interface ReminderTimeProps {
  value: ClockTime | null;
  onChange: (time: ClockTime | null) => void;
}

export function ReminderTime({ value, onChange }: ReminderTimeProps): ReactNode {
  const formats = useFormats();
  const clear = (
    <IconButton
      icon="close"
      color="muted"
      label={t('habits.editor.clearReminder')}
      onPress={() => onChange(null)}
    />
  );
  return (
    <Rows>
      <SheetRow
        icon="notifications-outline"
        titleKind="body"
        title={value ? t('habits.remindsAt', { time: formats.time(value) }) : t('habits.editor.addReminder')}
        titleColor={value ? undefined : 'muted'}
        detail={value && t('habits.editor.reminderHint')}
        chevron={!value}
        after={value && clear}
        sheet={(onClose) => (
          <TimeSheet
            title={t('habits.editor.reminder')}
            value={value ?? SUGGESTED_TIME}
            onChoose={onChange}
            onClose={onClose}
          />
        )}
      />
    </Rows>
  );
}
