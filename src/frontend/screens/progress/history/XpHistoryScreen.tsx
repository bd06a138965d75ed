import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { BlankSlate, RowSlice } from '../../../components/common';
import { Body, ListBody, Screen } from '../../../components/layout';
import { type HistoryLine, historyLines } from '../../../domain/xp/history';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { DayHeading } from './DayHeading';
import { XpEventRow } from './XpEventRow';
import { XpSummary } from './XpSummary';

const DAYS_A_PAGE = 45;

const drawLine = ({ item }: { item: HistoryLine }): ReactElement =>
  item.kind === 'day' ? (
    <DayHeading day={item.day} />
  ) : (
    <RowSlice first={item.first} last={item.last}>
      <XpEventRow event={item.event} />
    </RowSlice>
  );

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
  const lines = historyLines(ledger, dayCount);
  const showEarlier = (): void =>
    setDayCount(lines.filter(({ kind }) => kind === 'day').length + DAYS_A_PAGE);
  return (
    <Screen title={t('progress.history.title')}>
      {lines.length === 0 ? (
        <NoXpYet />
      ) : (
        <ListBody
          data={lines}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          renderItem={drawLine}
          ListHeaderComponent={XpSummary}
          onEndReached={showEarlier}
          onEndReachedThreshold={2}
        />
      )}
    </Screen>
  );
}
