import { StyleSheet } from 'react-native';

/** The card's fields have no box. Their padding makes a full touch target, and the margins take it back. */
export const bareField = StyleSheet.create({
  title: { paddingTop: 10, marginTop: -10 },
  notes: { paddingTop: 9, paddingBottom: 13, marginVertical: -12 },
  row: { flex: 1, minWidth: 0, paddingTop: 12, paddingBottom: 12 },
});
