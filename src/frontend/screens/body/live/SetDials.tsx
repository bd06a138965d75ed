import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote, IconButton, Input, Text } from '../../../components/common';
import { type Form, useForm } from '../../../components/form/useForm';
import { repStepOf } from '../../../domain/body/exercises';
import type { LoggedSet } from '../../../domain/body/records';
import type { TypedSet } from '../../../domain/body/typedSet';
import { PLATE_STEPS, steppedText } from '../../../domain/body/units';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { arrange, extent, radius, space, tone } from '../../../theme';
import { useBodyWords } from '../useBodyWords';
import { countName } from '../workoutWords';

interface DialProps {
  label: string;
  text: string;
  step: number;
  min: number;
  /** Its share of the row's width. */
  flex: number;
  isInvalid: boolean;
  onChange: (text: string) => void;
}

const LONGEST_AT_HEADING_SIZE = 4;

/** A number that is stepped with the thumb, or tapped and typed. */
function Dial({ label, text, step, min, flex, isInvalid, onChange }: DialProps): ReactNode {
  const { marks } = useFormats().region;
  const stepBy = (amount: number) => () => onChange(steppedText(text, amount, min, marks));
  return (
    <View style={[styles.dial, { flex }]}>
      <Text aria-hidden kind="chip" color="muted" centred>
        {label}
      </Text>
      <View style={[styles.box, isInvalid && styles.invalid]}>
        <IconButton
          icon="remove"
          size={24}
          color="accent"
          label={t('common.decrease', { name: label })}
          onPress={stepBy(-step)}
          style={styles.tall}
        />
        <Input
          label={label}
          kind={text.length > LONGEST_AT_HEADING_SIZE ? 'button' : 'heading'}
          inputMode="decimal"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          value={text}
          onChangeText={onChange}
          style={[arrange.fill, styles.tall, styles.number]}
        />
        <IconButton
          icon="add"
          size={24}
          color="accent"
          label={t('common.increase', { name: label })}
          onPress={stepBy(step)}
          style={styles.tall}
        />
      </View>
    </View>
  );
}

type SetForm = Form<TypedSet['typed']>;

export const useSetForm = (): SetForm => useForm<TypedSet['typed']>({ weightKg: undefined, reps: undefined });

interface SetDialsProps {
  form: SetForm;
  /** What each dial shows until it is touched. */
  shown: LoggedSet;
  timed: boolean;
}

export function SetDials({ form, shown, timed }: SetDialsProps): ReactNode {
  const words = useBodyWords();
  const plateStep = useSelect(({ profile }) => PLATE_STEPS[profile.units]);
  const weightError = form.errorOf('weightKg');
  const repsError = form.errorOf('reps');
  return (
    <View>
      <View style={styles.dials}>
        <Dial
          label={t('body.inUnit', { name: t('body.metrics.weightKg'), unit: words.unit() })}
          text={form.values.weightKg ?? words.editable(shown.weightKg)}
          step={plateStep}
          min={0}
          flex={9}
          isInvalid={weightError !== undefined}
          onChange={(weightKg) => form.set({ weightKg })}
        />
        <Dial
          label={countName(timed)}
          text={form.values.reps ?? String(shown.reps)}
          step={repStepOf({ timed })}
          min={repStepOf({ timed })}
          flex={8}
          isInvalid={repsError !== undefined}
          onChange={(reps) => form.set({ reps })}
        />
      </View>
      <FieldNote collapses error={weightError ?? repsError} />
    </View>
  );
}

const styles = StyleSheet.create({
  dials: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  dial: { gap: space.xs },
  box: {
    flexDirection: 'row',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: tone.track,
    backgroundColor: tone.page,
  },
  invalid: { borderColor: tone.bad },
  tall: { minHeight: extent.control },
  number: { textAlign: 'center' },
});
