import type { Member } from '@/domain/members/member';
import { useMember } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

/** Returns the member whose readings are exported, or undefined while both switches are off. */
export function useExportMember(): Member | undefined {
  const member = useMember(useSetting('exportMemberId') ?? undefined);
  const healthStoreOn = useSetting('healthStoreOn');
  const fitnessOn = useSetting('fitnessOn');
  return healthStoreOn || fitnessOn ? member : undefined;
}
