import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { Member } from '@/domain/members/member';
import { useMembers, useSelectedMember } from '@/hooks/useMembers';

/** Returns the function that opens the form for a new member. `onAdd` receives them on return. */
export function useNewMemberForm(onAdd: (member: Member) => void): () => void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const members = useMembers();
  const selectedMember = useSelectedMember();
  /** The household when the form opened; null before that, and after `onAdd`. */
  const knownIdsRef = useRef<string[] | null>(null);
  const reportMember = useEffectEvent(onAdd);

  // The form selects the member that it adds, which a member from another phone never is.
  useEffect(() => {
    if (!isFocused || !knownIdsRef.current || knownIdsRef.current.includes(selectedMember.id))
      return;
    knownIdsRef.current = null;
    reportMember(selectedMember);
  }, [isFocused, selectedMember]);

  return () => {
    knownIdsRef.current = members.map(({ id }) => id);
    navigation.navigate('MemberEdit', { selectsNewMember: true });
  };
}
