import type { Calibration, Formula } from '../composition/formula';
import type { Interval } from '../math/interval';
import type { SyncedRecord } from '../sync/syncState';
import { type EpochDay, formatIsoDate } from '../time/localTime';

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const MEMBER_COLORS = [
  'blue',
  'pink',
  'amber',
  'violet',
  'green',
  'red',
  'teal',
  'slate',
] as const;
export type MemberColor = (typeof MEMBER_COLORS)[number];

export const GOAL_DIRECTIONS = ['lose', 'gain', 'pending'] as const;

export const MAX_NAME_LENGTH = 30;
export const HEIGHT_RANGE_CM: Interval = { min: 90, max: 230 };
export const ADULT_AGE_YEARS = 18;

/** The fields that the user edits. */
export interface MemberProfile {
  name: string;
  sex: Sex;
  /** `YYYY-MM-DD`. */
  birthDate: string;
  heightCm: number;
  colour: MemberColor;
  targetWeightKg: number | null;
  sharedWithFriends: boolean;
}

/** The fields that sync uploads one by one. */
export interface MemberFields extends MemberProfile {
  /** When `targetWeightKg` last changed; null without a target. */
  goalSetAt: number | null;
  /** The `takenAt` of the reading that reached the target. */
  goalReachedAt: number | null;
  /** `pending` until the start weight settles it. Null without a target, and in data of release 1.0. */
  goalDirection: (typeof GOAL_DIRECTIONS)[number] | null;
  /** "Hide my numbers". */
  hidesNumbers: boolean;
  formula: Formula;
  calibration: Calibration | null;
  /** When the height was last entered or confirmed; null if it never was since release 1.0. */
  heightSetAt: number | null;
}

/** The values of a new member, and of a document that lacks these fields. */
export const MEMBER_DEFAULTS = {
  goalDirection: null,
  hidesNumbers: false,
  formula: 'standard',
  calibration: null,
  heightSetAt: null,
} as const satisfies Partial<MemberFields>;

export interface Member extends MemberFields, SyncedRecord {
  /** The fields that changed on this phone since the last upload. */
  changedFields: (keyof MemberFields)[];
  /** When each field was last edited. A field without an entry dates from `createdAt`. */
  fieldUpdatedAt: Partial<Record<keyof MemberFields, number>>;
}

export type MemberIdentity = Pick<Member, 'id' | 'name' | 'colour'>;

/** Returns the completed years of age on `day`. */
export function getAgeYears(birthDate: string, day: EpochDay): number {
  const date = formatIsoDate(day);
  const yearCount = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearCount - 1 : yearCount;
}

export function isMinor({ birthDate }: Pick<Member, 'birthDate'>, day: EpochDay): boolean {
  return getAgeYears(birthDate, day) < ADULT_AGE_YEARS;
}
