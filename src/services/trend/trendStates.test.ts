import { millisecondsInDay } from 'date-fns/constants';
import { sql } from 'drizzle-orm';

import { purgeReading } from '@/db/readingQueries';
import { upsertReadings } from '@/db/upsertReadings';
import type { Member } from '@/domain/members/member';
import { ALL_DAYS } from '@/domain/trend/dailyWeights';
import { addTrendStates } from '@/domain/trend/trendModel';
import { addScaleReading, type TestContext } from '@testing/testContext';
import { addDailyReadings, createWeightHistory } from '@testing/weightHistory';

import { loadTrendDays } from './trendStates';
import { removeReading, updateReading } from '../readings/readingChanges';

async function loadTrendWeights({ database, clock }: TestContext, member: Member) {
  const days = await database.read((db) => loadTrendDays(db, member.id, ALL_DAYS, clock.getTime()));
  return days.map(({ trendKg }) => trendKg);
}

/** Returns matchers for the trend of one weight a day, calculated without the cache. */
function getExpectedTrend(weightsKg: number[]) {
  const states = addTrendStates(weightsKg.map((weightKg, day) => ({ day, weightKg })));
  return states.map(({ trendKg }) => expect.closeTo(trendKg, 9));
}

/** Three days at 80, 79 and 78 kg, whose states are cached. */
async function createCachedHistory() {
  const history = await createWeightHistory([80, 79, 78]);
  await loadTrendWeights(history.context, history.member);
  return history;
}

describe('loadTrendDays', () => {
  it('continues from the cached states after a new reading', async () => {
    const { context, member } = await createCachedHistory();
    await addDailyReadings(context, member, [77.5]);
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 78, 77.5]));
  });

  it('replaces the weight of a day with its later reading', async () => {
    const { context, member } = await createCachedHistory();
    context.clock.advanceTime(60_000);
    await addScaleReading(context, member, { weightKg: 79.4 });
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 79.4]));
  });

  it('follows a deleted reading', async () => {
    const { context, member, readings } = await createCachedHistory();
    await context.database.write('user', (db) => removeReading(db, context, readings[0]));
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([79, 78]));
  });

  it('follows a purged reading', async () => {
    const { context, member, readings } = await createCachedHistory();
    await context.database.write('sync', (db) => purgeReading(db, readings[0].id));
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([79, 78]));
  });

  it('follows a reading that moves to an earlier day', async () => {
    const { context, member, readings } = await createCachedHistory();
    const takenAt = readings[0].takenAt - millisecondsInDay;
    await context.database.write('user', (db) =>
      updateReading(db, context, readings[2], { takenAt }),
    );
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([78, 80, 79]));
  });

  it('follows a bulk write', async () => {
    const { context, member, readings } = await createCachedHistory();
    await context.database.write('sync', (db) =>
      upsertReadings(db, [{ ...readings[0], weightKg: 79.5 }]),
    );
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([79.5, 79, 78]));
  });

  it('is complete after a refresh that failed halfway', async () => {
    const { context, member } = await createWeightHistory([80, 79, 78]);
    const runStatement = (statement) => context.database.read((db) => db.run(statement));
    await runStatement(sql`
      create trigger fail_insert before insert on trend_states when new.weight_kg = 79
      begin select raise(abort, 'disk I/O error'); end`);
    await expect(loadTrendWeights(context, member)).rejects.toThrow();
    await runStatement(sql`drop trigger fail_insert`);
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 78]));
  });

  it('is unchanged after a delete that was rolled back', async () => {
    const { context, member, readings } = await createCachedHistory();
    const write = context.database.write('user', async (db) => {
      await removeReading(db, context, readings[0]);
      await loadTrendDays(db, member.id, ALL_DAYS, context.clock.getTime());
      throw new Error('Interrupted before the commit');
    });
    await expect(write).rejects.toThrow('Interrupted');
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 78]));
  });

  it('leaves out an unconfirmed reading', async () => {
    const { context, member } = await createCachedHistory();
    context.clock.advanceTime(60_000);
    await addScaleReading(context, member, { weightKg: 31, needsConfirmation: true });
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 78]));
  });

  it('leaves out a reading from a clock that was a year ahead', async () => {
    const { context, member } = await createCachedHistory();
    const takenAt = context.clock.getTime() + 365 * millisecondsInDay;
    await addScaleReading(context, member, { weightKg: 90, takenAt });
    expect(await loadTrendWeights(context, member)).toEqual(getExpectedTrend([80, 79, 78]));
  });
});
