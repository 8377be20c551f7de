import { type Functions, httpsCallable } from 'firebase/functions';
import { z } from 'zod/v3';

import type { ExportSample, SampleType } from '@/domain/exports/exportSamples';
import type { AuthorizationGrant, FitnessClient } from '@/platform/fitnessAuthorization';

interface Link {
  refreshToken: string;
}

/** The callables of functions/src/fitness. */
export interface FitnessFunctions {
  getFitnessClient(): Promise<FitnessClient | null>;
  /** Resolves to the refresh token. */
  linkFitness(grant: AuthorizationGrant): Promise<string>;
  unlinkFitness(input: Link): Promise<void>;
  /** Resolves to the name of the new point. */
  createFitnessPoint(input: Link & { sample: ExportSample }): Promise<string>;
  /** Resolves to the names of the points at `takenAt`. */
  listFitnessPoints(input: Link & { type: SampleType; takenAt: number }): Promise<string[]>;
  deleteFitnessPoint(input: Link & { type: SampleType; name: string }): Promise<void>;
}

export function createFitnessFunctions(functions: Functions): FitnessFunctions {
  function bindCallable<Output>(name: keyof FitnessFunctions): (input?: object) => Promise<Output> {
    return async (input) => (await httpsCallable<object, Output>(functions, name)(input)).data;
  }

  return {
    getFitnessClient: bindCallable('getFitnessClient'),
    linkFitness: bindCallable('linkFitness'),
    unlinkFitness: bindCallable('unlinkFitness'),
    createFitnessPoint: bindCallable('createFitnessPoint'),
    listFitnessPoints: bindCallable('listFitnessPoints'),
    deleteFitnessPoint: bindCallable('deleteFitnessPoint'),
  };
}

const failureSchema = z.enum([
  'notConfigured',
  'linkInvalid',
  'profileMissing',
  'rejected',
  'rateLimited',
  'outage',
]);
const errorSchema = z.object({ details: z.object({ reason: failureSchema }) });

export type FitnessFailure = z.infer<typeof failureSchema>;

/** Returns the failure that a function reported, or null if its answer did not arrive. */
export function getFitnessFailure(error: unknown): FitnessFailure | null {
  return errorSchema.safeParse(error).data?.details.reason ?? null;
}
