import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, SearchField } from '../../../components/common';
import { ChipChoice } from '../../../components/form/ChipChoice';
import type { BoardFilter } from '../../../domain/tasks/columns';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';
import { useRoomForText } from '../../../theme/useRoom';

const CHOICES = [null, 'high', 'medium', 'low'] as const;
const ROOM_FOR_FLAGS = 385;

export function BoardFilters({
  filter,
  onChange,
}: {
  filter: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}): ReactNode {
  const [isSearching, setIsSearching] = useState(filter.query !== '');
  const icon = useRoomForText() < ROOM_FOR_FLAGS ? undefined : 'flag';

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    if (filter.query !== '') onChange({ ...filter, query: '' });
  }

  return (
    <View style={styles.filters}>
      <View style={styles.line}>
        <View style={arrange.fill}>
          <ChipChoice
            label={t('tasks.board.filter')}
            values={CHOICES}
            value={filter.priority}
            faceOf={(priority) =>
              priority
                ? { label: t(`tasks.priority.${priority}`), icon, iconColor: priority }
                : { label: t('tasks.priority.all') }
            }
            onChange={(priority) => onChange({ ...filter, priority })}
          />
        </View>
        <IconButton
          icon={isSearching ? 'close' : 'search-outline'}
          color="muted"
          label={t(isSearching ? 'tasks.board.closeSearch' : 'tasks.board.search')}
          onPress={toggleSearch}
          style={styles.search}
        />
      </View>
      {isSearching && (
        <SearchField
          autoFocus
          label={t('tasks.board.search')}
          value={filter.query}
          onChange={(query) => onChange({ ...filter, query })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  search: { marginRight: -space.md },
});
