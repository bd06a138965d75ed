import type { PropsWithChildren, ReactNode } from 'react';
import { t } from '../../i18n';
import { Button, type ButtonProps, Text } from '../common';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  title: string;
  body: string;
  /** Looks destructive unless given another look. */
  confirm: ButtonProps;
  /** A gentler way out, such as pausing in place of deleting. */
  alternative?: ButtonProps;
  cancelLabel?: string;
  onClose: () => void;
}

export function ConfirmSheet({
  title,
  body,
  confirm,
  alternative,
  cancelLabel,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const buttons = (
    <>
      {alternative && <Button {...alternative} />}
      <Button look="danger" {...confirm} />
      <Button look="secondary" label={cancelLabel ?? t('common.cancel')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      <Text color="muted">{body}</Text>
      {children}
    </Sheet>
  );
}
