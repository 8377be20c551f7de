/** Opens what release 1.0 stored on a phone. emulator-tests/release/ does the same for Firestore. */
import { listExportPeriods } from '@/db/exportQueries';
import { listMembers } from '@/db/memberQueries';
import { readings } from '@/db/schema/readings';
import { getBackupCounts } from '@/db/sync/queueQueries';
import { parseReadingsCsv } from '@/domain/csv/parseReadingsCsv';
import { pickComposition } from '@/domain/metrics/metrics';
import storage from '@testing/release-1.0/storage.json';
import {
  installReleaseData,
  readReleaseFile,
  RELEASE_ACCOUNT,
  RELEASE_PASSCODE,
} from '@testing/releaseFixtures';
import { createTestContext } from '@testing/testContext';
import { createTestPlatform } from '@testing/testPlatform';

import { getDatabaseFileName } from './account/accountDatabase';
import { startAccountServices } from './accountServices';

/** A counter of export_jobs that no later release reads. */
const DROPPED_COLUMN = 'write_count';

let platform;

beforeEach(async () => {
  platform = createTestPlatform();
  platform.network.setState({ isOnline: false });
  await installReleaseData(platform);
});

it('keeps every value of every table', async () => {
  const connection = await platform.sqlite.openConnection(getDatabaseFileName(RELEASE_ACCOUNT.id));
  const selectRows = (sql) => connection.executeStatement(sql, []);
  const columnsByTable = await selectRows(`
    SELECT tables.name, group_concat(columns.name) FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
    WHERE tables.type = 'table' AND columns.name <> '${DROPPED_COLUMN}' GROUP BY tables.name`);
  const queries = columnsByTable.map(
    ([table, columns]) => `SELECT ${columns} FROM ${table} ORDER BY 1`,
  );
  const originalRows = await Promise.all(queries.map(selectRows));

  await createTestContext(platform, RELEASE_ACCOUNT);
  expect(await Promise.all(queries.map(selectRows))).toEqual(originalRows);
});

it('keeps the offline changes queued', async () => {
  const { database } = await createTestContext(platform, RELEASE_ACCOUNT);
  expect(await database.read(getBackupCounts)).toMatchObject({
    pendingCount: 4,
    unconfirmedCount: 1,
    isRestorePending: false,
  });
});

describe('the services', () => {
  let services;

  beforeEach(async () => {
    services = await startAccountServices(await createTestContext(platform, RELEASE_ACCOUNT));
  });
  afterEach(() => services.close());

  function listReadings() {
    return services.database.read((db) =>
      db.select().from(readings).orderBy(readings.memberId, readings.takenAt),
    );
  }

  it('start without an error', () => {
    expect(platform.loggedErrors).toEqual([]);
  });

  it('give the members the defaults of the later fields', async () => {
    const defaults = { formula: 'standard', hidesNumbers: false, calibration: null };
    expect(await services.database.read(listMembers)).toMatchObject([
      { name: 'Sam', ...defaults },
      { name: 'Maya', ...defaults },
    ]);
  });

  it('attribute only the readings with estimates to the standard formula', async () => {
    const rows = await listReadings();
    expect(rows.map(({ formula }) => formula)).toEqual(
      rows.map(({ formulaVersion }) => formulaVersion && 'standard'),
    );
  });

  it('read every setting', () => {
    const storedJson = storage.keyValueStore[`settings.${RELEASE_ACCOUNT.id}`];
    expect(services.settings.getState()).toMatchObject(JSON.parse(storedJson));
  });

  it('keep the scale paired', () => {
    expect(services.scale.getState().device).toMatchObject(
      JSON.parse(storage.keyValueStore.scaleDevice),
    );
  });

  it('accept the passcode', async () => {
    await services.lock.loadPasscode();
    expect(await services.lock.submitPasscode(RELEASE_PASSCODE)).toBe(true);
  });

  it('have the same readings as the CSV export', async () => {
    const exportedReadings = (await listReadings()).filter(
      (row) => !row.deleted && !row.needsConfirmation,
    );
    expect(parseReadingsCsv(readReleaseFile('export.csv')).rows).toMatchObject(
      exportedReadings.map((reading) => {
        const {
          takenAt,
          utcOffsetMinutes,
          weightKg,
          source,
          heightCm,
          impedanceOhm,
          formulaVersion,
        } = reading;
        const origin = { source, impedanceOhm, formulaVersion };
        return {
          takenAt,
          utcOffsetMinutes,
          weightKg,
          heightCm,
          ...pickComposition(reading),
          origin,
        };
      }),
    );
  });
});

it('starts the export period at the first exported reading', async () => {
  const { database } = await createTestContext(platform, RELEASE_ACCOUNT);
  expect(await database.read(listExportPeriods)).toEqual([
    { destination: 'healthStore', memberId: 'old-0001', startedAt: 1772799180000 },
  ]);
});
