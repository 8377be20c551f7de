import { type Request, Router } from 'express';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import { ApiError } from './apiErrors';
import type { DataPoint } from './controlClient';
import type { GoogleUser, GoogleUsers } from './GoogleUsers';

const REQUIRED_SCOPE =
  'https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.writeonly';
const POINTS_PATH = '/dataTypes/:type/dataPoints';

const sampleTime = z.object({
  physicalTime: z.iso.datetime(),
  utcOffset: z.string().regex(/^-?\d+s$/),
});
const dataSource = z
  .looseObject({ recordingMethod: z.enum(['ACTIVELY_MEASURED', 'MANUAL']) })
  .optional();

const typeSchema = z.enum(['weight', 'body-fat']);
// The schemas drop `name`, because Google ignores an id that the client chooses.
const POINT_SCHEMAS = {
  weight: z.object({
    dataSource,
    weight: z.object({ sampleTime, weightGrams: z.number().min(0).max(1_000_000) }),
  }),
  'body-fat': z.object({
    dataSource,
    bodyFat: z.object({ sampleTime, percentage: z.number().min(0).max(100) }),
  }),
};

/** The routes under /v4/users/me. */
export function createHealthRoutes(users: GoogleUsers): Router {
  const router = Router();

  /** Throws for an invalid token, and for a fault that applies to every kind of request. */
  function authorizeRequest({ headers }: Pick<Request, 'headers'>): GoogleUser {
    const grant = users.findGrant('access', headers.authorization?.replace('Bearer ', ''));
    if (!grant) throw new ApiError('expiredAccessToken');
    if (!grant.scope.includes(REQUIRED_SCOPE)) throw new ApiError('missingScope');
    if (grant.scope !== REQUIRED_SCOPE) throw new ApiError('otherScopes');

    const { user } = grant;
    const { fault } = user;
    if (fault === null || fault === 'identityForbidden') return user;
    if (fault === 'lostResponse' || fault === 'unfinishedOperation') return user;
    if (fault === 'expiredAccessToken') user.fault = null;
    throw new ApiError(fault);
  }

  router.get('/identity', (request, response) => {
    const user = authorizeRequest(request);
    if (user.fault === 'identityForbidden') throw new ApiError('missingScope');
    response.json({ name: 'users/me/identity', healthUserId: user.id });
  });

  router.post(POINTS_PATH, (request, response) => {
    const user = authorizeRequest(request);
    const type = typeSchema.parse(request.params.type);
    const name = `users/${user.id}/dataTypes/${type}/dataPoints/${randomUUID()}`;
    const point = { ...POINT_SCHEMAS[type].parse(request.body), name };
    user.points.push(point);

    const { fault } = user;
    user.fault = null;
    if (fault === 'lostResponse') throw new ApiError(fault);
    const result = fault === 'unfinishedOperation' ? {} : { done: true, response: point };
    response.json({ name: `operations/${randomUUID()}`, ...result });
  });

  router.get(POINTS_PATH, (request, response) => {
    const { points } = authorizeRequest(request);
    const type = typeSchema.parse(request.params.type);
    const dataPoints = filterPoints(points, type, String(request.query.filter));
    response.json(dataPoints.length > 0 ? { dataPoints } : {});
  });

  router.post(`${POINTS_PATH}\\:batchDelete`, (request, response) => {
    const user = authorizeRequest(request);
    const names = z.array(z.string()).parse(request.body.names);
    const remainingPoints = user.points.filter(({ name }) => !names.includes(name));
    if (user.points.length - remainingPoints.length < names.length) throw new ApiError('notFound');
    user.points = remainingPoints;
    response.end();
  });

  return router;
}

function filterPoints(points: DataPoint[], type: string, filter: string): DataPoint[] {
  const field = `${type.replace('-', '_')}.sample_time.physical_time`;
  const [, start, end] =
    new RegExp(`^${field} >= "(.+)" AND ${field} < "(.+)"$`).exec(filter) ?? [];
  if (!start || !end) throw new ApiError('invalidRequest');
  return points.filter((point) => {
    const sample = type === 'weight' ? point.weight : point.bodyFat;
    if (!sample) return false;
    const time = Date.parse(sample.sampleTime.physicalTime);
    return time >= Date.parse(start) && time < Date.parse(end);
  });
}
