/** What a downloaded member does to its row: a delete wins, otherwise each field's later edit. */
import type { LiveMemberDocument } from './documents';
import {
  getFieldUpdatedAt,
  GOAL_FIELDS,
  type MemberFieldName,
  pickMemberFields,
} from './memberPatch';
import { applyMergedFields, getNextUpdateTime, SYNCED_RECORD } from './syncState';
import type { Member } from '../members/member';
import { getMaxPlausibleTime } from '../readings/reading';

/** What is needed to order two changes of sharing when a clock is wrong. */
export interface SharingHistory {
  /** When the server stored the document. */
  serverTime: number;
  /** The edit time of `sharedWithFriends` in the previously downloaded document, if it is known. */
  seenSharingUpdatedAt: number | null;
}

export function toSyncedMember(id: string, document: LiveMemberDocument): Member {
  return { ...document, ...SYNCED_RECORD, id, changedFields: [] };
}

/** Takes every field from `document`, except those whose pending edit wins. */
export function mergeMember(
  member: Member,
  document: LiveMemberDocument,
  sharingHistory: SharingHistory,
): Member {
  if (member.deleted) return member;
  const laterNames = member.changedFields.filter((name) =>
    name === 'sharedWithFriends'
      ? shouldUploadSharing(member, document, sharingHistory)
      : getFieldUpdatedAt(member, name) > getFieldUpdatedAt(document, name),
  );
  const changedFields = selectOneGoal(member, document, laterNames);
  // The rules accept a changed value only with an edit time after the stored one.
  const editTimes = changedFields.map((name) => [
    name,
    getNextUpdateTime(getFieldUpdatedAt(document, name), getFieldUpdatedAt(member, name)),
  ]);
  const needsUpload = changedFields.length > 0;
  const mergedFields = {
    ...document,
    ...pickMemberFields(member, changedFields),
    fieldUpdatedAt: { ...document.fieldUpdatedAt, ...Object.fromEntries(editTimes) },
    changedFields,
    updatedAt: needsUpload ? member.updatedAt : document.updatedAt,
  };
  return applyMergedFields(member, mergedFields, needsUpload);
}

/** An implausible edit time does not tell which edit came later, so the member stays private. */
function shouldUploadSharing(
  member: Member,
  document: LiveMemberDocument,
  { serverTime, seenSharingUpdatedAt }: SharingHistory,
): boolean {
  const localTime = getFieldUpdatedAt(member, 'sharedWithFriends');
  const documentTime = getFieldUpdatedAt(document, 'sharedWithFriends');
  const isPlausible = Math.max(localTime, documentTime) <= getMaxPlausibleTime(serverTime);
  const isConcurrent = seenSharingUpdatedAt !== null && seenSharingUpdatedAt !== documentTime;
  const isOwnUpload =
    localTime === documentTime && member.sharedWithFriends === document.sharedWithFriends;
  if (isPlausible || !isConcurrent || isOwnUpload) return localTime > documentTime;
  return !member.sharedWithFriends;
}

/** Where the two sides have different goals, returns `names` with all goal fields or with none. */
function selectOneGoal(
  member: Member,
  document: LiveMemberDocument,
  names: MemberFieldName[],
): MemberFieldName[] {
  const isSameGoal =
    member.targetWeightKg === document.targetWeightKg && member.goalSetAt === document.goalSetAt;
  if (isSameGoal) return names;
  const otherNames = names.filter((name) => !GOAL_FIELDS.includes(name));
  const isLocalGoalLater = getGoalUpdatedAt(member) > getGoalUpdatedAt(document);
  return isLocalGoalLater ? [...otherNames, ...GOAL_FIELDS] : otherNames;
}

function getGoalUpdatedAt(member: Member | LiveMemberDocument): number {
  return Math.max(
    getFieldUpdatedAt(member, 'targetWeightKg'),
    getFieldUpdatedAt(member, 'goalSetAt'),
  );
}
