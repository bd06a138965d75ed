import type { ComponentProps, ReactNode } from 'react';
import { Chip, Chips } from '../common';

export interface ChipChoiceProps<Value> {
  label: string;
  values: readonly Value[];
  value: Value;
  faceOf: (value: Value) => Pick<ComponentProps<typeof Chip>, 'label' | 'icon' | 'iconColor'>;
  onChange: (value: Value) => void;
  scrolls?: boolean;
}

/** Chips of which exactly one is chosen. */
export function ChipChoice<Value>({
  label,
  values,
  value,
  faceOf,
  onChange,
  scrolls,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <Chips radioLabel={label} scrolls={scrolls}>
      {values.map((each) => (
        <Chip
          key={String(each)}
          {...faceOf(each)}
          role="radio"
          selected={each === value}
          onPress={() => onChange(each)}
        />
      ))}
    </Chips>
  );
}
