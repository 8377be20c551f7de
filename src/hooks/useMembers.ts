import { createContext } from 'react';

import type { Member } from '@/domain/members/member';

import { useAction } from './useAction';
import { usePlatform } from './usePlatform';
import { useRequiredContext } from './useRequiredContext';
import { useServices } from './useServices';

interface Household {
  members: Member[];
  selectedMember: Member;
}

export const HouseholdContext = createContext<Household | null>(null);

export function useMembers(): Member[] {
  return useRequiredContext(HouseholdContext, 'HouseholdContext').members;
}

/** Returns undefined once the member is deleted, which another phone can do at any time. */
export function useMember(memberId: string | undefined): Member | undefined {
  return useMembers().find(({ id }) => id === memberId);
}

export function useSelectedMember(): Member {
  return useRequiredContext(HouseholdContext, 'HouseholdContext').selectedMember;
}

/** Returns the action behind every control with which the user selects a member. */
export function useSelectMember(): (memberId: string) => void {
  const { haptics } = usePlatform();
  const { scale } = useServices();
  return useAction((memberId: string) => {
    haptics.playSelection();
    return scale.recorder.selectMember(memberId);
  }, 'Couldn’t switch member. Try again.').run;
}
