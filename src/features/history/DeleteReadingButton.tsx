import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { IconButton } from '@/components/IconButton';
import { useToast } from '@/components/Toast';
import { formatMetric } from '@/domain/quantity';
import type { Reading } from '@/domain/reading';
import { useAction } from '@/hooks/useAction';
import { useServices, useSetting } from '@/hooks/useServices';

interface DeleteReadingButtonProps {
  reading: Reading;
  onDeleted(): void;
}

export function DeleteReadingButton({
  reading,
  onDeleted,
}: DeleteReadingButtonProps): ReactElement {
  const { readings } = useServices();
  const weight = formatMetric('weightKg', reading.weightKg, useSetting('massUnit'));
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteReading = useAction(async () => {
    await readings.deleteReading(reading.id);
    setIsConfirming(false);
    showToast('Reading deleted');
    onDeleted();
  }, 'Couldn’t delete the reading. Try again.');

  return (
    <>
      <IconButton
        icon="trash-outline"
        label="Delete reading"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this reading?"
          message={`The reading of ${weight} is removed from all your phones, and from any health app that Barefoot sent it to.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deleteReading.isPending}
          onConfirm={deleteReading.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
