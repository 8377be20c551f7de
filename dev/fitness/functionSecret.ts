import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';
import { FITNESS_SERVER_ORIGIN, FITNESS_SERVER_PORT, TEST_CLIENT } from './testClient';

/** The functions emulator asks Secret Manager only for secrets that this file lacks. */
const SECRET_FILE = path.join(__dirname, '../../functions/.secret.local');

/**
 * Points the emulated functions at the loopback server in place of Google's hosts.
 * `publicHost` is this computer's address as the phone's browser sees it.
 */
export function writeFunctionSecret(publicHost: string): void {
  const functionsUrl = `http://${publicHost}:${EMULATOR_PORTS.functions}/${EMULATOR_PROJECT_ID}/us-central1`;
  const client = {
    ...TEST_CLIENT,
    redirectUri: `${functionsUrl}/forwardFitnessAuthorization`,
    accountsOrigin: `http://${publicHost}:${FITNESS_SERVER_PORT}`,
    oauthOrigin: FITNESS_SERVER_ORIGIN,
    apiOrigin: FITNESS_SERVER_ORIGIN,
  };
  writeFileSync(SECRET_FILE, `GOOGLE_HEALTH_CLIENT='${JSON.stringify(client)}'\n`);
}
