import type { Db } from '@/db/database';
import { getMember } from '@/db/memberQueries';
import { findReading, getReading } from '@/db/readingQueries';
import {
  calculateManualValues,
  type ManualMeasurement,
  type Reading,
  type ReadingValues,
  recalculateValues,
} from '@/domain/readings/reading';
import type { LocalInstant } from '@/domain/time/localTime';

import { moveReading } from './moveReading';
import { createReading, updateNote, updateReading } from './readingChanges';
import { type DeletedReading, deleteReading, restoreReading } from './undoableDelete';
import type { Dependencies } from '../accountContext';

export interface ReadingService {
  addManualReading(
    memberId: string,
    measurement: ManualMeasurement,
    note?: string,
  ): Promise<Reading>;
  /**
   * Keeps the height that the reading was saved with, and the note if `note` is undefined.
   * Rejects a scale reading.
   */
  editManualReading(
    readingId: string,
    change: Partial<ManualMeasurement>,
    note?: string,
  ): Promise<Reading>;
  /** A blank `note` removes it. */
  saveNote(readingId: string, note: string): Promise<Reading>;
  /** Sets the time of a reading from any source, and recalculates estimates for the age then. */
  correctTime(readingId: string, instant: LocalInstant): Promise<Reading>;
  /** Answers "Is this {name}?" with yes. */
  confirmReading(readingId: string): Promise<Reading>;
  /** Deletes the reading and returns its replacement, which is recalculated for `memberId`. */
  moveReading(readingId: string, memberId: string): Promise<Reading>;
  /** Moves those of `readingIds` that still exist, in one transaction. */
  moveReadings(readingIds: string[], memberId: string): Promise<Reading[]>;
  deleteReading(readingId: string): Promise<DeletedReading>;
  /** Deletes those of `readingIds` that still exist, in one transaction. */
  deleteReadings(readingIds: string[]): Promise<DeletedReading[]>;
  /** Undoes a delete, even one that has synced. The returned readings have new ids. */
  restoreReadings(deletedReadings: DeletedReading[]): Promise<Reading[]>;
}

export function createReadingService(
  dependencies: Dependencies<'clock' | 'crypto' | 'database' | 'settings'>,
): ReadingService {
  const { database, clock } = dependencies;

  function assertNotInFuture(takenAt: number): void {
    if (takenAt > clock.getTime()) throw new RangeError(`takenAt=${takenAt} is in the future`);
  }

  /** Records the first time and weight, so that an import does not add that weigh-in again. */
  function correctValues(db: Db, reading: Reading, values: ReadingValues): Promise<Reading> {
    const { takenAt, utcOffsetMinutes, weightKg } = reading;
    const isSameWeighIn = values.takenAt === takenAt && values.weightKg === weightKg;
    const replacedWeighIn = isSameWeighIn ? null : { takenAt, utcOffsetMinutes, weightKg };
    const originalWeighIn = reading.originalWeighIn ?? replacedWeighIn;
    return updateReading(db, dependencies, reading, { ...values, originalWeighIn });
  }

  async function editValues(
    db: Db,
    reading: Reading,
    change: Partial<ManualMeasurement>,
  ): Promise<Reading> {
    if (reading.source !== 'manual') {
      throw new Error(`Reading id=${reading.id} has source=${reading.source}; expected manual`);
    }
    if (Object.keys(change).length === 0) return reading;
    if (change.takenAt !== undefined) assertNotInFuture(change.takenAt);
    const member = { id: reading.memberId, heightCm: reading.heightCm };
    const values = calculateManualValues(member, { ...reading, ...change });
    return correctValues(db, reading, values);
  }

  return {
    addManualReading: (memberId, measurement, note = '') =>
      database.write('user', async (db) => {
        assertNotInFuture(measurement.takenAt);
        const values = calculateManualValues(await getMember(db, memberId), measurement);
        const content = { ...values, needsConfirmation: false };
        return updateNote(db, dependencies, await createReading(db, dependencies, content), note);
      }),

    editManualReading: (readingId, change, note) =>
      database.write('user', async (db) => {
        const reading = await editValues(db, await getReading(db, readingId), change);
        return note === undefined ? reading : updateNote(db, dependencies, reading, note);
      }),

    saveNote: (readingId, note) =>
      database.write('user', async (db) =>
        updateNote(db, dependencies, await getReading(db, readingId), note),
      ),

    correctTime: (readingId, instant) =>
      database.write('user', async (db) => {
        assertNotInFuture(instant.takenAt);
        const reading = await getReading(db, readingId);
        const member = { ...(await getMember(db, reading.memberId)), heightCm: reading.heightCm };
        const values = recalculateValues(member, { ...reading, ...instant });
        return correctValues(db, reading, values);
      }),

    confirmReading: (readingId) =>
      database.write('user', async (db) =>
        updateReading(db, dependencies, await getReading(db, readingId), {
          needsConfirmation: false,
        }),
      ),

    moveReading: (readingId, memberId) =>
      database.write('user', async (db) =>
        moveReading(
          db,
          dependencies,
          await getReading(db, readingId),
          await getMember(db, memberId),
        ),
      ),

    moveReadings: (readingIds, memberId) =>
      database.write('user', async (db) => {
        const member = await getMember(db, memberId);
        // The id of a merged reading depends on the order, which must be equal on every phone.
        return mapExistingReadings(db, [...readingIds].sort(), (reading) =>
          moveReading(db, dependencies, reading, member),
        );
      }),

    deleteReading: (readingId) =>
      database.write('user', async (db) =>
        deleteReading(db, dependencies, await getReading(db, readingId)),
      ),

    deleteReadings: (readingIds) =>
      database.write('user', (db) =>
        mapExistingReadings(db, readingIds, (reading) => deleteReading(db, dependencies, reading)),
      ),

    restoreReadings: (deletedReadings) =>
      database.write('user', async (db) => {
        const restoredReadings: Reading[] = [];
        for (const deletedReading of deletedReadings) {
          restoredReadings.push(await restoreReading(db, dependencies, deletedReading));
        }
        return restoredReadings;
      }),
  };
}

/** Applies `changeReading` sequentially. It skips an id that another phone has deleted. */
async function mapExistingReadings<Result>(
  db: Db,
  readingIds: string[],
  changeReading: (reading: Reading) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const readingId of readingIds) {
    const reading = await findReading(db, readingId);
    if (reading) results.push(await changeReading(reading));
  }
  return results;
}
