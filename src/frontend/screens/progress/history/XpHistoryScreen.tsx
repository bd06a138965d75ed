import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { BlankSlate } from '../../../components/common';
import { Body, Screen } from '../../../components/layout';
import { DayList } from '../../../components/layout/DayList';
import { countRows } from '../../../domain/common/byMonth';
import { historyLines } from '../../../domain/xp/history';
import { useLater } from '../../../hooks/useLater';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { DayHeading } from './DayHeading';
import { XpEventRow } from './XpEventRow';
import { XpSummary } from './XpSummary';

const DAYS_A_PAGE = 45;

function NoXpYet(): ReactNode {
  const navigation = useNavigation();
  return (
    <Body>
      <BlankSlate
        icon="flash"
        title={t('progress.history.empty.title')}
        body={t('progress.history.empty.body')}
        action={{
          label: t('progress.history.empty.action'),
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Habits' })),
        }}
      />
    </Body>
  );
}

export function XpHistoryScreen(): ReactNode {
  const ledger = useSelect(({ xpEvents }) => xpEvents);
  const [dayCount, setDayCount] = useState(DAYS_A_PAGE);
  // The summary fills the first screenful.
  const lines = historyLines(ledger, useLater(true, { atFirst: false }) ? dayCount : 0);
  const showEarlier = (): void =>
    setDayCount(lines.filter(({ kind }) => kind === 'day').length + DAYS_A_PAGE);
  return (
    <Screen title={t('progress.history.title')}>
      {countRows(ledger) === 0 ? (
        <NoXpYet />
      ) : (
        <DayList
          data={lines}
          headingFor={(day) => <DayHeading day={day} />}
          rowFor={(event) => <XpEventRow event={event} />}
          ListHeaderComponent={XpSummary}
          onEndReached={showEarlier}
          onEndReachedThreshold={2}
        />
      )}
    </Screen>
  );
}
