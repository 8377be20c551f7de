import { inMemoryPersistence } from 'firebase/auth';
import { createHash, randomUUID } from 'node:crypto';

import type { FirebaseClients } from '@/platform/firebase';
import type { Platform } from '@/platform/platform';
import { connectToEmulators } from '@dev/emulators';
import { createStandIns, type StandIns } from '@dev/standIns';

import { FakeClock } from './FakeClock';
import { FakeKeyValueStore } from './FakeKeyValueStore';
import { InMemorySqlite } from './InMemorySqlite';

export type TestPlatform = Platform &
  StandIns & {
    clock: FakeClock;
    keyValueStore: FakeKeyValueStore;
    secureStore: FakeKeyValueStore;
    sqlite: InMemorySqlite;
    /** Everything that was passed to `logError`. */
    loggedErrors: unknown[];
  };

/** Returns signed-out clients. They open no connection until a test uses them. */
export function createTestFirebase(): FirebaseClients {
  return connectToEmulators({ persistence: inMemoryPersistence, appName: randomUUID() });
}

/** Returns one simulated phone. Its ids are `${phoneName}-0001`, `${phoneName}-0002` and so on. */
export function createTestPlatform(phoneName = 'phone'): TestPlatform {
  const clock = new FakeClock();
  const loggedErrors: unknown[] = [];
  let idCount = 0;

  return {
    ...createStandIns({ clock, storage: new FakeKeyValueStore() }),
    clock,
    crypto: {
      createUuid: () => `${phoneName}-${String(++idCount).padStart(4, '0')}`,
      hashSha256: async (text) => createHash('sha256').update(text).digest('hex'),
    },
    datePicker: { presentation: 'inline', Picker: () => null },
    firebase: createTestFirebase(),
    keyValueStore: new FakeKeyValueStore(),
    secureStore: new FakeKeyValueStore(),
    sqlite: new InMemorySqlite(),
    loggedErrors,
    logError: (error) => void loggedErrors.push(error),
  };
}
