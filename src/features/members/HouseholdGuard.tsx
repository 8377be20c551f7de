import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';

import { FailureScreen } from '@/components/ui/FailureScreen';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { listMembers } from '@/db/memberQueries';
import { findSelectedMember } from '@/domain/settings/settings';
import { HouseholdContext } from '@/hooks/useMembers';
import { useServices, useSetting } from '@/hooks/useServices';

import { FirstMemberScreen } from './FirstMemberScreen';

/** Asks for the first member, then provides the household to `children`. */
export function HouseholdGuard({ children }: PropsWithChildren): ReactElement {
  const { database } = useServices();
  const selectedMemberId = useSetting('selectedMemberId');
  const {
    data: members,
    isError,
    refetch,
  } = useQuery({ queryKey: ['members'], queryFn: () => database.read(listMembers) });
  const household = useMemo(() => {
    const selectedMember = members && findSelectedMember(members, selectedMemberId);
    return members && selectedMember && { members, selectedMember };
  }, [members, selectedMemberId]);

  if (household) return <HouseholdContext value={household}>{children}</HouseholdContext>;
  if (isError) return <FailureScreen title="Couldn’t load your household" onRetry={refetch} />;
  return members ? <FirstMemberScreen /> : <ScreenBackground />;
}
