import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      title={title}
      onClose={onCancel}
      actions={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'filled'}
            isBusy={isBusy}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="plain" onPress={onCancel} />
        </>
      }
    >
      <Text color="foregroundSecondary">{message}</Text>
      {children}
    </Dialog>
  );
}
