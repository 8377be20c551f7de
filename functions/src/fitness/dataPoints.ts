import { z } from 'zod';

import { createFitnessError } from './failures';
import { findUserId, parseHealthResponse, sendHealthRequest } from './googleHealth';

/** `value` is in kilograms for `weight` and from 0 to 100 for `bodyFat`. */
export const sampleSchema = z.object({
  type: z.enum(['weight', 'bodyFat']),
  value: z.number().positive(),
  takenAt: z.int().min(Date.UTC(1900, 0)).max(Date.UTC(3000, 0)),
  utcOffsetMinutes: z.int(),
  source: z.enum(['scale', 'manual']),
});

type Sample = z.infer<typeof sampleSchema>;

const DATA_TYPES = {
  weight: { path: 'dataTypes/weight/dataPoints', filterPrefix: 'weight' },
  bodyFat: { path: 'dataTypes/body-fat/dataPoints', filterPrefix: 'body_fat' },
};

const DATA_SOURCES = {
  manual: { recordingMethod: 'MANUAL' },
  scale: {
    recordingMethod: 'ACTIVELY_MEASURED',
    device: { formFactor: 'SCALE', manufacturer: 'Etekcity', displayName: 'ESF-551' },
  },
};

const pointSchema = z.object({ name: z.string().regex(/^users\/.+\/dataPoints\/.+$/) });
const operationSchema = z.object({ error: z.never().optional() });
const createOperationSchema = operationSchema.extend({
  done: z.literal(true),
  response: pointSchema,
});
const pointListSchema = z.object({ dataPoints: z.array(pointSchema).default([]) });

/** Points are written in whole seconds, so that finding one does not depend on Google's precision. */
function formatSecond(instant: number): string {
  return new Date(Math.floor(instant / 1000) * 1000).toISOString();
}

function toDataPoint({ type, value, takenAt, utcOffsetMinutes, source }: Sample): object {
  const dataSource = DATA_SOURCES[source];
  const sampleTime = {
    physicalTime: formatSecond(takenAt),
    utcOffset: `${utcOffsetMinutes * 60}s`,
  };
  return type === 'weight'
    ? { dataSource, weight: { sampleTime, weightGrams: Math.round(value * 1000) } }
    : { dataSource, bodyFat: { sampleTime, percentage: value } };
}

/** Resolves to the name of the new point. Each call creates one: Google has no idempotency key. */
export async function createPoint(refreshToken: string, sample: Sample): Promise<string> {
  const { path } = DATA_TYPES[sample.type];
  const response = await sendHealthRequest(refreshToken, path, toDataPoint(sample));
  return (await parseHealthResponse(response, createOperationSchema)).response.name;
}

/** Resolves to the names of the points that this OAuth client wrote for the second of `takenAt`. */
export async function listPointNames(
  refreshToken: string,
  { type, takenAt }: Pick<Sample, 'type' | 'takenAt'>,
): Promise<string[]> {
  const { path, filterPrefix } = DATA_TYPES[type];
  const field = `${filterPrefix}.sample_time.physical_time`;
  const query = new URLSearchParams({
    filter: `${field} >= "${formatSecond(takenAt)}" AND ${field} < "${formatSecond(takenAt + 1000)}"`,
  });
  const response = await sendHealthRequest(refreshToken, `${path}?${query}`);
  const { dataPoints } = await parseHealthResponse(response, pointListSchema);
  return dataPoints.map(({ name }) => name);
}

/** Takes one name, because one missing point fails a whole batch. */
export async function deletePoint(
  refreshToken: string,
  { type, name }: Pick<Sample, 'type'> & { name: string },
): Promise<void> {
  const path = `${DATA_TYPES[type].path}:batchDelete`;
  const response = await sendHealthRequest(refreshToken, path, { names: [name] });
  if (response.status !== 404) {
    await parseHealthResponse(response, operationSchema);
    return;
  }
  // A 404 means "already deleted" only in the Google account that the point was written to.
  const userId = await findUserId(refreshToken);
  if (userId === null || !name.startsWith(`users/${userId}/`)) {
    throw createFitnessError('rejected', 'The point is not known to belong to the linked account');
  }
}
