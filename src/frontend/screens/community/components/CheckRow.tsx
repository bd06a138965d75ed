import type { ReactNode } from 'react';
import { Row, type RowProps, TickMark } from '../../../components/common';

export function CheckRow({ checked, ...row }: RowProps & { checked: boolean }): ReactNode {
  return (
    <Row
      {...row}
      role="checkbox"
      aria-checked={checked}
      leading={<TickMark shape="square" checked={checked} />}
    />
  );
}
