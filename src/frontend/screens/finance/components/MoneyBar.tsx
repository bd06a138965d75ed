import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import { ProgressBar } from '../../../components/common';
import { type Money, percentOf } from '../../../domain/money/money';

interface MoneyBarProps extends Pick<ComponentProps<typeof ProgressBar>, 'color' | 'thick'> {
  part: Money;
  whole: Money;
}

/** Draws amounts that are written out beside it. It counts in percent: a phone holds a bar's range in 32 bits. */
export function MoneyBar({ part, whole, ...look }: MoneyBarProps): ReactNode {
  return (
    <View aria-hidden>
      <ProgressBar {...look} label="" value={Math.max(percentOf(part, whole), Math.sign(part))} max={100} />
    </View>
  );
}
