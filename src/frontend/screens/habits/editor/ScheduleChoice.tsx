import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GridCell } from '../../../components/calendar/GridCell';
import { FieldNote, Section, Segments } from '../../../components/common';
import { WEEKDAYS, type Weekday, weekdaysFrom } from '../../../domain/calendar/day';
import { toggled } from '../../../domain/common/lists';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { WORKING_WEEK } from '../scheduleWords';

const MODES = ['everyDay', 'chosenDays'] as const;

interface ScheduleChoiceProps {
  value: readonly Weekday[];
  onChange: (weekdays: readonly Weekday[]) => void;
  error?: string;
}

export function ScheduleChoice({ value, onChange, error }: ScheduleChoiceProps): ReactNode {
  const formats = useFormats();
  const [mode, setMode] = useState(MODES[value.length === WEEKDAYS.length ? 0 : 1]);

  function chooseMode(chosen: typeof mode): void {
    if (chosen !== mode) onChange(chosen === 'everyDay' ? WEEKDAYS : WORKING_WEEK);
    setMode(chosen);
  }

  return (
    <Section title={t('habits.editor.schedule')}>
      <Segments
        label={t('habits.editor.schedule')}
        segments={MODES.map((each) => ({ value: each, label: t(`habits.editor.${each}`) }))}
        value={mode}
        onChange={chooseMode}
        equalWidths
      />
      {mode === 'chosenDays' && (
        <View>
          <View style={styles.week}>
            {weekdaysFrom(formats.region.firstWeekday).map((weekday) => (
              <GridCell
                key={weekday}
                columns={7}
                role="checkbox"
                aria-checked={value.includes(weekday)}
                label={formats.weekday(weekday, 'long')}
                text={formats.weekday(weekday, 'short')}
                ground={value.includes(weekday) ? 'accent' : 'card'}
                ink={value.includes(weekday) ? 'onAccent' : 'muted'}
                onPress={() => onChange(toggled(value, weekday).sort())}
              />
            ))}
          </View>
          <FieldNote collapses error={error} />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -2 },
});
