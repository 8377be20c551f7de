import { sql } from 'drizzle-orm';

import { listMembers } from '@/db/memberQueries';
import { members } from '@/db/schema/members';
import { addMember, createTestContext } from '@testing/testContext';

import { MIN_BULK_ROW_COUNT, writeInBulk } from './writeInBulk';

let context;

beforeEach(async () => {
  context = await createTestContext();
});

async function getJournalMode(db) {
  const [[mode]] = await db.values(sql`pragma journal_mode`);
  return mode;
}

it('runs a large transaction without the write-ahead log', async () => {
  expect(await writeInBulk(context, MIN_BULK_ROW_COUNT, getJournalMode)).toBe('delete');
});

describe('after a failure', () => {
  beforeEach(async () => {
    await addMember(context);
    const write = writeInBulk(context, MIN_BULK_ROW_COUNT, async (db) => {
      await db.delete(members);
      throw new Error('Disk full');
    });
    await expect(write).rejects.toThrow('Disk full');
  });

  it('has changed nothing', async () => {
    expect(await context.database.read(listMembers)).toHaveLength(1);
  });

  it('has restored the write-ahead log', async () => {
    expect(await context.database.read(getJournalMode)).toBe('wal');
  });
});
