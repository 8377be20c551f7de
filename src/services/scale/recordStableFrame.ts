import type { Db } from '@/db/database';
import { getMember, listMembers } from '@/db/memberQueries';
import { findLatestWeight } from '@/db/readingQueries';
import { findLastStableFrame, findScaleReadingAt, saveLastStableFrame } from '@/db/scaleQueries';
import type { Member } from '@/domain/members/member';
import { isValidMetricValue } from '@/domain/metrics/metrics';
import { calculateScaleValues, type Reading } from '@/domain/readings/reading';
import {
  addsMissingImpedance,
  isDuplicateFrame,
  isSeparateWeighIn,
  requiresConfirmation,
  type StableFrame,
} from '@/domain/scale/savingRules';
import { findSelectedMember } from '@/domain/settings/settings';
import { getLocalInstant } from '@/platform/clock';

import type { AccountContext } from '../accountContext';
import { createReading, updateReading } from '../readings/readingChanges';

export type RecordingResult =
  | { type: 'saved'; reading: Reading }
  | { type: 'duplicate'; memberId: string | undefined }
  | { type: 'outOfRange' };

/** Applies the saving rules to `frame` in one transaction. */
export async function recordStableFrame(
  context: AccountContext,
  frame: StableFrame,
  selectedMemberId: string | null,
): Promise<RecordingResult> {
  if (!isValidMetricValue('weightKg', frame.weightKg)) return { type: 'outOfRange' };
  const { weightKg, receivedAt } = frame;

  return context.database.write('user', async (db) => {
    const member = findSelectedMember(await listMembers(db), selectedMemberId);
    if (!member) throw new Error('The household has no member to record the frame for');

    const lastFrame = await findLastStableFrame(db);
    if (lastFrame && isDuplicateFrame(frame, lastFrame)) {
      const earlierReading = await findScaleReadingAt(db, lastFrame.readingTakenAt);
      if (!isSeparateWeighIn(frame, member.id, earlierReading)) {
        await saveLastStableFrame(db, { ...lastFrame, weightKg, receivedAt });
        return mergeDuplicate(db, context, frame, earlierReading);
      }
    }
    await saveLastStableFrame(db, { weightKg, receivedAt, readingTakenAt: receivedAt });
    return { type: 'saved', reading: await createScaleReading(db, context, frame, member) };
  });
}

async function mergeDuplicate(
  db: Db,
  context: AccountContext,
  frame: StableFrame,
  earlierReading: Reading | null,
): Promise<RecordingResult> {
  if (!earlierReading || !addsMissingImpedance(frame, earlierReading)) {
    return { type: 'duplicate', memberId: earlierReading?.memberId };
  }
  const member = await getMember(db, earlierReading.memberId);
  const values = calculateScaleValues(member, {
    ...earlierReading,
    impedanceOhm: frame.impedanceOhm,
  });
  return { type: 'saved', reading: await updateReading(db, context, earlierReading, values) };
}

async function createScaleReading(
  db: Db,
  context: AccountContext,
  frame: StableFrame,
  member: Member,
): Promise<Reading> {
  const values = calculateScaleValues(member, {
    ...frame,
    ...getLocalInstant(context.clock, frame.receivedAt),
  });
  const needsConfirmation = requiresConfirmation(
    frame.weightKg,
    await findLatestWeight(db, member.id),
  );
  return createReading(db, context, { ...values, needsConfirmation });
}
