import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';

import { useRemainingReadings } from './queries';
import { describeUndo } from './resultMessages';

interface UndoImportDialogProps {
  importedAt: number;
  onUndo(importedAt: number): void;
  onClose(): void;
}

export function UndoImportDialog({
  importedAt,
  onUndo,
  onClose,
}: UndoImportDialogProps): ReactElement | null {
  const { data, isPending } = useRemainingReadings(importedAt);
  if (isPending) return null;

  function confirmUndo(): void {
    onClose();
    onUndo(importedAt);
  }

  return (
    <ConfirmDialog
      title="Undo this import?"
      message={describeUndo(data)}
      confirmLabel={data?.readingCount === 0 ? 'Remove from list' : 'Remove readings'}
      isDestructive
      onConfirm={confirmUndo}
      onCancel={onClose}
    />
  );
}
