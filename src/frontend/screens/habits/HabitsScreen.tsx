import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate, Rows } from '../../components/common';
import { Body, PlusButton } from '../../components/layout';
import { XP_FOR } from '../../domain/xp/ledger';
import { useSelect } from '../../hooks/useSelect';
import { t } from '../../i18n';
import { HabitRow } from './components/HabitRow';

export function HabitsScreen(): ReactNode {
  const navigation = useNavigation();
  const habits = useSelect((state) => state.habits);
  const addHabit = (): void => navigation.navigate('HabitEditor');
  return (
    <>
      <Body>
        {habits.length === 0 ? (
          <BlankSlate
            icon="flame"
            title={t('habits.empty.title')}
            body={t('habits.empty.body', { xp: XP_FOR.habit })}
            action={{ label: t('habits.empty.action'), onPress: addHabit }}
          />
        ) : (
          <Rows>
            {habits.map((habit) => (
              <HabitRow key={habit.id} habit={habit} />
            ))}
          </Rows>
        )}
      </Body>
      <PlusButton label={t('habits.new')} onPress={addHabit} />
    </>
  );
}
