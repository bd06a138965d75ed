import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { habitsOfToday, tickedTodayCount } from '../../../application/selectors/habits';
import { IconTile, Row, Rows, Section } from '../../../components/common';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { HabitRow } from './HabitRow';

function NoHabitsToday(): ReactNode {
  const navigation = useNavigation();
  const hasHabits = useSelect(({ habits }) => habits.length > 0);
  return hasHabits ? (
    <Row
      chevron
      leading={<IconTile name="cafe" />}
      title={t('home.restDay')}
      detail={t('home.restDayHint')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Habits' })}
    />
  ) : (
    <Row
      chevron
      leading={<IconTile name="flame" />}
      title={t('home.noHabits')}
      detail={t('home.noHabitsHint', { xp: XP_FOR.habit })}
      onPress={() => navigation.navigate('HabitEditor')}
    />
  );
}

export function TodaysHabits(): ReactNode {
  const planned = useSelect(habitsOfToday);
  const doneCount = useSelect(tickedTodayCount);
  const aside =
    planned.length > 0 ? t('common.partOf', { part: doneCount, whole: planned.length }) : undefined;
  return (
    <Section title={t('home.habits')} aside={aside}>
      <Rows>
        {planned.length > 0 ? (
          planned.map((habit) => <HabitRow key={habit.id} habit={habit} />)
        ) : (
          <NoHabitsToday />
        )}
      </Rows>
    </Section>
  );
}
