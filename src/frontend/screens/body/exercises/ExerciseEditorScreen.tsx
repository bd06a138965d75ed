import type { ReactNode } from 'react';
import { Chip, Chips, Field, Section } from '../../../components/common';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { BODY_LIMITS, EQUIPMENT, MUSCLE_GROUPS } from '../../../domain/body/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { DeleteButton } from '../components/DeleteButton';
import { countName } from '../workoutWords';
import { useCustomExercise } from './useLibrary';

interface OneOfProps<Value> {
  title: string;
  values: readonly Value[];
  chosen: Value;
  nameOf: (value: Value) => string;
  onChoose: (value: Value) => void;
}

function OneOf<Value>({ title, values, chosen, nameOf, onChoose }: OneOfProps<Value>): ReactNode {
  return (
    <Section title={title}>
      <Chips radioLabel={title}>
        {values.map((value) => (
          <Chip
            key={String(value)}
            role="radio"
            label={nameOf(value)}
            selected={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
      </Chips>
    </Section>
  );
}

const TIPS = ['steps', 'mistakes'] as const;

export function ExerciseEditorScreen({ route }: RouteProps<'ExerciseEditor'>): ReactNode {
  const send = useSend();
  const { id, sought } = route.params;
  const exercise = useCustomExercise(id);
  const form = useForm({
    name: exercise?.name ?? sought?.text.trim() ?? '',
    muscleGroup: exercise?.muscleGroup ?? sought?.muscleGroup ?? 'fullBody',
    equipment: exercise?.equipment ?? 'bodyweight',
    timed: exercise?.timed ?? false,
    steps: exercise?.steps.join('\n') ?? '',
    mistakes: exercise?.mistakes.join('\n') ?? '',
  });
  return (
    <FormScreen
      title={t(id === undefined ? 'body.exercise.new' : 'body.exercise.edit')}
      trailing={
        exercise && (
          <DeleteButton
            subject="exercise"
            name={exercise.name}
            onDelete={() => send({ type: 'exercise/delete', id: exercise.id })}
          />
        )
      }
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'exercise/save', id, ...form.values }))}
    >
      <Field
        {...form.field('name')}
        label={t('body.name')}
        placeholder={t('body.exercise.nameHint')}
        limit={BODY_LIMITS.name}
        autoFocus={id === undefined}
      />
      <OneOf
        title={t('body.exercise.muscleGroup')}
        values={MUSCLE_GROUPS}
        chosen={form.values.muscleGroup}
        nameOf={(group) => t(`body.muscles.${group}`)}
        onChoose={(muscleGroup) => form.set({ muscleGroup })}
      />
      <OneOf
        title={t('body.exercise.equipment')}
        values={EQUIPMENT}
        chosen={form.values.equipment}
        nameOf={(equipment) => t(`body.equipment.${equipment}`)}
        onChoose={(equipment) => form.set({ equipment })}
      />
      <OneOf
        title={t('body.exercise.countedIn')}
        values={[false, true]}
        chosen={form.values.timed}
        nameOf={countName}
        onChoose={(timed) => form.set({ timed })}
      />
      <Section title={t('body.exercise.notes')} aside={t('body.optional')}>
        {TIPS.map((tips) => (
          <Field
            key={tips}
            {...form.field(tips)}
            multiline
            label={t(`body.exercise.${tips}`)}
            hint={t('body.exercise.tipsHint')}
          />
        ))}
      </Section>
    </FormScreen>
  );
}
