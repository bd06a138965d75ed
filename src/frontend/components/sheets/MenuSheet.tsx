import type { ReactNode } from 'react';
import { Row, type RowProps, Rows } from '../common';
import { Sheet, type SheetProps } from './Sheet';

/** Runs one action and closes. */
export function MenuSheet({ actions, ...sheet }: SheetProps & { actions: readonly RowProps[] }): ReactNode {
  return (
    <Sheet {...sheet}>
      <Rows>
        {actions.map((action) => (
          <Row
            key={action.title}
            {...action}
            onPress={() => {
              sheet.onClose();
              action.onPress?.();
            }}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
