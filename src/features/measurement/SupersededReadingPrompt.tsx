import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useDiscardReading } from '@/features/members';
import { useAction } from '@/hooks/useAction';
import { useMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';

import { useStoredReading } from './queries';
import { useRecorder } from './useRecorder';

/** Offers to remove the reading that was saved while the wrong member was selected. */
export function SupersededReadingPrompt(): ReactElement | null {
  const { scale } = useServices();
  const reading = useStoredReading(useRecorder((state) => state.supersededReading));
  const owner = useMember(reading?.memberId);
  const discardReading = useAction(useDiscardReading(), 'Couldn’t remove the reading. Try again.');

  if (!reading || !owner) return null;
  return (
    <ConfirmDialog
      title="Was that you too?"
      message={`A reading was saved for ${owner.name} a moment ago. If you stepped on twice, it doesn’t belong there.`}
      confirmLabel="Remove earlier reading"
      cancelLabel="Keep both"
      isBusy={discardReading.isPending}
      onConfirm={() => discardReading.run(reading.id)}
      onCancel={scale.recorder.clearSupersededReading}
    />
  );
}
