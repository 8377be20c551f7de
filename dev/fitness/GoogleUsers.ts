import { randomUUID } from 'node:crypto';
import { z } from 'zod';

import type { DataPoint, FitnessFault } from './controlClient';
import { TEST_CLIENT } from './testClient';

export const consentSchema = z.object({
  client_id: z.literal(TEST_CLIENT.clientId),
  redirect_uri: z.url(),
  scope: z.string(),
  code_challenge: z.string(),
});

export interface GoogleUser {
  id: string;
  fault: FitnessFault | null;
  points: DataPoint[];
}

export interface Grant extends z.infer<typeof consentSchema> {
  user: GoogleUser;
}

type TokenKind = 'code' | 'access' | 'refresh';

/** The loopback server's users and their tokens, in memory. */
export class GoogleUsers {
  private readonly usersById = new Map<string, GoogleUser>();
  private readonly grantsByToken = new Map<string, Grant>();

  /** Creates the user on first use. */
  getUser(id: string): GoogleUser {
    const user = this.usersById.get(id) ?? { id, fault: null, points: [] };
    this.usersById.set(id, user);
    return user;
  }

  issueToken(kind: TokenKind, grant: Grant): string {
    const token = `${kind}-${randomUUID()}`;
    this.grantsByToken.set(token, grant);
    return token;
  }

  findGrant(kind: TokenKind, token = ''): Grant | undefined {
    return token.startsWith(kind) ? this.grantsByToken.get(token) : undefined;
  }

  /** A code works once. */
  redeemCode(code: string): Grant | undefined {
    const grant = this.findGrant('code', code);
    this.grantsByToken.delete(code);
    return grant;
  }

  hasTokens(user: GoogleUser): boolean {
    return [...this.grantsByToken.values()].some((grant) => grant.user === user);
  }

  revokeTokens(user: GoogleUser): void {
    for (const [token, grant] of this.grantsByToken) {
      if (grant.user === user) this.grantsByToken.delete(token);
    }
  }
}
