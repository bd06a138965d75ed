import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { Field, IconButton } from '../../components/common';
import { FormScreen } from '../../components/form/FormScreen';
import { useForm } from '../../components/form/useForm';
import { ConfirmSheet } from '../../components/sheets';
import { WEEKDAYS } from '../../domain/calendar/day';
import { HABIT_LIMITS, type Habit, latestSchedule } from '../../domain/habits/habit';
import { useSend } from '../../hooks/useRuntime';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import type { RouteProps } from '../../navigation/area';
import { IconChoice } from './components/IconChoice';
import { ScheduleChoice } from './components/ScheduleChoice';

function DeleteHabit({ habit }: { habit: Habit }): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const [isAsking, setIsAsking] = useState(false);

  function deleteHabit(): void {
    navigation.dispatch(StackActions.popTo('Tabs'));
    send({ type: 'habit/delete', id: habit.id });
  }

  return (
    <>
      <IconButton
        look="outlined"
        icon="trash-outline"
        label={t('common.delete')}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title={t('habits.delete.title', { name: habit.name })}
          body={t('habits.delete.body')}
          confirm={{ label: t('habits.delete.confirm'), onPress: deleteHabit }}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function HabitEditorScreen({ route }: RouteProps<'HabitEditor'>): ReactNode {
  const send = useSend();
  const id = route.params?.id;
  const habit = useSelect(({ habits }) => habits.find((each) => each.id === id));
  const form = useForm({
    name: habit?.name ?? '',
    icon: habit?.icon ?? 'flame',
    weekdays: habit ? latestSchedule(habit).weekdays : WEEKDAYS,
    reminderTime: habit?.reminderTime ?? null,
    message: habit?.message ?? '',
  });
  return (
    <FormScreen
      title={t(habit ? 'habits.editor.title' : 'habits.new')}
      trailing={habit && <DeleteHabit habit={habit} />}
      isDirty={form.isDirty}
      onSave={() => form.accepts(send({ type: 'habit/save', id, ...form.values }))}
    >
      <Field
        {...form.field('name')}
        label={t('habits.editor.name')}
        placeholder={t('habits.editor.nameHint')}
        limit={HABIT_LIMITS.name}
        autoFocus={!habit}
      />
      <ScheduleChoice
        value={form.values.weekdays}
        onChange={(weekdays) => form.set({ weekdays })}
        error={form.errorOf('weekdays')}
      />
      <IconChoice value={form.values.icon} onChange={(icon) => form.set({ icon })} />
    </FormScreen>
  );
}
