import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { Body, PlusButton } from '../../../components/layout';
import { sumOf } from '../../../domain/common/lists';
import { stillNeeded } from '../../../domain/finance/goals';
import { stillOpen } from '../../../domain/finance/lookup';
import { savedIn } from '../../../domain/finance/totals';
import { t } from '../../../i18n';
import { MoneyHero } from '../components/MoneyHero';
import { MoneyLine } from '../components/MoneyLine';
import { useBooks } from '../useBooks';
import { GoalCard } from './GoalCard';
import { SkippedNotices } from './SkippedNotices';

export function GoalsPage(): ReactNode {
  const navigation = useNavigation();
  const books = useBooks();
  const goals = stillOpen(books.financeGoals);
  const addGoal = (): void => navigation.navigate('FinanceGoalEditor');
  return (
    <>
      <Body>
        {goals.length === 0 ? (
          <BlankSlate
            icon="flag"
            title={t('finance.goals.empty.title')}
            body={t('finance.goals.empty.body')}
            action={{ label: t('finance.goals.empty.action'), onPress: addGoal }}
          />
        ) : (
          <MoneyHero caption={t('finance.goals.total')} amount={sumOf(goals, (goal) => savedIn(books, goal))}>
            <MoneyLine
              label={t('finance.goals.toGo')}
              amount={sumOf(goals, (goal) => stillNeeded(books, goal))}
            />
          </MoneyHero>
        )}
        <SkippedNotices />
        {goals.map((goal) => (
          <GoalCard key={goal.id} goal={goal} />
        ))}
      </Body>
      <PlusButton label={t('finance.goals.new')} onPress={addGoal} />
    </>
  );
}
