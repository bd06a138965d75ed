import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName, Row, Rows } from '../common';
import { Sheet, type SheetProps } from './Sheet';

export interface Choice<Value> {
  value: Value;
  title: string;
  detail?: string;
  icon?: IconName;
}

interface ChoiceRowProps extends Omit<Choice<unknown>, 'value'> {
  selected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ selected, ...row }: ChoiceRowProps): ReactNode {
  const mark = (
    <Icon
      name={selected ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={selected ? 'accent' : 'outline'}
    />
  );
  return <Row {...row} role="radio" aria-checked={selected} value={mark} />;
}

interface ChoicesProps<Value> {
  title: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChoose: (value: Value) => void;
}

export function Choices<Value>({ title, choices, value, onChoose }: ChoicesProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={title}>
      <Rows>
        {choices.map(({ value: each, ...row }) => (
          <ChoiceRow key={String(each)} {...row} selected={each === value} onPress={() => onChoose(each)} />
        ))}
      </Rows>
    </View>
  );
}

/** Picks one value and closes. */
export function ChoiceSheet<Value>({
  choices,
  value,
  onChoose,
  children,
  ...sheet
}: ChoicesProps<Value> & SheetProps): ReactNode {
  function choose(chosen: Value): void {
    sheet.onClose();
    onChoose(chosen);
  }
  return (
    <Sheet {...sheet}>
      {children}
      <Choices title={sheet.title} choices={choices} value={value} onChoose={choose} />
    </Sheet>
  );
}
