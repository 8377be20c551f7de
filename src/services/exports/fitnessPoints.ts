import { listKnownExternalIds } from '@/db/exportQueueQueries';
import type { ExportEntry } from '@/domain/exports/exportJob';
import type { ExportSample } from '@/domain/exports/exportSamples';

import type { Dependencies } from '../accountContext';
import { type FitnessFunctions, getFitnessFailure } from './fitnessFunctions';

/** The default timeout of a Cloud Function. */
export const FUNCTION_TIMEOUT_MS = 60_000;

export interface FitnessPoints {
  /** Resolves to the name of the new point. */
  createPoint(refreshToken: string, sample: ExportSample): Promise<string>;
  /** Also deletes a point whose name was lost with the response. */
  deletePoint(refreshToken: string, entry: ExportEntry): Promise<void>;
}

export function createFitnessPoints(
  { clock, database }: Dependencies<'clock' | 'database'>,
  functions: FitnessFunctions,
): FitnessPoints {
  // The uptime by which a failed create has ended on the server. A function keeps running when
  // the phone loses its connection, or when the app restarts.
  const deadlinesByTakenAt = new Map<number, number>();
  const previousLaunchDeadline = clock.getUptimeMs() + FUNCTION_TIMEOUT_MS;

  async function findOrphanedPointName(
    refreshToken: string,
    entry: ExportEntry,
  ): Promise<string | null> {
    const { type, takenAt } = entry;
    if (clock.getUptimeMs() < (deadlinesByTakenAt.get(takenAt) ?? previousLaunchDeadline)) {
      throw new Error(`An unacknowledged call may still create the point with takenAt=${takenAt}`);
    }
    const names = await functions.listFitnessPoints({ refreshToken, type, takenAt });
    // Two manual readings can share a time; a known name belongs to the other one.
    const knownNames = await database.read((db) => listKnownExternalIds(db, names));
    return names.find((name) => !knownNames.includes(name)) ?? null;
  }

  return {
    async createPoint(refreshToken, sample) {
      try {
        return await functions.createFitnessPoint({ refreshToken, sample });
      } catch (error) {
        const remainingMs = getFitnessFailure(error) === null ? FUNCTION_TIMEOUT_MS : 0;
        deadlinesByTakenAt.set(sample.takenAt, clock.getUptimeMs() + remainingMs);
        throw error;
      }
    },

    async deletePoint(refreshToken, entry) {
      const name = entry.externalId ?? (await findOrphanedPointName(refreshToken, entry));
      if (name) await functions.deleteFitnessPoint({ refreshToken, type: entry.type, name });
    },
  };
}
