import type { ComponentProps, ReactNode } from 'react';
import { ProgressBar } from '../../../components/common';
import { type Money, percentOf } from '../../../domain/money/money';

interface MoneyBarProps extends Pick<ComponentProps<typeof ProgressBar>, 'label' | 'color' | 'thick'> {
  part: Money;
  whole: Money;
}

/** Counts in percent, since a phone holds a bar's range in 32 bits and an amount can pass that. */
export function MoneyBar({ part, whole, ...bar }: MoneyBarProps): ReactNode {
  return <ProgressBar {...bar} value={percentOf(part, whole)} max={100} />;
}
