import type { ReactElement, ReactNode } from 'react';
import type { Day } from '../../domain/calendar/day';
import type { DayLine } from '../../domain/calendar/dayLines';
import { RowSlice } from '../common';
import { ListBody } from './ListBody';
import type { LongListProps } from './LongList';

interface DayListProps<Row> extends Omit<LongListProps<DayLine<Row>>, 'renderItem'> {
  headingFor: (day: Day, isTop: boolean) => ReactElement;
  rowFor: (row: Row) => ReactNode;
}

/** A history with a heading and a card for each day. */
export function DayList<Row>({ headingFor, rowFor, ...list }: DayListProps<Row>): ReactNode {
  return (
    <ListBody
      {...list}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item, index }) =>
        item.kind === 'day' ? (
          headingFor(item.day, index === 0)
        ) : (
          <RowSlice first={item.first} last={item.last}>
            {rowFor(item.row)}
          </RowSlice>
        )
      }
    />
  );
}
