import { useState } from 'react';

import type { Member } from '@/domain/members/member';
import type { ManualMeasurement, Reading } from '@/domain/readings/reading';
import { getChangedFields } from '@/domain/sync/changedFields';
import { useAction } from '@/hooks/useAction';
import { useSelectedMember, useSelectMember } from '@/hooks/useMembers';
import { useServices } from '@/hooks/useServices';
import { useToast } from '@/hooks/useToast';

interface SaveReadingState {
  saveReading(measurement: ManualMeasurement, note: string): void;
  isSaving: boolean;
  isSaved: boolean;
}

/** Adds a reading for `member` and selects them, or edits `original` if there is one. */
export function useSaveReading(member: Member, original: Reading | null): SaveReadingState {
  const { readings } = useServices();
  const showToast = useToast();
  const selectedMember = useSelectedMember();
  const selectMember = useSelectMember();
  const [isSaved, setIsSaved] = useState(false);

  const { run, isPending } = useAction(async (measurement: ManualMeasurement, note: string) => {
    if (original) {
      const changedNote = note === (original.note ?? '') ? undefined : note;
      const change = getChangedFields(original, measurement);
      await readings.editManualReading(original.id, change, changedNote);
    } else {
      await readings.addManualReading(member.id, measurement, note);
      if (member.id !== selectedMember.id) selectMember(member.id);
    }
    showToast(`Saved for ${member.name}`);
    setIsSaved(true);
  }, 'Couldn’t save the reading. Try again.');

  return { saveReading: run, isSaving: isPending, isSaved };
}
