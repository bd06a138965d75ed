import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { Button, FieldNote, Loading, TickMark } from '../../../components/common';
import { Sheet } from '../../../components/sheets';
import { checkRoomFor } from '../../../domain/body/exercises';
import type { Exercise } from '../../../domain/body/records';
import { toggled } from '../../../domain/common/lists';
import { t } from '../../../i18n';
import { explain } from '../../../i18n/explain';
import { arrange } from '../../../theme';
import { ExerciseFilters } from './ExerciseFilters';
import { ExerciseRow } from './ExerciseRow';
import { NoExerciseFound } from './NoExerciseFound';
import { useExerciseSearch } from './useExerciseSearch';

interface ExercisePickerProps {
  /** How many exercises the workout has already. */
  count: number;
  /** In the order they were ticked. */
  onAdd: (exercises: readonly Exercise[]) => void;
}

function PickerSheet({ count, onAdd, onClose }: ExercisePickerProps & { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const isInFront = useIsFocused();
  const { query, setQuery, sought, found, isLoading } = useExerciseSearch();
  const list = useRef<FlatList<Exercise>>(null);
  const [chosen, setChosen] = useState<readonly Exercise[]>([]);
  const tooMany = checkRoomFor(count + chosen.length);

  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [sought, found.length]);

  // It steps aside for the exercise editor, and comes back with the same search and ticks.
  if (!isInFront) return null;
  const footer = (
    <>
      <FieldNote collapses error={explain(tooMany)} />
      <Button
        label={t('body.template.addChosen', { count: chosen.length })}
        disabled={chosen.length === 0 || tooMany !== undefined}
        onPress={() => {
          onClose();
          onAdd(chosen);
        }}
      />
    </>
  );
  const noMatch = <NoExerciseFound onCreate={() => navigation.navigate('ExerciseEditor', { sought })} />;
  return (
    <Sheet holdsList title={t('body.template.addExercises')} footer={footer} onClose={onClose}>
      <View style={arrange.stack}>
        <ExerciseFilters query={query} onChange={setQuery} />
      </View>
      <FlatList
        ref={list}
        data={found}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={isLoading ? <Loading /> : noMatch}
        renderItem={({ item }) => (
          <ExerciseRow
            exercise={item}
            among={found}
            role="checkbox"
            aria-checked={chosen.includes(item)}
            value={<TickMark shape="square" checked={chosen.includes(item)} />}
            onPress={() => setChosen(toggled(chosen, item))}
          />
        )}
      />
    </Sheet>
  );
}

/** The button that opens the library to tick exercises in. */
export function ExercisePicker(props: ExercisePickerProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        look="secondary"
        icon="add"
        label={t('body.template.addExercises')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <PickerSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
