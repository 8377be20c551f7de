/** The values and rules of the member form. */
import {
  HEIGHT_RANGE_CM,
  MAX_NAME_LENGTH,
  MEMBER_COLORS,
  type MemberColor,
  type MemberProfile,
  type Sex,
} from './member';
import { isWithin } from '../math/interval';
import { roundTo } from '../math/rounding';
import { formatWeightInput, parseWeightInput, type WeightInput } from '../metrics/metricInput';
import { type EpochDay, formatIsoDate } from '../time/localTime';
import { formatNumberInput, parseNumberInput } from '../units/numberInput';
import type { MassUnit } from '../units/units';

export const EARLIEST_BIRTH_DATE = '1900-01-01';

export interface MemberFormValues extends Pick<
  MemberProfile,
  'name' | 'colour' | 'sharedWithFriends'
> {
  sex: Sex | null;
  birthDate: string | null;
  height: string;
  targetWeight: WeightInput;
}

export interface MemberFormResult {
  /** Null unless every field is valid. */
  profile: MemberProfile | null;
  errors: Partial<Record<keyof MemberFormValues, string>>;
}

interface MemberFormOptions {
  massUnit: MassUnit;
  today: EpochDay;
  /** The member being edited; null for a new one. */
  original: MemberProfile | null;
}

/** A new member gets the least used colour. Only the first member is shared by default. */
export function getNewMemberValues(household: MemberProfile[]): MemberFormValues {
  const countUses = (name: MemberColor): number =>
    household.filter(({ colour }) => colour === name).length;
  return {
    name: '',
    sex: null,
    birthDate: null,
    height: '',
    colour: MEMBER_COLORS.reduce((best, name) => (countUses(name) < countUses(best) ? name : best)),
    targetWeight: { amount: '', pounds: '' },
    sharedWithFriends: household.length === 0,
  };
}

export function getMemberValues(profile: MemberProfile, massUnit: MassUnit): MemberFormValues {
  const { name, sex, birthDate, colour, sharedWithFriends } = profile;
  const height = formatNumberInput(profile.heightCm);
  const targetWeight = formatWeightInput(profile.targetWeightKg, massUnit);
  return { name, sex, birthDate, height, colour, targetWeight, sharedWithFriends };
}

/** Returns the height in cm, or null if `text` is not a valid height. */
export function parseHeightInput(text: string): number | null {
  const heightCm = parseNumberInput(text, { unit: 'cm' });
  return heightCm !== null && isWithin(heightCm, HEIGHT_RANGE_CM) ? roundTo(heightCm, 1) : null;
}

export function parseMemberForm(
  values: MemberFormValues,
  { massUnit, today, original }: MemberFormOptions,
): MemberFormResult {
  const { sex, birthDate, colour, sharedWithFriends } = values;
  const name = values.name.trim().replace(/\s+/g, ' ');
  const heightCm = parseHeightInput(values.height);
  const target = parseWeightInput(values.targetWeight, {
    massUnit,
    initialValue: original?.targetWeightKg,
  });
  const errors = {
    name: getNameError(name),
    sex: sex ? undefined : 'Choose one',
    birthDate: getBirthDateError(birthDate, today),
    height: heightCm ? undefined : `Enter ${HEIGHT_RANGE_CM.min} to ${HEIGHT_RANGE_CM.max} cm`,
    targetWeight: target.error,
  };
  if (!sex || !birthDate || !heightCm || Object.values(errors).some(Boolean))
    return { profile: null, errors };

  const targetWeightKg = target.value;
  return {
    profile: { name, sex, birthDate, heightCm, colour, targetWeightKg, sharedWithFriends },
    errors,
  };
}

export function getNameError(name: string): string | undefined {
  if (name === '') return 'Enter a name';
  return name.length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : undefined;
}

function getBirthDateError(birthDate: string | null, today: EpochDay): string | undefined {
  if (birthDate === null) return 'Choose a date';
  if (birthDate < EARLIEST_BIRTH_DATE) return 'Check the year';
  return birthDate > formatIsoDate(today) ? 'That date is in the future' : undefined;
}
