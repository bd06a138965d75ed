import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { NumberRange } from '../../domain/text/typedNumber';
import { t } from '../../i18n';
import { arrange } from '../../theme';
import { IconButton } from './IconButton';
import { LiveText } from './spoken';

interface StepperProps {
  label: string;
  value: number;
  /** The value in words, such as "25 min". */
  text: string;
  range: NumberRange;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, text, range, step = 1, onChange }: StepperProps): ReactNode {
  return (
    <View style={arrange.tightRow}>
      <IconButton
        look="raised"
        icon="remove"
        label={t('common.decrease', { name: label })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <LiveText kind="strong" tabular centred style={styles.value}>
        {text}
      </LiveText>
      <IconButton
        look="raised"
        icon="add"
        label={t('common.increase', { name: label })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.max(range.min, Math.min(range.max, value + step)))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 58 } });
