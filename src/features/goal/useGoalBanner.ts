import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { Member } from '@/domain/members/member';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useNumberVisibility } from '@/hooks/useNumberVisibility';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { claimGoalBanner } from '@/services/goal/goalBanner';

import { useIsGoalBannerDue } from './queries';

interface GoalBannerState {
  isOpen: boolean;
  closeBanner(): void;
}

/** Opens a due banner once the user can see it. It closes when the screen loses focus. */
export function useGoalBanner(member: Member): GoalBannerState {
  const navigation = useNavigation();
  const { logError } = usePlatform();
  const { database } = useServices();
  const { areNumbersHidden } = useNumberVisibility();
  const isVisible = useIsInForeground() && !areNumbersHidden(member);
  const { data: isDue } = useIsGoalBannerDue(member);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);

  useEffect(() => {
    if (!isDue || !isVisible) return;
    claimGoalBanner(database, member).then((isClaimed) => {
      if (isClaimed) setOpenMemberId(member.id);
    }, logError);
  }, [database, isDue, isVisible, logError, member]);

  useEffect(() => navigation.addListener('blur', () => setOpenMemberId(null)), [navigation]);

  return {
    isOpen: isVisible && openMemberId === member.id && member.goalReachedAt !== null,
    closeBanner: () => setOpenMemberId(null),
  };
}
