import { useState } from 'react';

import type { Member } from '@/domain/members/member';
import type { ManualMeasurement, Reading } from '@/domain/readings/reading';
import { getChangedFields } from '@/domain/sync/changedFields';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

interface SaveReadingState {
  saveReading(measurement: ManualMeasurement): void;
  isSaving: boolean;
  isSaved: boolean;
}

/** Adds a reading for `member`, or edits `original` if there is one. */
export function useSaveReading(member: Member, original: Reading | null): SaveReadingState {
  const { readings } = useServices();
  const showToast = useToast();
  const [isSaved, setIsSaved] = useState(false);

  const { run, isPending } = useAction(async (measurement: ManualMeasurement) => {
    if (original)
      await readings.editManualReading(original.id, getChangedFields(original, measurement));
    else await readings.addManualReading(member.id, measurement);
    showToast(`Saved for ${member.name}`);
    setIsSaved(true);
  }, 'Couldn’t save the reading. Try again.');

  return { saveReading: run, isSaving: isPending, isSaved };
}
