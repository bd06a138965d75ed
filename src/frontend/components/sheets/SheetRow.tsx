import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { Row, type RowProps } from '../common';

interface SheetRowProps extends Omit<RowProps, 'onPress'> {
  sheet: (onClose: () => void) => ReactNode;
}

/** A row that opens a sheet of its own. */
export function SheetRow({ sheet, ...row }: SheetRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Row {...row} onPress={open} />
      {isOpen && sheet(() => setIsOpen(false))}
    </>
  );
}
