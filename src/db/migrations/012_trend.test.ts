import { ALL_DAYS } from '@/domain/trend/dailyWeights';
import { createReadingService } from '@/services/readings/readingService';
import { loadTrendDays } from '@/services/trend/trendStates';
import { recordQueryPlans } from '@testing/queryPlans';
import { createWeightHistory } from '@testing/weightHistory';

import { members } from '../schema/members';
import { trendStates } from '../schema/trendStates';
import { listNoteMarkers } from '../trendQueries';

async function createFiveCachedDays() {
  const { context, member, readings } = await createWeightHistory([80, 80, 80, 80, 80]);
  const { clock, database } = context;
  await database.read((db) => loadTrendDays(db, member.id, ALL_DAYS, clock.getTime()));
  const readStates = () => database.read((db) => db.select().from(trendStates));
  return { context, member, readings, readStates };
}

it('keeps the cached states of the days well before a deleted reading', async () => {
  const { context, readings, readStates } = await createFiveCachedDays();
  await createReadingService(context).deleteReading(readings[4].id);
  expect(await readStates()).toHaveLength(3);
});

it('keeps every cached state when a note changes', async () => {
  const { context, readings, readStates } = await createFiveCachedDays();
  await createReadingService(context).saveNote(readings[0].id, 'New job');
  expect(await readStates()).toHaveLength(5);
});

it('erases the cached weights with the household', async () => {
  const { context, readStates } = await createFiveCachedDays();
  await context.database.write('local', (db) => db.delete(members));
  expect(await readStates()).toEqual([]);
});

it('finds notes without visiting other readings', async () => {
  const { context, member } = await createFiveCachedDays();
  const plans = await recordQueryPlans(context, () =>
    context.database.read((db) => listNoteMarkers(db, member.id, ALL_DAYS)),
  );
  expect(plans).toEqual([expect.stringContaining('readings_with_note')]);
});
