import type { Timestamp } from 'firebase-admin/firestore';

import type { Friendship } from '../documents';
import type { RefusalReason } from './refusals';

const DAY_MS = 24 * 60 * 60 * 1000;
const DECLINE_COOLDOWN_MS = 7 * DAY_MS;

export const MAX_REQUESTS_PER_DAY = 20;

/** Returns why the existing `friendship` blocks a request from `senderId`, or null if it does not. */
export function findConflict(
  friendship: Friendship,
  senderId: string,
  now: Timestamp,
): RefusalReason | null {
  const { status, requesterId, respondedAt } = friendship;
  const wasSender = requesterId === senderId;
  if (status === 'accepted') return 'alreadyFriends';
  if (status === 'pending') return wasSender ? 'requestAlreadySent' : 'requestAlreadyReceived';
  const isInCooldown = respondedAt !== null && getAgeMs(respondedAt, now) < DECLINE_COOLDOWN_MS;
  return wasSender && isInCooldown ? 'recentlyDeclined' : null;
}

export function filterLastDay(times: Timestamp[], now: Timestamp): Timestamp[] {
  return times.filter((time) => getAgeMs(time, now) < DAY_MS);
}

function getAgeMs(time: Timestamp, now: Timestamp): number {
  return now.toMillis() - time.toMillis();
}
