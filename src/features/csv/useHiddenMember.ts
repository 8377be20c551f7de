import type { Member } from '@/domain/members/member';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';

/**
 * Returns a member who keeps some numbers hidden. Each group lists the members whose numbers they
 * could be, and one of them tapping "Show my numbers" claims them for the whole group.
 */
export function useHiddenMember(...ownerGroups: Member[][]): Member | undefined {
  const { areNumbersHidden } = useNumberVisibility();
  return ownerGroups
    .map((owners) => owners.filter(({ hidesNumbers }) => hidesNumbers))
    .filter((owners) => owners.every((owner) => areNumbersHidden(owner)))
    .flat()[0];
}
