import type { ReactNode } from 'react';
import { Field, Section } from '../../../components/common';
import { ChipChoice, type ChipChoiceProps } from '../../../components/form/ChipChoice';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { BODY_LIMITS, EQUIPMENT, MUSCLE_GROUPS } from '../../../domain/body/records';
import { useSend } from '../../../hooks/useRuntime';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { countName } from '../workoutWords';
import { useCustomExercise } from './useLibrary';

function ChipSection<Value>(choice: ChipChoiceProps<Value>): ReactNode {
  return (
    <Section title={choice.label}>
      <ChipChoice {...choice} />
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
            title={t('body.exercise.delete.title', { name: exercise.name })}
            body={t('body.exercise.delete.body')}
            confirm={{ label: t('body.exercise.delete.confirm') }}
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
      <ChipSection
        label={t('body.exercise.muscleGroup')}
        values={MUSCLE_GROUPS}
        value={form.values.muscleGroup}
        faceOf={(group) => ({ label: t(`body.muscles.${group}`) })}
        onChange={(muscleGroup) => form.set({ muscleGroup })}
      />
      <ChipSection
        label={t('body.exercise.equipment')}
        values={EQUIPMENT}
        value={form.values.equipment}
        faceOf={(equipment) => ({ label: t(`body.equipment.${equipment}`) })}
        onChange={(equipment) => form.set({ equipment })}
      />
      <ChipSection
        label={t('body.exercise.countedIn')}
        values={[false, true]}
        value={form.values.timed}
        faceOf={(timed) => ({ label: countName(timed) })}
        onChange={(timed) => form.set({ timed })}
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
