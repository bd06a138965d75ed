import { type ReactNode, useState } from 'react';
import { Row, type RowProps } from '../common';

interface SheetRowProps extends Omit<RowProps, 'onPress'> {
  sheet: (onClose: () => void) => ReactNode;
}

/** A row that opens a sheet of its own. */
export function SheetRow({ sheet, ...row }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row {...row} onPress={() => setIsOpen(true)} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
