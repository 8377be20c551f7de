/**
 * Builds the functions, starts the Firebase emulators, runs a command and stops them again.
 * Usage: runWithEmulators.ts [--keep-data] [--lan] "<command>"
 */
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID } from '../emulators';

const DATA_DIRECTORY = 'dev/.emulator-data';
const LAN_CONFIG_FILE = 'firebase.lan.json';

/** Writes a configuration whose emulators accept connections from a phone on the same network. */
function writeLanConfig(): string {
  const entries = Object.entries(EMULATOR_PORTS).map(([name, port]) => [
    name,
    { port, host: '0.0.0.0' },
  ]);
  const emulators = { ...firebaseConfig.emulators, ...Object.fromEntries(entries) };
  writeFileSync(LAN_CONFIG_FILE, JSON.stringify({ ...firebaseConfig, emulators }));
  return LAN_CONFIG_FILE;
}

async function runWithEmulators(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { 'keep-data': { type: 'boolean' }, lan: { type: 'boolean' } },
    allowPositionals: true,
  });
  const options = [
    `--project ${EMULATOR_PROJECT_ID} --log-verbosity QUIET`,
    values['keep-data'] ? `--import ${DATA_DIRECTORY} --export-on-exit ${DATA_DIRECTORY}` : '',
    values.lan ? `--config ${writeLanConfig()}` : '',
  ].join(' ');

  execSync('npm run build --workspace functions', { stdio: 'inherit' });
  // Ctrl-C also reaches the Firebase CLI; this process waits for it to export its data and exit.
  process.on('SIGINT', () => console.log('\nStopping the emulators…'));
  const firebase = spawn(`firebase emulators:exec ${options} "${positionals.join(' ')}"`, {
    shell: true,
    stdio: 'inherit',
    env: {
      ...process.env,
      METADATA_SERVER_DETECTION: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    },
  });
  const [exitCode] = await once(firebase, 'exit');
  process.exitCode = exitCode ?? 1;
}

void runWithEmulators();
