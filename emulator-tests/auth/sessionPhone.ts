import { type Session, createSession } from '@/services/auth/session';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '@dev/emulators';
import { closePhones } from '@testing/signedInPhone';
import type { TestContext } from '@testing/testContext';

const sessions: Session[] = [];

/** Starts the app's session on `phone`. */
export function launchApp(phone: TestContext): Session {
  const session = createSession(phone);
  sessions.push(session);
  session.start();
  return session;
}

/** Stops the sessions and closes the phones. Pass it to `afterEach`. */
export async function closeApps(): Promise<void> {
  await Promise.all(sessions.splice(0).map((session) => session.stop()));
  await closePhones();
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
