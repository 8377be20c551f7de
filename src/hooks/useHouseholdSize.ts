import type { UseQueryResult } from '@tanstack/react-query';

import { members } from '@/db/schema/members';
import { readings } from '@/db/schema/readings';
import { getHouseholdSize, type HouseholdSize } from '@/db/sync/householdQueries';

import { useDatabaseQuery } from './useDatabaseQuery';

/** Counts the members and readings on this phone. Unlike `useMembers`, it works without a member. */
export function useHouseholdSize(): UseQueryResult<HouseholdSize> {
  return useDatabaseQuery(['householdSize'], [members, readings], getHouseholdSize);
}
