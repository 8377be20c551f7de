/** The client of the loopback server's /control routes, which Google does not have. */
import { FITNESS_SERVER_ORIGIN } from './testClient';

/**
 * `expiredAccessToken` affects one request. `lostResponse` and `unfinishedOperation` affect one
 * create, whose point is stored. The other faults last until they are cleared.
 */
export type FitnessFault =
  | 'outage'
  | 'rateLimit'
  | 'noProfile'
  | 'missingScope'
  | 'identityForbidden'
  | 'invalidRequest'
  | 'notOwned'
  | 'expiredAccessToken'
  | 'lostResponse'
  | 'unfinishedOperation';

interface SampleTime {
  physicalTime: string;
  utcOffset: string;
}

export interface DataPoint {
  name: string;
  dataSource?: { recordingMethod: string };
  weight?: { sampleTime: SampleTime; weightGrams: number };
  bodyFat?: { sampleTime: SampleTime; percentage: number };
}

export interface GoogleUserState {
  isLinked: boolean;
  fault: FitnessFault | null;
  points: DataPoint[];
}

export async function sendControlRequest<Result>(path: string, body?: object): Promise<Result> {
  const response = await fetch(`${FITNESS_SERVER_ORIGIN}/control/users/${path}`, {
    method: body ? 'POST' : 'GET',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`Control path=${path} failed with status=${response.status}`);
  return response.json();
}
