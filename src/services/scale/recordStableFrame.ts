import type { Db } from '@/db/database';
import { getMember } from '@/db/memberQueries';
import { listMemberCandidates } from '@/db/recognitionQueries';
import { findLastStableFrame, findScaleReadingAt, saveLastStableFrame } from '@/db/scaleQueries';
import { isMemberRestored, needsRestore } from '@/db/sync/progressQueries';
import { isValidImpedance } from '@/domain/composition/composition';
import { isValidMetricValue } from '@/domain/metrics/metrics';
import {
  calculateScaleValues,
  type Reading,
  type ScaleMeasurement,
} from '@/domain/readings/reading';
import {
  assignMeasurement,
  type Household,
  isRecognitionOverridden,
} from '@/domain/recognition/assignment';
import {
  addsMissingImpedance,
  isDuplicateFrame,
  isSeparateWeighIn,
  type StableFrame,
} from '@/domain/scale/savingRules';
import { findSelectedMember } from '@/domain/settings/settings';
import { type Clock, getLocalInstant } from '@/platform/clock';

import type { Dependencies } from '../accountContext';
import { createReading, type ReadingDependencies, updateReading } from '../readings/readingChanges';

export type RecordingDependencies = ReadingDependencies & Dependencies<'database'>;

export type WeighInResult =
  | {
      type: 'saved';
      reading: Reading;
      /** The previous weigh-in, if it probably was the same person under another selected member. */
      supersededReading?: Reading;
    }
  /** `reading` is the earlier reading that the frame repeats. */
  | { type: 'duplicate'; reading: Reading }
  | { type: 'outOfRange' }
  /** No stable frame arrived, or only one that repeats a deleted reading. */
  | { type: 'interrupted' };

/** Applies the saving rules to `frame` in one transaction. */
export async function recordStableFrame(
  dependencies: RecordingDependencies,
  frame: StableFrame,
  selectedMemberId: string | null,
  { isSelectedManually = false } = {},
): Promise<WeighInResult> {
  if (!isValidMetricValue('weightKg', frame.weightKg)) return { type: 'outOfRange' };
  const { clock, database, settings } = dependencies;
  const { weightKg, receivedAt } = frame;
  const measurement = getMeasurement(clock, frame);

  return database.write('user', async (db) => {
    const lastFrame = await findLastStableFrame(db);
    const isDuplicate = lastFrame !== null && isDuplicateFrame(frame, lastFrame);
    const earlierReading = isDuplicate
      ? await findScaleReadingAt(db, lastFrame.readingTakenAt)
      : null;

    const candidates = await listMemberCandidates(db, receivedAt, earlierReading?.id);
    const selected = findSelectedMember(candidates, selectedMemberId);
    if (!selected) throw new Error('The household has no member to record the frame for');
    // Recognition must not undo the user's choice of member for a repeated weight.
    const isCorrection = earlierReading !== null && earlierReading.memberId !== selected.id;
    const isOverridden =
      earlierReading !== null && isRecognitionOverridden(candidates, earlierReading);
    const recognizesMembers =
      settings.getState().recognizesMembers && !isCorrection && !isOverridden;
    const household: Household = {
      candidates,
      selected,
      isSelectedManually,
      recognizesMembers,
      isRestored: recognizesMembers
        ? !(await needsRestore(db))
        : await isMemberRestored(db, selected.id),
    };
    const { owner, needsConfirmation } = assignMeasurement(household, measurement);

    if (isDuplicate && !isSeparateWeighIn(frame, owner, earlierReading)) {
      await saveLastStableFrame(db, { ...lastFrame, weightKg, receivedAt });
      return mergeDuplicate(db, dependencies, frame, earlierReading);
    }
    await saveLastStableFrame(db, { weightKg, receivedAt, readingTakenAt: receivedAt });
    const values = { ...calculateScaleValues(owner, measurement), needsConfirmation };
    const reading = await createReading(db, dependencies, values);
    return { type: 'saved', reading, supersededReading: isCorrection ? earlierReading : undefined };
  });
}

function getMeasurement(clock: Clock, frame: StableFrame): ScaleMeasurement {
  const impedanceOhm = isValidImpedance(frame.impedanceOhm) ? frame.impedanceOhm : null;
  return { ...getLocalInstant(clock, frame.receivedAt), weightKg: frame.weightKg, impedanceOhm };
}

async function mergeDuplicate(
  db: Db,
  dependencies: ReadingDependencies,
  frame: StableFrame,
  earlierReading: Reading | null,
): Promise<WeighInResult> {
  if (!earlierReading) return { type: 'interrupted' };
  if (!addsMissingImpedance(frame, earlierReading)) {
    return { type: 'duplicate', reading: earlierReading };
  }
  const { weightKg, impedanceOhm } = frame;
  const member = await getMember(db, earlierReading.memberId);
  const values = calculateScaleValues(member, { ...earlierReading, weightKg, impedanceOhm });
  return { type: 'saved', reading: await updateReading(db, dependencies, earlierReading, values) };
}
