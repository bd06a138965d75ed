import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Field, FieldNote, Section, cardLook } from '../../../components/common';
import { DragList } from '../../../components/drag/DragList';
import { DeleteButton } from '../../../components/form/DeleteButton';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { usualPlanFor } from '../../../domain/body/exercises';
import { BODY_LIMITS, type Exercise, type TemplateItem } from '../../../domain/body/records';
import { findById, moveWithin, putById, sumOf } from '../../../domain/common/lists';
import { useSend, useServices } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { PlanRow } from './PlanRow';

interface PlanProps {
  items: readonly TemplateItem[];
  error: string | undefined;
  onChange: (items: readonly TemplateItem[]) => void;
}

function Plan({ items, error, onChange }: PlanProps): ReactNode {
  const { newId, vibrate } = useServices();
  const [openId, setOpenId] = useState<string>();
  const setCount = sumOf(items, ({ sets }) => sets);
  const move = (from: number, to: number): void => onChange(moveWithin(items, from, to));

  function add(exercises: readonly Exercise[]): void {
    const added = exercises.map((exercise) => ({ id: newId(), ...usualPlanFor(exercise) }));
    onChange([...items, ...added]);
    setOpenId(added[0]?.id);
  }

  return (
    <Section
      title={t('body.sections.exercises')}
      aside={setCount > 0 ? t('body.set.count', { count: setCount }) : undefined}
    >
      {items.length > 0 && (
        <View style={cardLook.surface}>
          <DragList
            items={items}
            onLift={() => vibrate('lift')}
            onMove={move}
            renderRow={(item, index, grip) => (
              <PlanRow
                item={item}
                grip={grip}
                place={{ index, count: items.length }}
                isOpen={item.id === openId}
                onToggle={() => setOpenId(item.id === openId ? undefined : item.id)}
                onChange={(changes) => onChange(putById(items, { ...item, ...changes }))}
                onMove={(step) => move(index, index + step)}
                onRemove={() => onChange(items.filter((each) => each !== item))}
              />
            )}
          />
        </View>
      )}
      <ExercisePicker count={items.length} onAdd={add} />
      <FieldNote
        error={error}
        hint={t(items.length > 0 ? 'body.template.planHint' : 'body.template.pickHint')}
      />
    </Section>
  );
}

export function BuilderScreen({ route }: RouteProps<'WorkoutBuilder'>): ReactNode {
  const send = useSend();
  const id = route.params?.id;
  const template = useSelect(({ workoutTemplates }) => findById(workoutTemplates, id));
  const form = useForm({ name: template?.name ?? '', items: template?.items ?? [] });
  return (
    <FormScreen
      title={t(id === undefined ? 'body.template.new' : 'body.template.edit')}
      trailing={
        template && (
          <DeleteButton
            title={t('body.template.delete.title', { name: template.name })}
            body={t('body.template.delete.body')}
            confirm={{ label: t('body.template.delete.confirm') }}
            onDelete={() => send({ type: 'template/delete', id: template.id })}
          />
        )
      }
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'template/save', id, ...form.values }))}
    >
      <Field
        {...form.field('name')}
        label={t('body.name')}
        placeholder={t('body.template.nameHint')}
        limit={BODY_LIMITS.name}
      />
      <Plan
        items={form.values.items}
        error={form.errorOf('items')}
        onChange={(items) => form.set({ items })}
      />
    </FormScreen>
  );
}
