import type { HistoryReading } from '@/domain/readings/history';
import { useMembers } from '@/hooks/useMembers';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

/** Returns whether `reading` is unconfirmed and so may belong to someone who hides their numbers. */
export function useMayBelongToHiddenMember(reading: HistoryReading): boolean {
  const members = useMembers();
  const { areNumbersHidden } = useNumberVisibility();
  return reading.needsConfirmation && members.some(areNumbersHidden);
}
