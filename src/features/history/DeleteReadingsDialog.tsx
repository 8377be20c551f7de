import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useExportRemovalText } from '@/hooks/useExportRemovalText';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUndoDeleteAction } from '@/hooks/useUndoDeleteAction';

import { describeResult } from './readingLabels';

interface DeleteReadingsDialogProps {
  readingIds: string[];
  onDeleted(): void;
  onClose(): void;
}

/** Confirms a delete, and then offers Undo in a toast. */
export function DeleteReadingsDialog({
  readingIds,
  onDeleted,
  onClose,
}: DeleteReadingsDialogProps): ReactElement | null {
  const { readings } = useServices();
  const showToast = useToast();
  const createUndoAction = useUndoDeleteAction();
  const exportRemovalText = useExportRemovalText({ readingIds });
  const isSingle = readingIds.length === 1;

  const deletion = useAction(async () => {
    const deletedReadings = await readings.deleteReadings(readingIds);
    const undo = deletedReadings.length > 0 ? createUndoAction(deletedReadings) : undefined;
    showToast(describeResult(deletedReadings.length, 'deleted'), 'success', undo);
    onClose();
    onDeleted();
  }, 'Couldn’t delete. Try again.');

  if (exportRemovalText === undefined) return null;
  return (
    <ConfirmDialog
      title={`Delete ${isSingle ? 'this reading' : formatCount(readingIds.length, 'reading')}?`}
      message={`${isSingle ? 'It is' : 'They are'} removed from all your phones. ${exportRemovalText}`.trim()}
      confirmLabel="Delete"
      isDestructive
      isBusy={deletion.isPending}
      onConfirm={deletion.run}
      onCancel={onClose}
    />
  );
}
