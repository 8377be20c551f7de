import { createReadingService } from '@/services/readings/readingService';
import { importCsvText } from '@testing/csvTransfer';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { findMemberRow } from './householdQueries';
import { applyMemberTombstone, reassignOrphanedReadings } from './orphanedReadings';
import { countReadings, findLatestReading, listUnconfirmedReadings } from '../readingQueries';

let context, sam;

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

function downloadTombstone(member) {
  return context.database.write('sync', async (db) => {
    await applyMemberTombstone(db, member.id);
    await reassignOrphanedReadings(db);
  });
}

it('recalculates an unconfirmed reading for the remaining member', async () => {
  const maya = await addMember(context, { heightCm: 160 });
  const { id } = await addScaleReading(context, sam, { weightKg: 64, needsConfirmation: true });
  await downloadTombstone(sam);
  expect(await context.database.read(listUnconfirmedReadings)).toMatchObject([
    { id, memberId: maya.id, bmi: 25 },
  ]);
});

it('counts a kept reading for the remaining member', async () => {
  const maya = await addMember(context);
  await addManualReading(context, sam);
  await downloadTombstone(sam);
  expect(await context.database.read((db) => countReadings(db, maya.id))).toBe(1);
});

describe('an imported reading that was not uploaded', () => {
  beforeEach(async () => {
    await addMember(context);
    await importCsvText(context, sam, 'Date,Weight (kg)\n2025-03-17 06:45,80');
  });

  it('is deleted with its member', async () => {
    await downloadTombstone(sam);
    expect(await context.database.read(listUnconfirmedReadings)).toEqual([]);
  });

  it('is kept if it was edited since', async () => {
    const { id } = await context.database.read((db) =>
      findLatestReading(db, sam.id, context.clock.getTime()),
    );
    await createReadingService(context).saveNote(id, 'Holiday');
    await downloadTombstone(sam);
    expect(await context.database.read(listUnconfirmedReadings)).toMatchObject([
      { note: 'Holiday' },
    ]);
  });
});

it('purges the deleted member', async () => {
  await addMember(context);
  await downloadTombstone(sam);
  expect(await context.database.read((db) => findMemberRow(db, sam.id))).toBeUndefined();
});

it('keeps the last member’s reading until another member is added', async () => {
  await addManualReading(context, sam);
  await downloadTombstone(sam);
  const maya = await addMember(context);
  expect(await context.database.read(listUnconfirmedReadings)).toMatchObject([
    { memberId: maya.id },
  ]);
});
