import { COLUMNS, type Column } from '../../../domain/tasks/task';
import { extent, space } from '../../../theme';

export const CARD_GAP = 10;
/** Each column is a page that begins with this gap, in a pager that starts one gap short of the gutter. */
export const COLUMN_GAP = space.md;
export const PAGER_INSET = space.gutter - COLUMN_GAP;

const NEXT_COLUMN_PEEK = 58;
const WIDEST_BOARD = 1200;

export interface BoardGeometry {
  width: number;
  showsAllColumns: boolean;
  /** From one column's left edge to the next's. */
  stride: number;
}

export function boardGeometry(windowWidth: number): BoardGeometry {
  const width = Math.min(windowWidth, WIDEST_BOARD);
  const showsAllColumns = width >= extent.wide;
  const pager = width - PAGER_INSET;
  return {
    width,
    showsAllColumns,
    stride: showsAllColumns ? (pager - space.gutter) / COLUMNS.length : pager - NEXT_COLUMN_PEEK,
  };
}

/** On a phone the last column has no neighbour to show, so it runs to the gutter. */
export const cardWidth = ({ width, showsAllColumns, stride }: BoardGeometry, column: Column): number =>
  column === 'done' && !showsAllColumns ? width - 2 * space.gutter : stride - COLUMN_GAP;

export const columnAt = (index: number): Column => COLUMNS[Math.max(0, Math.floor(index))] ?? 'done';
