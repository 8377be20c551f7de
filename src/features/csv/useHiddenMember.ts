import type { Member } from '@/domain/members/member';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

/** Returns the first of a source's possible owners whose numbers are hidden now. */
export function useHiddenMember(possibleOwners: Member[]): Member | undefined {
  const { areNumbersHidden } = useNumberVisibility();
  return possibleOwners.find((member) => areNumbersHidden(member));
}
