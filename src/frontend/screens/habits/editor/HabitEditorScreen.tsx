import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { habitById } from '../../../application/selectors/habits';
import { Field, Rows, Section } from '../../../components/common';
import { FormScreen } from '../../../components/form/FormScreen';
import { useForm } from '../../../components/form/useForm';
import { WEEKDAYS } from '../../../domain/calendar/day';
import { HABIT_LIMITS, latestSchedule } from '../../../domain/habits/habit';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import type { RouteProps } from '../../../navigation/area';
import { SilenceWarning } from '../../reminders/SilenceWarning';
import { PauseRow } from '../components/PauseRow';
import { DeleteHabit } from './DeleteHabit';
import { IconChoice } from './IconChoice';
import { ReminderTime } from './ReminderTime';
import { ScheduleChoice } from './ScheduleChoice';

export function HabitEditorScreen({ route }: RouteProps<'HabitEditor'>): ReactNode {
  const navigation = useNavigation();
  const send = useSend();
  const id = route.params?.id;
  const habit = useSelect((state) => habitById(state, id));
  const form = useForm({
    name: habit?.name ?? '',
    icon: habit?.icon ?? 'flame',
    weekdays: habit ? latestSchedule(habit).weekdays : WEEKDAYS,
    reminderTime: habit?.reminderTime ?? null,
    message: habit?.message ?? '',
  });

  function saveHabit(): boolean {
    const outcome = send({ type: 'habit/save', id, ...form.values });
    if (!outcome.refused) navigation.dispatch(StackActions.popTo('Tabs'));
    return form.accepts(outcome);
  }

  return (
    <FormScreen
      title={t(id ? 'habits.editor.title' : 'habits.new')}
      trailing={habit && <DeleteHabit habit={habit} hasEdits={form.isDirty} />}
      isDirty={form.isDirty}
      onSave={saveHabit}
    >
      <Field
        {...form.field('name')}
        label={t('habits.editor.name')}
        placeholder={t('habits.editor.nameHint')}
        limit={HABIT_LIMITS.name}
        autoFocus={!id}
      />
      <IconChoice value={form.values.icon} onChange={(icon) => form.set({ icon })} />
      <ScheduleChoice
        value={form.values.weekdays}
        onChange={(weekdays) => form.set({ weekdays })}
        error={form.errorOf('weekdays')}
      />
      <Section title={t('habits.editor.reminder')}>
        <ReminderTime
          value={form.values.reminderTime}
          onChange={(reminderTime) => form.set({ reminderTime })}
        />
        <SilenceWarning kind="habits" />
        <Field
          {...form.field('message')}
          multiline
          label={t('habits.editor.message')}
          placeholder={t('habits.editor.messageExample')}
          hint={t('habits.editor.messageHint')}
          limit={HABIT_LIMITS.message}
        />
      </Section>
      {habit && (
        <Rows>
          <PauseRow habit={habit} />
        </Rows>
      )}
    </FormScreen>
  );
}
