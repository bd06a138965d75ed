import { Children, Fragment, type PropsWithChildren, type ReactNode, isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tone } from '../../theme';
import { useIsSettled } from './BelowFold';
import { cardLook } from './Card';

const ROWS_ABOVE_FOLD = 7;

export function Divider({ inset }: { inset?: boolean }): ReactNode {
  return <View style={[styles.divider, inset && styles.inset]} />;
}

/** Rows on one card, with a hairline between them. */
export function Rows({ children }: PropsWithChildren): ReactNode {
  const rows = Children.toArray(children).slice(0, useIsSettled() ? undefined : ROWS_ABOVE_FOLD);
  return (
    <View style={cardLook.surface}>
      {rows.map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

/** One row's share of that card, for virtualised lists. */
export function RowSlice({
  first,
  last,
  children,
}: PropsWithChildren<{ first: boolean; last: boolean }>): ReactNode {
  return (
    <View style={[styles.slice, first ? styles.first : styles.overlapping, last && styles.last]}>
      {!first && <Divider inset />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  divider: { height: 1, backgroundColor: tone.hairline },
  inset: { marginHorizontal: space.lg },
  slice: { backgroundColor: tone.card, borderColor: tone.hairline, borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  // A list may place a row one point off, which would show as a crack in the card.
  overlapping: { marginTop: -1, paddingTop: 1 },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
});
