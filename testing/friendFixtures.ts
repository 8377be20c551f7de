import type { FriendProfile, Friendship, SharedMember } from '@/domain/friends/friendship';
import { EMPTY_COMPOSITION } from '@/domain/metrics/metrics';
import { getLocalDay } from '@/domain/time/localTime';

import { TEST_TIME } from './FakeClock';

export const OWN_PROFILE: FriendProfile = { friendCode: 'K7QM4XHD', displayName: 'Sam' };

export const JONAS: Friendship = { friendId: 'jonas', displayName: 'Jonas', status: 'accepted' };

/** Returns a member with one reading of `weightKg`, taken now, or with none if it is null. */
export function createSharedMember(name: string, weightKg: number | null): SharedMember {
  const member = { id: name, name, colour: 'green' } as const;
  if (weightKg === null) return { ...member, latestReading: null, dailyWeights: [] };
  const instant = { takenAt: TEST_TIME, utcOffsetMinutes: -300 };
  return {
    ...member,
    latestReading: { ...instant, ...EMPTY_COMPOSITION, weightKg, bmi: 25.5, fatPct: 20.4 },
    dailyWeights: [{ day: getLocalDay(instant), weightKg }],
  };
}
