import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { RowSlice } from '../../../components/common';
import { ChipChoice } from '../../../components/form/ChipChoice';
import { Sheet } from '../../../components/sheets';
import type { Measurement } from '../../../domain/body/records';
import { t } from '../../../i18n';
import { arrange } from '../../../theme';
import { EntryRow } from './EntryRow';

interface EntrySheetProps {
  title: string;
  entries: readonly Measurement[];
  chosen: Measurement;
  onChoose: (entry: Measurement) => void;
  onClose: () => void;
}

const yearOf = ({ date }: Measurement): string => date.slice(0, 4);

/** Picks one entry, a year at a time, and closes. */
export function EntrySheet({ title, entries, chosen, onChoose, onClose }: EntrySheetProps): ReactNode {
  const [year, setYear] = useState(yearOf(chosen));
  const years = [...new Set(entries.map(yearOf))];
  const listed = entries.filter((entry) => yearOf(entry) === year);
  return (
    <Sheet holdsList title={title} onClose={onClose}>
      {years.length > 1 && (
        <ChipChoice
          label={t('body.trend.spans.year')}
          values={years}
          value={year}
          faceOf={(label) => ({ label })}
          onChange={setYear}
        />
      )}
      <View role="radiogroup" aria-label={title} style={arrange.fill}>
        <FlatList
          key={year}
          data={listed}
          windowSize={3}
          renderItem={({ item, index }) => (
            <RowSlice first={index === 0} last={index === listed.length - 1}>
              <EntryRow
                entry={item}
                isChosen={item === chosen}
                onPress={() => {
                  onClose();
                  onChoose(item);
                }}
              />
            </RowSlice>
          )}
        />
      </View>
    </Sheet>
  );
}
