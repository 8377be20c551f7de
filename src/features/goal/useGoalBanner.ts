import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { goalBanners } from '@/db/schema/goalBanners';
import type { Member } from '@/domain/members/member';
import { useContentVisibility } from '@/hooks/useContentVisibility';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useServices } from '@/hooks/useServices';
import { claimGoalBanner, isGoalBannerDue } from '@/services/goal/goalBanner';

interface GoalBannerState {
  isOpen: boolean;
  closeBanner(): void;
}

/** Opens a due banner once the user can see it. It closes when the screen loses focus. */
export function useGoalBanner(member: Member): GoalBannerState {
  const { logError } = usePlatform();
  const { database } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useContentVisibility() === 'visible' && isFocused;
  const goalKey = `${member.id}/${member.goalSetAt}`;
  const [openGoalKey, setOpenGoalKey] = useState<string | null>(null);
  const { data: isDue } = useDatabaseQuery(['goalBanner', goalKey], [goalBanners], (db) =>
    isGoalBannerDue(db, member),
  );

  useEffect(() => {
    if (!isDue || !isVisible) return;
    claimGoalBanner(database, member).then((isClaimed) => {
      if (isClaimed) setOpenGoalKey(goalKey);
    }, logError);
  }, [database, goalKey, isDue, isVisible, logError, member]);

  const closeBanner = useCallback(() => setOpenGoalKey(null), []);
  useFocusEffect(useCallback(() => closeBanner, [closeBanner]));

  return { isOpen: openGoalKey === goalKey && member.goalReachedAt !== null, closeBanner };
}
