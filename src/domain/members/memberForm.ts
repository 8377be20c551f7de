/** The values and rules of the member form. */
import { formatHeightInput, type HeightInput, parseHeightInput } from './heightInput';
import {
  MAX_NAME_LENGTH,
  MEMBER_COLORS,
  type MemberColor,
  type MemberFields,
  type MemberProfile,
  type Sex,
} from './member';
import {
  formatWeightInput,
  type ParsedInput,
  parseWeightInput,
  type WeightInput,
} from '../metrics/metricInput';
import { type EpochDay, formatIsoDate } from '../time/localTime';
import type { MassUnit } from '../units/units';

export const EARLIEST_BIRTH_DATE = '1900-01-01';

/** What the form edits. */
export type MemberFormFields = MemberProfile & Pick<MemberFields, 'hidesNumbers'>;

/** What fills the form: a member, or the defaults of a new one. */
export type InitialFields = Partial<MemberFormFields> &
  Pick<MemberFormFields, 'colour' | 'sharedWithFriends'>;

export interface MemberFormValues extends Pick<
  MemberFormFields,
  'name' | 'colour' | 'sharedWithFriends' | 'hidesNumbers'
> {
  sex: Sex | null;
  birthDate: string | null;
  /** The unit in which `height` and `targetWeight` were entered. */
  massUnit: MassUnit;
  height: HeightInput;
  targetWeight: WeightInput;
}

export interface MemberFormResult {
  /** Null unless every field is valid. */
  fields: MemberFormFields | null;
  errors: Partial<Record<keyof MemberFormValues, string>>;
}

/** A new member gets the least used color. Only the first member is shared by default. */
export function getNewMemberDefaults(household: MemberProfile[]): InitialFields {
  const countUses = (name: MemberColor): number =>
    household.filter(({ colour }) => colour === name).length;
  return {
    colour: MEMBER_COLORS.reduce((best, name) => (countUses(name) < countUses(best) ? name : best)),
    sharedWithFriends: household.length === 0,
  };
}

export function getMemberValues(
  initialFields: InitialFields,
  massUnit: MassUnit,
): MemberFormValues {
  return {
    name: initialFields.name ?? '',
    sex: initialFields.sex ?? null,
    birthDate: initialFields.birthDate ?? null,
    massUnit,
    height: formatHeightInput(initialFields.heightCm ?? null, massUnit),
    colour: initialFields.colour,
    targetWeight: formatWeightInput(initialFields.targetWeightKg ?? null, massUnit),
    sharedWithFriends: initialFields.sharedWithFriends,
    hidesNumbers: initialFields.hidesNumbers ?? false,
  };
}

/** Returns the height and the target in `massUnit`. An invalid one becomes empty. */
export function convertQuantities(
  values: MemberFormValues,
  initialFields: InitialFields,
  massUnit: MassUnit,
): Pick<MemberFormValues, 'height' | 'targetWeight'> {
  const { height, target } = parseQuantities(values, initialFields);
  return {
    height: formatHeightInput(height.value, massUnit),
    targetWeight: formatWeightInput(target.value, massUnit),
  };
}

export function parseMemberForm(
  values: MemberFormValues,
  initialFields: InitialFields,
  today: EpochDay,
): MemberFormResult {
  const { sex, birthDate, colour, sharedWithFriends, hidesNumbers } = values;
  const name = normalizeName(values.name);
  const { height, target } = parseQuantities(values, initialFields);
  const errors = {
    name: getNameError(name),
    sex: sex ? undefined : 'Choose one',
    birthDate: getBirthDateError(birthDate, today),
    height: height.error,
    targetWeight: target.error,
  };
  if (!sex || !birthDate || !height.value || Object.values(errors).some(Boolean)) {
    return { fields: null, errors };
  }
  const quantities = { heightCm: height.value, targetWeightKg: target.value };
  return {
    fields: { name, sex, birthDate, colour, sharedWithFriends, hidesNumbers, ...quantities },
    errors,
  };
}

function parseQuantities(
  { height, targetWeight, massUnit }: MemberFormValues,
  initialFields: InitialFields,
): Record<'height' | 'target', ParsedInput> {
  return {
    height: parseHeightInput(height, massUnit, initialFields.heightCm),
    target: parseWeightInput(targetWeight, {
      massUnit,
      initialValue: initialFields.targetWeightKg,
    }),
  };
}

function normalizeName(name: string): string {
  return name.trim().replace(/\s+/g, ' ');
}

/** Ignores case and extra spaces. */
export function isSameName(firstName: string, secondName: string): boolean {
  return normalizeName(firstName).toLowerCase() === normalizeName(secondName).toLowerCase();
}

export function getNameError(name: string): string | undefined {
  if (name === '') return 'Enter a name';
  if (/[\n\r\u2028\u2029]/.test(name)) return 'Keep the name on one line';
  return name.length > MAX_NAME_LENGTH ? `Use ${MAX_NAME_LENGTH} characters or fewer` : undefined;
}

function getBirthDateError(birthDate: string | null, today: EpochDay): string | undefined {
  if (birthDate === null) return 'Choose a date';
  if (birthDate < EARLIEST_BIRTH_DATE) return 'Check the year';
  return birthDate > formatIsoDate(today) ? 'That date is in the future' : undefined;
}
