import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldNote, type IconName, Row, Rows } from '../../../components/common';
import { type Choice, ChoiceSheet, DaySheet } from '../../../components/sheets';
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

interface SheetRowProps {
  title: string;
  icon: IconName;
  text: string;
  sheet: (onClose: () => void) => ReactNode;
}

const LONGEST_BESIDE = 14;

function SheetRow({ text, sheet, ...row }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }
  return (
    <>
      <Row
        {...row}
        {...(text.length > LONGEST_BESIDE ? { detail: text } : { value: text })}
        chevron
        onPress={open}
      />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}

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
      text={chosen?.title ?? t('finance.choose')}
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
      text={formats.nearDay(pick.value, today)}
      sheet={(onClose) => <DaySheet {...pick} today={today} onClose={onClose} />}
    />
  );
}

const styles = StyleSheet.create({ group: { gap: space.xs } });
