import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useExportRemovalText } from '@/hooks/useExportRemovalText';

import { useExportedReadingIds, useRemainingReadings } from './queries';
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
  const exportedIds = useExportedReadingIds(importedAt);
  const removalText = useExportRemovalText({ readingIds: exportedIds.data ?? [] });
  if (isPending || exportedIds.isPending || removalText === undefined) return null;

  function confirmUndo(): void {
    onClose();
    onUndo(importedAt);
  }

  return (
    <ConfirmDialog
      title="Undo this import?"
      message={`${describeUndo(data)} ${removalText}`.trim()}
      confirmLabel={data?.readingCount === 0 ? 'Remove from list' : 'Remove readings'}
      isDestructive
      onConfirm={confirmUndo}
      onCancel={onClose}
    />
  );
}
