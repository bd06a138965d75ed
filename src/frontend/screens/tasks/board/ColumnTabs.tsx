import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Segments } from '../../../components/common';
import { type BoardFilter, columnPage } from '../../../domain/tasks/columns';
import { COLUMNS, type Column } from '../../../domain/tasks/task';
import { XP_FOR } from '../../../domain/xp/ledger';
import { useSelect } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';
import type { BoardDrag } from './boardDrag';

interface ColumnTabsProps {
  filter: BoardFilter;
  column: Column;
  drag: BoardDrag;
  onChoose: (column: Column) => void;
}

export function ColumnTabs({ filter, column, drag, onChoose }: ColumnTabsProps): ReactNode {
  const formats = useFormats();
  const counts = useSelect(({ tasks }) => COLUMNS.map((each) => columnPage(tasks, each, filter, 1).total));
  const dragged = useStore(drag.lift, (lift) => lift?.task);
  const target = useStore(drag.lift, (lift) => lift?.to.column);

  const segments = COLUMNS.map((value, index) => {
    const isDropTarget = dragged !== undefined && dragged.column !== value;
    const aside =
      isDropTarget && value === 'done'
        ? t('common.xp', { xp: formats.signed(XP_FOR.task[dragged.priority]) })
        : formats.number(counts[index] ?? 0);
    return { value, label: `${t(`tasks.column.${value}`)} ${aside}`, isDropTarget };
  });

  return (
    <View style={styles.tabs}>
      <Segments
        role="tab"
        label={t('tasks.board.columns')}
        segments={segments}
        value={target ?? column}
        onChange={onChoose}
        equalWidths
      />
    </View>
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: space.gutter, paddingBottom: space.md } });
