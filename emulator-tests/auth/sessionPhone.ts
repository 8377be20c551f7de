import { type Session, createSession } from '@/services/auth/session';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/emulators';
import { closeWithPhones } from '@testing/signedInPhone';
import type { TestContext } from '@testing/testContext';

/** Starts the app's session on `phone`. `closePhones` stops it. */
export function launchApp(phone: TestContext): Session {
  const session = createSession(phone);
  closeWithPhones(session.stop);
  session.start();
  return session;
}

/** Changes a user of the Auth emulator, as the Admin SDK would. */
export async function updateAuthUser(accountId: string, change: object): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;
  const path = `identitytoolkit.googleapis.com/v1/projects/${EMULATOR_PROJECT_ID}/accounts:update`;
  const { ok, status } = await fetch(`${origin}/${path}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ localId: accountId, ...change }),
  });
  if (!ok) throw new Error(`Updating accountId=${accountId} failed with status=${status}`);
}
