import { formatCount } from '@/domain/units/quantity';
import type { DeletedReading } from '@/services/readings/undoableDelete';

import { usePlatform } from './usePlatform';
import { useServices } from './useServices';
import { type Toast, useToast } from './useToast';

/** Returns the function that creates a toast's Undo action for `deletedReadings`. */
export function useUndoDeleteAction(): (deletedReadings: DeletedReading[]) => Toast['action'] {
  const { logError } = usePlatform();
  const { readings } = useServices();
  const showToast = useToast();

  async function restoreReadings(deletedReadings: DeletedReading[]): Promise<void> {
    const readingCount = deletedReadings.length;
    const subject = readingCount === 1 ? 'Reading' : formatCount(readingCount, 'reading');
    try {
      await readings.restoreReadings(deletedReadings);
      showToast(`${subject} restored`);
    } catch (error) {
      logError(error);
      // `deletedReadings` may be the only remaining copy, so a failure must not discard it.
      const retry = { label: 'Retry', onPress: () => void restoreReadings(deletedReadings) };
      showToast('Couldn’t undo the delete.', 'danger', retry);
    }
  }

  return (deletedReadings) => ({
    label: 'Undo',
    onPress: () => void restoreReadings(deletedReadings),
  });
}
