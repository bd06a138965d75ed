import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote, Rows, Section, Segments } from '../../../components/common';
import { DaySheet, SheetRow } from '../../../components/sheets';
import type { Day } from '../../../domain/calendar/day';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect, useToday } from '../../../hooks/useSelect';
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

const UNIT_SYSTEMS = ['metric', 'imperial'] as const;

/** The app's own setting, here for whoever finds that the region guessed wrong. */
export function UnitsChoice(): ReactNode {
  const send = useSend();
  const chosen = useSelect(({ profile }) => profile.units);
  return (
    <Section title={t('body.units.label')}>
      <Segments
        equalWidths
        label={t('body.units.label')}
        segments={UNIT_SYSTEMS.map((value) => ({ value, label: t(`body.units.${value}`) }))}
        value={chosen}
        onChange={(units) => send({ type: 'profile/setPreferences', changes: { units } })}
      />
    </Section>
  );
}
