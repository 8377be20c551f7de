import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';
import { useUndoDeleteAction } from '@/hooks/useUndoDeleteAction';

/** Returns the function that deletes a reading and offers Undo. */
export function useDiscardReading(): (readingId: string) => Promise<void> {
  const { readings } = useServices();
  const showToast = useToast();
  const createUndoAction = useUndoDeleteAction();

  return async (readingId) => {
    const deletedReadings = await readings.deleteReadings([readingId]);
    // A second tap finds the reading deleted, and must not replace the toast that holds its Undo.
    if (deletedReadings.length === 0) return;
    showToast('Reading discarded', 'success', createUndoAction(deletedReadings));
  };
}
