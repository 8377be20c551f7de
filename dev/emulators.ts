import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/platform/firebase';

import firebaseConfig from '../firebase.json';

/** The `demo-` prefix keeps the emulators from reaching any real Firebase service. */
export const EMULATOR_PROJECT_ID = 'demo-barefoot';
export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};

interface EmulatorOptions {
  persistence: Persistence;
  host?: string;
  appName?: string;
}

export function connectToEmulators({
  persistence,
  host = LOOPBACK_HOST,
  appName,
}: EmulatorOptions): FirebaseClients {
  const options = { projectId: EMULATOR_PROJECT_ID, apiKey: 'emulator' };
  const clients = createFirebaseClients(options, persistence, appName);
  const authUrl = `http://${host}:${EMULATOR_PORTS.auth}`;
  connectAuthEmulator(clients.auth, authUrl, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, EMULATOR_PORTS.firestore);
  connectFunctionsEmulator(clients.functions, host, EMULATOR_PORTS.functions);
  return clients;
}
