import { parseIsoDate } from '@/domain/time/localTime';
import { createReadingService } from '@/services/readings/readingService';
import { InMemorySqlite } from '@testing/InMemorySqlite';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { historyMigration } from './013_history';
import { listMonthsWithin } from '../monthQueries';
import { purgeReading } from '../readingQueries';
import { upsertReadings } from '../upsertReadings';

const DECEMBER = parseIsoDate('2026-12-01');
const JANUARY = parseIsoDate('2027-01-01');

it('totals the existing readings by their local month', async () => {
  const connection = await new InMemorySqlite().openConnection('migration.db');
  const takenAt = Date.parse('2027-01-01T02:00:00Z');
  await connection.executeScript(`
    CREATE TABLE members (id TEXT PRIMARY KEY);
    CREATE TABLE readings (member_id, taken_at, utc_offset_minutes, weight_kg, needs_confirmation, deleted);
    INSERT INTO members VALUES ('sam');
    INSERT INTO readings VALUES ('sam', ${takenAt}, -300, 70, 0, 0), ('sam', ${takenAt}, 540, 72, 0, 0),
      ('sam', ${takenAt}, 540, 30, 1, 0), ('sam', ${takenAt}, 540, 90, 0, 1);
    ${historyMigration}`);
  const sql = 'SELECT month, reading_count, confirmed_count, confirmed_grams FROM reading_months';
  expect(await connection.executeStatement(sql, [])).toEqual([
    [DECEMBER, 1, 1, 70_000],
    [JANUARY, 2, 1, 72_000],
  ]);
});

describe('the totals of a month with 70 kg and 72 kg', () => {
  let context, sam, service, reading;
  const listMonths = () =>
    context.database.read((db) => listMonthsWithin(db, sam.id, { min: DECEMBER, max: JANUARY }));

  beforeEach(async () => {
    context = await createTestContext();
    sam = await addMember(context);
    service = createReadingService(context);
    await addManualReading(context, sam, { weightKg: 70 });
    reading = await addManualReading(context, sam, { weightKg: 72 });
  });

  it('follow a reading that a download replaces', async () => {
    await context.database.write('sync', (db) =>
      upsertReadings(db, [{ ...reading, weightKg: 74 }]),
    );
    expect(await listMonths()).toMatchObject([{ readingCount: 2, averageKg: 72 }]);
  });

  it('follow a reading into another month', async () => {
    await service.editManualReading(reading.id, { takenAt: Date.parse('2026-12-15') });
    expect(await listMonths()).toMatchObject([{ averageKg: 70 }, { averageKg: 72 }]);
  });

  it('subtract a deleted reading once', async () => {
    await service.deleteReading(reading.id);
    await context.database.write('sync', (db) => purgeReading(db, reading.id));
    expect(await listMonths()).toMatchObject([{ readingCount: 1, averageKg: 70 }]);
  });

  it('include the weight of a reading once it is confirmed', async () => {
    const { id } = await addScaleReading(context, sam, { weightKg: 80, needsConfirmation: true });
    await service.confirmReading(id);
    expect(await listMonths()).toMatchObject([{ readingCount: 3, averageKg: 74 }]);
  });
});
