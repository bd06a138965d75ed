import type { FlashListRef } from '@shopify/flash-list';
import type { LayoutRectangle, ScrollView } from 'react-native';
import { COLUMNS, type Column, type Task } from '../../../domain/tasks/task';
import { space } from '../../../theme';
import { type BoardGeometry, COLUMN_GAP, PAGER_INSET, columnAt } from './geometry';

/** Measured from the top left of the column tabs. */
export interface Point {
  x: number;
  y: number;
}

export interface Slot {
  column: Column;
  /** The card it lands under, or `null` at the top. */
  afterId: string | null;
}

/** Where things are on the board right now, read from its scrolling views. */
export class BoardSurface {
  private readonly lists: Partial<Record<Column, FlashListRef<Task> | null>> = {};
  private pager: ScrollView | null = null;
  private pagerX = 0;
  private pagerFrame = { y: 0, height: 0 };

  constructor(public geometry: BoardGeometry) {}

  resize(geometry: BoardGeometry): void {
    this.geometry = geometry;
  }

  attachList(column: Column, list: FlashListRef<Task> | null): void {
    this.lists[column] = list;
  }

  attachPager(pager: ScrollView | null): void {
    this.pager = pager;
  }

  /** A pager that is new or resized turns to the open column. */
  placePager(frame: LayoutRectangle, column: Column): void {
    this.pagerFrame = frame;
    this.showColumn(column, false);
  }

  /** Notes the pager's position, and returns the column in view. */
  followPager(x: number): Column {
    this.pagerX = x;
    return this.columnBeside(0);
  }

  columnBeside(step: number): Column {
    return columnAt(Math.round(this.pagerX / this.geometry.stride) + step);
  }

  showColumn(column: Column, animated = true): void {
    const x = this.geometry.showsAllColumns ? 0 : COLUMNS.indexOf(column) * this.geometry.stride;
    this.pager?.scrollTo({ x, animated });
    if (!animated) this.pagerX = x;
  }

  listEdges(): { top: number; bottom: number } {
    return { top: this.pagerFrame.y, bottom: this.pagerFrame.y + this.pagerFrame.height };
  }

  showTopOf(column: Column): void {
    this.lists[column]?.scrollToOffset({ offset: 0, animated: false });
  }

  scrollList(column: Column, by: number): void {
    const list = this.lists[column];
    list?.scrollToOffset({ offset: Math.max(0, list.getAbsoluteLastScrollOffset() + by), animated: false });
  }

  /** The card under a point, with its top left corner and the slot it is in. */
  cardAt(point: Point): { task: Task; corner: Point; slot: Slot } | undefined {
    const column = this.columnUnder(point);
    const cards = this.cardsDownTo(column, point.y);
    const card = cards.at(-1);
    if (!card || point.y < this.pagerFrame.y || point.y > card.top + card.height) return undefined;
    const x = PAGER_INSET + COLUMN_GAP + COLUMNS.indexOf(column) * this.geometry.stride - this.pagerX;
    return {
      task: card.task,
      corner: { x, y: card.top },
      slot: { column, afterId: cards.at(-2)?.task.id ?? null },
    };
  }

  /** Where a card dropped at this point lands. On a column's tab, that is the top of the column. */
  slotAt(point: Point, draggedId: string): Slot {
    if (point.y < this.pagerFrame.y) {
      const tabWidth = (this.geometry.width - 2 * space.gutter) / COLUMNS.length;
      return { column: columnAt((point.x - space.gutter) / tabWidth), afterId: null };
    }
    const column = this.columnUnder(point);
    const above = this.cardsDownTo(column, point.y).findLast(
      ({ task, top, height }) => task.id !== draggedId && top + height / 2 < point.y,
    );
    return { column, afterId: above?.task.id ?? null };
  }

  private columnUnder({ x }: Point): Column {
    return columnAt((x - PAGER_INSET + this.pagerX) / this.geometry.stride);
  }

  private cardsDownTo(column: Column, y: number): { task: Task; top: number; height: number }[] {
    const list = this.lists[column];
    if (!list) return [];
    const listTop = this.pagerFrame.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset();
    const cards = [];
    for (const [index, task] of (list.props.data ?? []).entries()) {
      const layout = list.getLayout(index);
      if (!layout || listTop + layout.y > y) break;
      cards.push({ task, top: listTop + layout.y, height: layout.height });
    }
    return cards;
  }
}
