import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { HABIT_GROUPS, type HabitGroup, habitsIn } from '../../application/selectors/habits';
import { BelowFold, BlankSlate, Rows, Section } from '../../components/common';
import { Body, PlusButton } from '../../components/layout';
import { XP_FOR } from '../../domain/xp/ledger';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { DaySummary } from './components/DaySummary';
import { HabitRow, PausedHabitRow } from './components/HabitRow';

function GroupOfHabits({ group }: { group: HabitGroup }): ReactNode {
  const habits = useSelect((state) => habitsIn(state, group));
  if (habits.length === 0) return null;
  return (
    <Section title={t(`habits.groups.${group}`)} aside={t('habits.count', { count: habits.length })}>
      <Rows>
        {habits.map((habit) =>
          group === 'paused' ? (
            <PausedHabitRow key={habit.id} habit={habit} />
          ) : (
            <HabitRow key={habit.id} habit={habit} showsLastDays />
          ),
        )}
      </Rows>
    </Section>
  );
}

export function HabitsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasHabits = useSelect(({ habits }) => habits.length > 0);
  const addHabit = (): void => navigation.navigate('HabitEditor');
  const [firstGroup, ...otherGroups] = HABIT_GROUPS.map((group) => (
    <GroupOfHabits key={group} group={group} />
  ));
  return (
    <>
      <Body>
        {hasHabits ? (
          <DaySummary />
        ) : (
          <BlankSlate
            icon="flame"
            title={t('habits.empty.title')}
            body={t('habits.empty.body', { xp: XP_FOR.habit })}
            action={{ label: t('habits.empty.action'), onPress: addHabit }}
          />
        )}
        {firstGroup}
        <BelowFold>{otherGroups}</BelowFold>
      </Body>
      <PlusButton label={t('habits.new')} onPress={addHabit} />
    </>
  );
}
