import type { Member, MemberFields } from '../members/member';

export type MemberFieldName = keyof MemberFields;

/** These describe one goal, so they are uploaded together. */
export const GOAL_FIELDS: MemberFieldName[] = [
  'targetWeightKg',
  'goalSetAt',
  'goalDirection',
  'goalReachedAt',
];

/** Returns the member's changed fields with their edit times, to be merged into its document. */
export function toMemberPatch(member: Member): object {
  const { createdAt, updatedAt, changedFields } = member;
  const hasGoalChange = changedFields.some((name) => GOAL_FIELDS.includes(name));
  const names = hasGoalChange ? [...changedFields, ...GOAL_FIELDS] : changedFields;
  return {
    ...pickMemberFields(member, names),
    fieldUpdatedAt: Object.fromEntries(names.map((name) => [name, getUploadTime(member, name)])),
    createdAt,
    updatedAt,
    deleted: false,
  };
}

/** A reader discards a direction that is older than the target. */
function getUploadTime(member: Member, name: MemberFieldName): number {
  const editTime = getFieldUpdatedAt(member, name);
  if (name !== 'goalDirection') return editTime;
  return Math.max(editTime, getFieldUpdatedAt(member, 'targetWeightKg'));
}

export function pickMemberFields(
  member: MemberFields,
  names: MemberFieldName[],
): Partial<MemberFields> {
  return Object.fromEntries(names.map((name) => [name, member[name]]));
}

export function getFieldUpdatedAt(
  member: Pick<Member, 'fieldUpdatedAt' | 'createdAt'>,
  name: MemberFieldName,
): number {
  return member.fieldUpdatedAt[name] ?? member.createdAt;
}
