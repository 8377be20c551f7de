/** Decides what a downloaded document does to its row: a delete wins, otherwise the later edit. */
import isDeepEqual from 'fast-deep-equal';

import {
  getFieldUpdatedAt,
  type LiveMemberDocument,
  type LiveReadingDocument,
  pickFieldTimes,
  pickMemberFields,
} from './documents';
import type { Member, MemberFields } from '../members/member';
import type { Reading } from '../readings/reading';

/** Returns whether `document` replaces `reading`. */
export function shouldReplaceReading(reading: Reading, document: LiveReadingDocument): boolean {
  if (reading.deleted) return false;
  const isEqual = isDeepEqual(reading, { ...reading, ...document });
  if (reading.syncState === 'synced') return !isEqual;
  // An equal document is this phone's own upload, whose acknowledgement was lost.
  return isEqual || document.updatedAt > reading.updatedAt;
}

export function toSyncedReading(
  id: string,
  memberId: string,
  document: LiveReadingDocument,
): Reading {
  return {
    ...document,
    id,
    memberId,
    needsConfirmation: false,
    syncState: 'synced',
    revision: 1,
    isUploaded: true,
  };
}

export function toSyncedMember(id: string, document: LiveMemberDocument): Member {
  return { ...document, id, changedFields: [], syncState: 'synced', revision: 1, isUploaded: true };
}

/** Takes every field from `document`, except those whose change on this phone is still to upload. */
export function mergeMember(member: Member, document: LiveMemberDocument): Member {
  if (member.deleted) return member;
  const changedFields = getFieldsToUpload(member, document);
  const syncedMember = toSyncedMember(member.id, document);
  if (changedFields.length === 0) return syncedMember;
  return {
    ...syncedMember,
    ...pickMemberFields(member, changedFields),
    fieldUpdatedAt: { ...document.fieldUpdatedAt, ...pickFieldTimes(member, changedFields) },
    changedFields,
    updatedAt: member.updatedAt,
    syncState: member.syncState,
    revision: member.revision,
  };
}

function getFieldsToUpload(member: Member, document: LiveMemberDocument): (keyof MemberFields)[] {
  const names = member.changedFields.filter(
    (name) => getFieldUpdatedAt(member, name) > getFieldUpdatedAt(document, name),
  );
  if (member.goalSetAt === document.goalSetAt) return names;
  // The two sides have different goals, and `goalReachedAt` belongs to the goal that is kept.
  const otherNames = names.filter((name) => name !== 'goalReachedAt');
  return names.includes('goalSetAt') ? [...otherNames, 'goalReachedAt'] : otherNames;
}
