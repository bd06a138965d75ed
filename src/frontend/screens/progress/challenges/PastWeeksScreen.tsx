import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Figures, RowSlice } from '../../../components/common';
import { ListBody, Screen } from '../../../components/layout';
import { challengesWon, pastChallenges } from '../../../domain/progress/challenge';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import { PastWeekRow } from './PastWeekRow';

export function PastWeeksScreen(): ReactNode {
  const formats = useFormats();
  const past = useSelect(pastChallenges);
  const won = challengesWon(past).length;
  const figures = [
    { label: t('progress.challenge.won'), value: formats.number(won) },
    { label: t('progress.challenge.missed'), value: formats.number(past.length - won) },
    { label: t('progress.challenge.wonShare'), value: formats.percent(won / Math.max(1, past.length)) },
  ];
  return (
    <Screen title={t('progress.challenge.past')}>
      <ListBody
        tabIndex={0}
        data={past}
        keyExtractor={({ weekStart }) => weekStart}
        ListHeaderComponent={<Figures figures={figures} />}
        ListHeaderComponentStyle={styles.top}
        renderItem={({ item, index }) => (
          <RowSlice first={index === 0} last={index === past.length - 1}>
            <PastWeekRow challenge={item} />
          </RowSlice>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ top: { paddingBottom: space.md } });
