import { getMember } from '@/db/memberQueries';
import { getReading } from '@/db/readingQueries';
import {
  calculateManualValues,
  type ManualMeasurement,
  type Reading,
  recalculateValues,
} from '@/domain/readings/reading';

import type { AccountContext } from '../accountContext';
import { createReading, removeReading, updateReading } from './readingChanges';

export interface ReadingService {
  addManualReading(memberId: string, measurement: ManualMeasurement): Promise<Reading>;
  /** Keeps the height that the reading was saved with. Rejects a scale reading. */
  editManualReading(readingId: string, change: Partial<ManualMeasurement>): Promise<Reading>;
  /** Answers "Is this {name}?" with yes. */
  confirmReading(readingId: string): Promise<Reading>;
  /** Deletes the reading and returns a new one that is recalculated for `memberId`. */
  moveReading(readingId: string, memberId: string): Promise<Reading>;
  deleteReading(readingId: string): Promise<void>;
}

export function createReadingService(context: AccountContext): ReadingService {
  const { database, clock } = context;

  function assertNotInFuture({ takenAt }: ManualMeasurement): void {
    if (takenAt > clock.getTime()) throw new RangeError(`takenAt=${takenAt} is in the future`);
  }

  return {
    addManualReading: (memberId, measurement) =>
      database.write('user', async (db) => {
        assertNotInFuture(measurement);
        const values = calculateManualValues(await getMember(db, memberId), measurement);
        return createReading(db, context, { ...values, needsConfirmation: false });
      }),

    editManualReading: (readingId, change) =>
      database.write('user', async (db) => {
        const reading = await getReading(db, readingId);
        const measurement = { ...reading, ...change };
        assertNotInFuture(measurement);
        if (reading.source !== 'manual') {
          throw new Error(`Reading id=${readingId} has source=${reading.source}; expected manual`);
        }
        const member = { id: reading.memberId, heightCm: reading.heightCm };
        return updateReading(db, context, reading, calculateManualValues(member, measurement));
      }),

    confirmReading: (readingId) =>
      database.write('user', async (db) =>
        updateReading(db, context, await getReading(db, readingId), { needsConfirmation: false }),
      ),

    moveReading: (readingId, memberId) =>
      database.write('user', async (db) => {
        const reading = await getReading(db, readingId);
        const values = recalculateValues(await getMember(db, memberId), reading);
        await removeReading(db, context, reading);
        return createReading(db, context, { ...values, needsConfirmation: false });
      }),

    deleteReading: (readingId) =>
      database.write('user', async (db) =>
        removeReading(db, context, await getReading(db, readingId)),
      ),
  };
}
