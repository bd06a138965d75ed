import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ClockTime, clockTime, hourOf, minuteOf } from '../../domain/calendar/wallClock';
import { t } from '../../i18n';
import { useFormats } from '../../i18n/useFormats';
import { arrange } from '../../theme';
import { GridCell } from '../calendar/GridCell';
import { Button, IconButton, Section } from '../common';
import { Sheet } from './Sheet';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const MINUTES = Array.from({ length: 12 }, (_, index) => index * 5);

interface NumberGridProps {
  title: string;
  values: readonly number[];
  value: number;
  textOf: (value: number) => string;
  onChange: (value: number) => void;
}

function NumberGrid({ title, values, value, textOf, onChange }: NumberGridProps): ReactNode {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {values.map((each) => (
          <GridCell
            key={each}
            columns={6}
            role="radio"
            aria-checked={each === value}
            label={textOf(each)}
            text={textOf(each)}
            ground={each === value ? 'accent' : 'raised'}
            ink={each === value ? 'onAccent' : 'text'}
            onPress={() => onChange(each)}
          />
        ))}
      </View>
    </Section>
  );
}

interface TimeSheetProps {
  title: string;
  value: ClockTime;
  onChoose: (time: ClockTime) => void;
  onClose: () => void;
}

export function TimeSheet({ title, value, onChoose, onClose }: TimeSheetProps): ReactNode {
  const formats = useFormats();
  const [hour, setHour] = useState(hourOf(value));
  const [minute, setMinute] = useState(minuteOf(value));
  const time = clockTime(hour, minute);
  const name = t('common.minute');
  const footer = (
    <View style={arrange.row}>
      <IconButton
        look="raised"
        icon="remove"
        label={t('common.decrease', { name })}
        onPress={() => setMinute((minute + 59) % 60)}
      />
      <Button
        label={t('common.setTime', { time: formats.time(time) })}
        style={arrange.fill}
        onPress={() => {
          onClose();
          onChoose(time);
        }}
      />
      <IconButton
        look="raised"
        icon="add"
        label={t('common.increase', { name })}
        onPress={() => setMinute((minute + 1) % 60)}
      />
    </View>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <NumberGrid
        title={t('common.hour')}
        values={HOURS}
        value={hour}
        textOf={(each) => formats.hour(clockTime(each, 0))}
        onChange={setHour}
      />
      <NumberGrid
        title={name}
        values={MINUTES}
        value={minute}
        textOf={(each) => clockTime(0, each).slice(2)}
        onChange={setMinute}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 } });
