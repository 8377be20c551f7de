/**
 * Builds the functions, starts the Firebase emulators and the stand-in for Google Health, runs a
 * command and stops them again.
 * Usage: runWithEmulators.ts [--keep-data] [--lan] "<command>"
 */
import { execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_PORTS, EMULATOR_PROJECT_ID, LOOPBACK_HOST } from '../emulators';
import { startFitnessServer } from '../fitness/fitnessServer';
import { writeFunctionSecret } from '../fitness/functionSecret';

const DATA_DIRECTORY = 'dev/.emulator-data';
const LAN_CONFIG_FILE = 'firebase.lan.json';
const ALL_INTERFACES = '0.0.0.0';

function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === 'IPv4' && !address.internal);
  if (!lanAddress) throw new Error('--lan requires a network interface with an IPv4 address');
  return lanAddress.address;
}

/** Writes a configuration whose emulators accept connections from a phone on the same network. */
function writeLanConfig(): string {
  const entries = Object.entries(EMULATOR_PORTS).map(([name, port]) => [
    name,
    { port, host: ALL_INTERFACES },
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
  writeFunctionSecret(values.lan ? getLanAddress() : LOOPBACK_HOST);
  const stopFitnessServer = await startFitnessServer(values.lan ? ALL_INTERFACES : LOOPBACK_HOST);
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
  const [exitCode] = await once(firebase, 'exit').finally(stopFitnessServer);
  process.exitCode = exitCode ?? 1;
}

void runWithEmulators();
