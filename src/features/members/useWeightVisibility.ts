import type { Reading } from '@/domain/readings/reading';
import { listPossibleOwners } from '@/domain/recognition/candidates';
import { useIsRestorePending } from '@/hooks/useIsRestorePending';
import { useMembers } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { useToday } from '@/hooks/useToday';

import { useCandidatesWhile } from './queries';

interface WeightVisibility {
  /** Returns whether `memberId`, or another member whose weight it could be, hides their numbers. */
  isWeightHidden(weight: Pick<Reading, 'memberId' | 'weightKg'>): boolean;
}

/** Applies "Hide my numbers" to a weight whose owner is not certain yet. */
export function useWeightVisibility(): WeightVisibility {
  const today = useToday();
  const isRestorePending = useIsRestorePending();
  const { areNumbersHidden } = useNumberVisibility();
  const hiddenMembers = useMembers().filter(areNumbersHidden);
  const candidates = useCandidatesWhile(hiddenMembers.length > 0).data;

  return {
    isWeightHidden({ memberId, weightKg }) {
      if (hiddenMembers.length === 0) return false;
      if (!candidates || isRestorePending) return true;
      return (
        hiddenMembers.some(({ id }) => id === memberId) ||
        listPossibleOwners(candidates, weightKg, today).some(areNumbersHidden)
      );
    },
  };
}
