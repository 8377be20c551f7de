import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { formatCount } from '@/domain/units/quantity';
import { useAction } from '@/hooks/useAction';
import { useExportRemovalText } from '@/hooks/useExportRemovalText';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import type { DeletedReading } from '@/services/readings/undoableDelete';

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
  const exportRemovalText = useExportRemovalText({ readingIds });
  const isSingle = readingIds.length === 1;

  const restoration = useAction(async (deletedReadings: DeletedReading[]) => {
    const restoredReadings = await readings.restoreReadings(deletedReadings);
    showToast(describeResult(restoredReadings.length, 'restored'));
  }, 'Couldn’t undo the delete.');

  const deletion = useAction(async () => {
    const deletedReadings = await readings.deleteReadings(readingIds);
    const undo = { label: 'Undo', onPress: () => restoration.run(deletedReadings) };
    const message = describeResult(deletedReadings.length, 'deleted');
    showToast(message, 'success', deletedReadings.length > 0 ? undo : undefined);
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
