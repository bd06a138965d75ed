import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { BlankSlate } from '../../../components/common';
import { Body, PlusButton } from '../../../components/layout';
import { newestEntries } from '../../../domain/body/measurements';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { HistoryList } from '../components/HistoryList';
import { CompareLink } from './CompareLink';
import { EntryRow } from './EntryRow';
import { Trend } from './Trend';

export function MeasurementList(): ReactNode {
  const navigation = useNavigation();
  const entries = newestEntries(useSelect(({ measurements }) => measurements));
  const addEntry = (): void => navigation.navigate('EntryEditor');
  return (
    <>
      {entries.length === 0 ? (
        <Body>
          <BlankSlate
            icon="scale"
            title={t('body.entry.empty.title')}
            body={t('body.entry.empty.body')}
            action={{ label: t('body.entry.empty.action'), onPress: addEntry }}
          />
        </Body>
      ) : (
        <HistoryList
          records={entries}
          count={t('body.entry.count', { count: entries.length })}
          rowFor={(entry) => (
            <EntryRow entry={entry} onPress={() => navigation.navigate('EntryEditor', { id: entry.id })} />
          )}
        >
          <Trend />
          <CompareLink />
        </HistoryList>
      )}
      <PlusButton label={t('body.entry.add')} onPress={addEntry} />
    </>
  );
}
