import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BelowFold, BlankSlate, Figures, HeroCard, Text } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { weekOf } from '../../../domain/calendar/day';
import { monthsOf } from '../../../domain/common/byMonth';
import { focusEver, focusInWeek, focusOnDay } from '../../../domain/focus/statistics';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { sessionsEarned } from '../sessionWords';
import { MinutesByDay, SessionsByWeek } from './FocusCharts';
import { LatestSessions } from './LatestSessions';

const SECONDS_IN_HOUR = 3600;

/** From 100 hours on, the minutes no longer fit or matter. */
const roughly = (seconds: number): number =>
  seconds < 100 * SECONDS_IN_HOUR ? seconds : seconds - (seconds % SECONDS_IN_HOUR);

function FocusTotals(): ReactNode {
  const formats = useFormats();
  const { all, today } = useSelect((state) => ({ all: state.focusSessions, today: state.today }));
  const { seconds, completedCount } = focusOnDay(all, today);
  return (
    <>
      <HeroCard>
        <Text kind="caption" color="onHero">
          {t('focus.stats.today')}
        </Text>
        <Text kind="figure">{formats.timeSpent(seconds)}</Text>
        <Text kind="caption" color="onHero">
          {sessionsEarned(completedCount, formats)}
        </Text>
      </HeroCard>
      <Figures
        figures={[
          {
            label: t('focus.stats.thisWeek'),
            value: formats.timeSpent(focusInWeek(all, weekOf(today)).seconds),
          },
          { label: t('focus.stats.ever'), value: formats.timeSpent(roughly(focusEver(all).seconds)) },
        ]}
      />
    </>
  );
}

export function FocusStatsScreen(): ReactNode {
  const navigation = useNavigation();
  const hasSessions = useSelect(({ focusSessions }) => monthsOf(focusSessions).length > 0);
  return (
    <Screen title={t('focus.stats.title')}>
      <Body>
        {hasSessions ? (
          <>
            <FocusTotals />
            <MinutesByDay />
            <SessionsByWeek />
            <BelowFold>
              <LatestSessions />
            </BelowFold>
          </>
        ) : (
          <BlankSlate
            icon="timer"
            title={t('focus.stats.empty.title')}
            body={t('focus.stats.empty.body')}
            action={{ label: t('focus.stats.empty.action'), onPress: navigation.goBack }}
          />
        )}
      </Body>
    </Screen>
  );
}
