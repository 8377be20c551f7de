import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';

interface EraseCopyDialogProps {
  /** The first sentence of the message. */
  reason: string;
  onClose(): void;
}

/** Confirms the erasure of this phone's copy of a deleted account. */
export function EraseCopyDialog({ reason, onClose }: EraseCopyDialogProps): ReactElement {
  const eraseCopy = useAction(useServices().deletion.confirmErasure, 'Couldn’t erase. Try again.');
  return (
    <ConfirmDialog
      title="Erase this copy?"
      message={`${reason} Erasing removes every member and reading from this phone. It can’t be undone.`}
      confirmLabel="Erase everything"
      isDestructive
      isBusy={eraseCopy.isPending}
      onConfirm={eraseCopy.run}
      onCancel={onClose}
    />
  );
}
