import { millisecondsInDay } from 'date-fns/constants';

import { isMinor, type Member } from '../members/member';
import type { EpochDay } from '../time/localTime';

const MAX_HEIGHT_AGE_DAYS = 183;

/** Returns the UTC day on which the height was set. A member from release 1.0 has only edit times. */
export function getHeightSetDay({ heightSetAt, fieldUpdatedAt, createdAt }: Member): EpochDay {
  const setAt = heightSetAt ?? fieldUpdatedAt.heightCm ?? createdAt;
  return Math.floor(setAt / millisecondsInDay);
}

/** Returns whether the member is a child whose height is more than six months old. */
export function isHeightOutdated(member: Member, today: EpochDay): boolean {
  return isMinor(member, today) && today - getHeightSetDay(member) > MAX_HEIGHT_AGE_DAYS;
}
