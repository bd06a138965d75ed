import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips, IconButton, SearchField } from '../../../components/common';
import type { BoardFilter } from '../../../domain/tasks/columns';
import { t } from '../../../i18n';
import { arrange, space } from '../../../theme';

const CHOICES = [null, 'high', 'medium', 'low'] as const;

export function BoardFilters({
  filter,
  onChange,
}: {
  filter: BoardFilter;
  onChange: (filter: BoardFilter) => void;
}): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  function toggleSearch(): void {
    setIsSearching(!isSearching);
    if (filter.query !== '') onChange({ ...filter, query: '' });
  }

  return (
    <View style={styles.filters}>
      <View style={arrange.tightRow}>
        <View style={arrange.fill}>
          <Chips scrolls radioLabel={t('tasks.board.filter')}>
            {CHOICES.map((priority) => (
              <Chip
                key={priority}
                role="radio"
                label={t(`tasks.priority.${priority ?? 'all'}`)}
                icon={priority ? 'flag' : undefined}
                iconColor={priority ?? undefined}
                selected={priority === filter.priority}
                onPress={() => onChange({ ...filter, priority })}
              />
            ))}
          </Chips>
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
  search: { marginRight: -space.md },
});
