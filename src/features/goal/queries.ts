import type { QueryKey, UseQueryResult } from '@tanstack/react-query';

import { findCurrentWeighIn } from '@/db/goalQueries';
import { goalBanners } from '@/db/schema/goalBanners';
import { readings } from '@/db/schema/readings';
import type { Goal } from '@/domain/goal/goal';
import type { Member } from '@/domain/members/member';
import type { WeighIn } from '@/domain/readings/reading';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { usePlatform } from '@/hooks/usePlatform';
import { useSetting } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { getLocalInstant } from '@/platform/clock';
import { isGoalBannerDue } from '@/services/goal/goalBanner';
import { loadGoal } from '@/services/goal/loadGoal';
import { type GoalOverview, loadGoalOverview } from '@/services/goal/loadGoalOverview';

/** The data is null for a member without a target weight. */
export function useGoal(member: Member): UseQueryResult<Goal | null> {
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  return useDatabaseQuery(useGoalKey('goal', member), [readings], (db) =>
    loadGoal(db, member, clock.getTime(), massUnit),
  );
}

export function useGoalOverview(member: Member): UseQueryResult<GoalOverview | null> {
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  return useDatabaseQuery(useGoalKey('goalOverview', member), [readings], (db) =>
    loadGoalOverview(db, member, getLocalInstant(clock), massUnit),
  );
}

export interface GoalFormData {
  goal: Goal | null;
  latestReading: WeighIn | null;
  /** The time of loading. */
  now: number;
}

/** Keeps its data while a sync changes the goal, so that the form stays mounted. */
export function useGoalFormData(member: Member): UseQueryResult<GoalFormData> {
  const { clock } = usePlatform();
  const massUnit = useSetting('massUnit');
  return useDatabaseQuery(
    useGoalKey('goalForm', member),
    [readings],
    async (db) => ({
      goal: await loadGoal(db, member, clock.getTime(), massUnit),
      latestReading: await findCurrentWeighIn(db, member.id, clock.getTime()),
      now: clock.getTime(),
    }),
    { keepsPreviousData: true },
  );
}

export function useIsGoalBannerDue(member: Member): UseQueryResult<boolean> {
  const queryKey = ['goalBanner', member.id, member.goalSetAt, member.goalReachedAt];
  return useDatabaseQuery(queryKey, [goalBanners], (db) => isGoalBannerDue(db, member));
}

function useGoalKey(name: string, member: Member): QueryKey {
  const { id, birthDate, targetWeightKg, goalSetAt, goalDirection } = member;
  const massUnit = useSetting('massUnit');
  const today = useToday();
  return [name, id, birthDate, targetWeightKg, goalSetAt, goalDirection, massUnit, today];
}
