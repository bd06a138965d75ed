import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { habitById, historyOf } from '../../../application/selectors/habits';
import { Banner, BelowFold, Figures } from '../../../components/common';
import { Body, HeaderButton, Screen } from '../../../components/layout';
import { GoneScreen } from '../../../components/layout/GoneScreen';
import { type Month, monthOf } from '../../../domain/calendar/month';
import { isPaused } from '../../../domain/habits/habit';
import type { HabitHistory } from '../../../domain/habits/history';
import { standingOn } from '../../../domain/habits/standing';
import { useSend } from '../../../hooks/useRuntime';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import type { RouteProps } from '../../../navigation/area';
import { HabitCalendar } from './HabitCalendar';
import { HabitCharts } from './HabitCharts';
import { HabitFacts } from './HabitFacts';
import { TickTodayButton } from './TickTodayButton';

function HabitReport({ history }: { history: HabitHistory }): ReactNode {
  const send = useSend();
  const formats = useFormats();
  const { habit, logs, today } = history;
  const [chosenMonth, setChosenMonth] = useState<Month>();
  const month = chosenMonth ?? monthOf(today);
  const { streak, best, strength } = standingOn(habit, logs, today);
  return (
    <Body>
      {isPaused(habit) && (
        <Banner
          icon="pause-circle"
          text={t('habits.pause.notice')}
          action={{
            label: t('habits.pause.resume'),
            onPress: () => send({ type: 'habit/resume', id: habit.id }),
          }}
        />
      )}
      <Figures
        figures={[
          { label: t('habits.detail.streak'), value: formats.number(streak) },
          { label: t('habits.detail.best'), value: formats.number(best) },
          { label: t('habits.detail.strength'), value: formats.percent(strength) },
        ]}
      />
      <HabitCalendar history={history} month={month} onChange={setChosenMonth} />
      <HabitCharts history={history} month={month} />
      <BelowFold>
        <HabitFacts history={history} />
      </BelowFold>
    </Body>
  );
}

export function HabitDetailScreen({ route }: RouteProps<'HabitDetail'>): ReactNode {
  const navigation = useNavigation();
  const { id } = route.params;
  const history = useSelect((state) => {
    const habit = habitById(state, id);
    return habit && historyOf(state, habit);
  });

  if (!history) {
    return (
      <GoneScreen
        heading={t('habits.title')}
        icon="flame"
        title={t('habits.gone.title')}
        body={t('habits.gone.body')}
        action={{
          label: t('habits.gone.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Habits' }, { pop: true }),
        }}
      />
    );
  }

  const editButton = (
    <HeaderButton
      label={t('common.edit')}
      onPress={() => navigation.navigate('HabitEditor', { id }, { pop: true })}
    />
  );
  return (
    <Screen
      title={history.habit.name}
      trailing={editButton}
      actions={!isPaused(history.habit) && <TickTodayButton history={history} />}
    >
      <HabitReport history={history} />
    </Screen>
  );
}
