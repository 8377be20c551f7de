import type { PropsWithChildren, ReactElement } from 'react';

import { FailureScreen } from '@/components/ui/FailureScreen';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import { findSelectedMember } from '@/domain/settings/settings';
import { HouseholdContext } from '@/hooks/useMembers';
import { useSetting } from '@/hooks/useServices';

import { FirstMemberScreen } from './FirstMemberScreen';
import { NumberVisibilityProvider } from './NumberVisibilityProvider';
import { useMemberList } from './queries';

/** Asks for the first member, then provides the household to `children`. */
export function HouseholdGuard({ children }: PropsWithChildren): ReactElement {
  const selectedMemberId = useSetting('selectedMemberId');
  const { data: members, isError, refetch } = useMemberList();

  if (!members) {
    return isError ? (
      <FailureScreen title="Couldn’t load your household" onRetry={refetch} />
    ) : (
      <ScreenBackground />
    );
  }
  const selectedMember = findSelectedMember(members, selectedMemberId);
  if (!selectedMember) return <FirstMemberScreen />;
  return (
    <HouseholdContext value={{ members, selectedMember }}>
      <NumberVisibilityProvider>{children}</NumberVisibilityProvider>
    </HouseholdContext>
  );
}
