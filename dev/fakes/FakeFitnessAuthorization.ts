import type {
  AuthorizationGrant,
  FitnessAuthorization,
  FitnessClient,
} from '@/platform/fitnessAuthorization';

import {
  type FitnessFault,
  type GoogleUserState,
  sendControlRequest,
} from '../fitness/controlClient';
import type { StandInOptions } from '../standInOptions';

const USER_ID_KEY = 'fakeGoogleUserId';

/** A verifier and its S256 challenge. */
export const PKCE_PAIR = {
  codeVerifier: 'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
  codeChallenge: 'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
};

/** The Google user of one simulated phone, whose account is on the loopback server. */
export class FakeFitnessAuthorization implements FitnessAuthorization {
  isConsentGiven = true;
  private readonly userId: Promise<string>;

  constructor(options: StandInOptions) {
    this.userId = loadUserId(options);
  }

  async requestGrant(client: FitnessClient): Promise<AuthorizationGrant | null> {
    if (!this.isConsentGiven) return null;
    const code = await sendControlRequest<string>(`${await this.userId}/consent`, {
      client_id: client.clientId,
      redirect_uri: client.redirectUri,
      scope: client.scope,
      code_challenge: PKCE_PAIR.codeChallenge,
    });
    return { code, codeVerifier: PKCE_PAIR.codeVerifier };
  }

  async getUserState(): Promise<GoogleUserState> {
    return sendControlRequest(await this.userId);
  }

  async setFault(fault: FitnessFault | null): Promise<void> {
    await sendControlRequest(`${await this.userId}/fault`, { fault });
  }

  /** Removes the app's access, as the user can in the Google account's settings. */
  async revokeAccess(): Promise<void> {
    await sendControlRequest(`${await this.userId}/revocation`, {});
  }
}

async function loadUserId({ storage }: StandInOptions): Promise<string> {
  const userId = (await storage.getItem(USER_ID_KEY)) ?? String(Math.floor(Math.random() * 1e15));
  await storage.setItem(USER_ID_KEY, userId);
  return userId;
}
