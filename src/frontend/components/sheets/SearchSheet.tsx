import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { matcherFor, searchable } from '../../domain/text/typedText';
import { t } from '../../i18n';
import { arrange } from '../../theme';
import { BlankSlate, RowSlice, SearchField } from '../common';
import { type Choice, ChoiceRow } from './ChoiceSheet';
import { Sheet } from './Sheet';

export interface SearchSheetProps<Value> {
  title: string;
  searchLabel: string;
  noMatchText: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
  onClose: () => void;
}

/** Picks one value from a long list and closes. */
export function SearchSheet<Value>(props: SearchSheetProps<Value>): ReactNode {
  const { title, searchLabel, noMatchText, choices, value, onChoose, onClose } = props;
  const [query, setQuery] = useState('');
  const matches = matcherFor(query);
  const found = choices.filter((choice) => matches(searchable(`${choice.title} ${choice.detail ?? ''}`)));
  return (
    <Sheet title={title} onClose={onClose} holdsList>
      <SearchField label={searchLabel} value={query} onChange={setQuery} />
      <View role="radiogroup" aria-label={title} style={arrange.fill}>
        <FlatList
          data={found}
          keyExtractor={(choice) => String(choice.value)}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={14}
          ListEmptyComponent={
            <BlankSlate icon="search" title={t('common.nothingFound')} body={noMatchText} />
          }
          renderItem={({ item: { value: each, ...row }, index }) => (
            <RowSlice first={index === 0} last={index === found.length - 1}>
              <ChoiceRow
                {...row}
                selected={each === value}
                onPress={() => {
                  onClose();
                  onChoose(each);
                }}
              />
            </RowSlice>
          )}
        />
      </View>
    </Sheet>
  );
}
