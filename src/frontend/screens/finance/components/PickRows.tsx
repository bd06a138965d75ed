import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote, type IconName, type RowProps, Rows } from '../../../components/common';
import { type Choice, ChoiceSheet, DaySheet, SheetRow } from '../../../components/sheets';
import type { Day } from '../../../domain/calendar/day';
import { useToday } from '../../../hooks/useSelect';
import { t } from '../../../i18n';
import { useFormats } from '../../../i18n/useFormats';
import { space } from '../../../theme';

/** A form's picked values on one card, with the line for their error. */
export function PickRows({
  children,
  ...note
}: PropsWithChildren<{ error?: string; hint?: string }>): ReactNode {
  return (
    <View style={styles.group}>
      <Rows>{children}</Rows>
      <FieldNote {...note} />
    </View>
  );
}

const LONGEST_BESIDE = 14;

const besideOrBelow = (text: string): Pick<RowProps, 'value' | 'detail'> =>
  text.length > LONGEST_BESIDE ? { detail: text } : { value: text };

export interface PickProps<Value> {
  title: string;
  value: Value;
  onChoose: (value: Value) => void;
}

export function PickRow<Value>({
  icon,
  ...pick
}: PickProps<Value> & { icon: IconName; choices: readonly Choice<Value>[] }): ReactNode {
  const chosen = pick.choices.find(({ value }) => value === pick.value);
  return (
    <SheetRow
      title={pick.title}
      icon={icon}
      {...besideOrBelow(chosen?.title ?? t('finance.choose'))}
      chevron
      sheet={(onClose) => <ChoiceSheet {...pick} onClose={onClose} />}
    />
  );
}

export function DayRow(pick: PickProps<Day> & { earliest?: Day }): ReactNode {
  const today = useToday();
  const formats = useFormats();
  return (
    <SheetRow
      title={pick.title}
      icon="calendar-outline"
      {...besideOrBelow(formats.nearDay(pick.value, today))}
      chevron
      sheet={(onClose) => <DaySheet {...pick} today={today} onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
