import type { ReactNode } from 'react';
import { Field, type FieldProps } from '../../../components/common';
import { useMoney } from '../useBooks';

export function MoneyField(props: FieldProps): ReactNode {
  const money = useMoney();
  return (
    <Field
      inputMode="decimal"
      autoCorrect={false}
      placeholder={money.typed(0)}
      suffix={money.currency}
      {...props}
    />
  );
}
