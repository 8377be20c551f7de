import { addManualReading, addMember, createTestContext } from '@testing/testContext';

import { listMembers } from './memberQueries';
import { alarms } from './schema/alarms';
import { members } from './schema/members';
import { upsertReadings } from './upsertReadings';

it.each([
  ['an update', (db) => db.update(members).set({ name: 'Maya' }), ['members']],
  ['a delete', (db) => db.delete(alarms), ['alarms']],
  ['an insert from an sql template', (db, reading) => upsertReadings(db, [reading]), ['readings']],
  ['a select', (db) => listMembers(db), []],
])('names the written tables after %s', async (_, runQuery, expectedNames) => {
  const context = await createTestContext();
  const reading = await addManualReading(context, await addMember(context));
  const commits = [];
  context.database.subscribe((commit) => commits.push(commit));
  await context.database.write('local', (db) => runQuery(db, reading));
  expect(commits).toEqual([{ origin: 'local', tableNames: new Set(expectedNames) }]);
});
