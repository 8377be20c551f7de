import fc from 'fast-check';

import { listReadingsAfter } from '@/db/csvQueries';
import { parseReadingsCsv } from '@/domain/csv/parseReadingsCsv';
import { suggestMember } from '@/domain/import/people';
import { exportCsvText, importCsvText } from '@testing/csvTransfer';
import { TEST_TIME } from '@testing/FakeClock';
import { recordQueryPlans } from '@testing/queryPlans';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { previewCsv } from './previewCsv';
import { importRows } from '../import/importRows';
import { BATCH_ROW_COUNT } from '../progress';
import { createReadingService } from '../readings/readingService';

describe('an export', () => {
  let context;
  let sam;

  beforeEach(async () => {
    context = await createTestContext();
    sam = await addMember(context);
    await addScaleReading(context, sam);
    await addScaleReading(context, await addMember(context, { name: 'Maya' }));
  });

  async function exportNames(memberId) {
    const text = await exportCsvText(context, memberId);
    return parseReadingsCsv(text).rows.map(({ personName }) => personName);
  }

  it('of everyone holds each member’s readings', async () => {
    expect(await exportNames(null)).toEqual(['Sam', 'Maya']);
  });

  it('of one member holds no other readings', async () => {
    expect(await exportNames(sam.id)).toEqual(['Sam']);
  });

  it('is named after the member and the day', async () => {
    await exportCsvText(context, sam.id);
    expect(context.files.store.getState().sharedFile.name).toBe('Barefoot-Sam-2027-01-08.csv');
  });

  it('omits unconfirmed readings', async () => {
    await addScaleReading(context, sam, { weightKg: 60, needsConfirmation: true });
    expect(await exportNames(sam.id)).toEqual(['Sam']);
  });

  it('continues across pages of readings with the same time', async () => {
    const lines = Array.from(
      { length: BATCH_ROW_COUNT + 1 },
      (_, index) => `2025-03-17,${60_000 + index}`,
    );
    await importCsvText(context, sam, ['Date,Weight (g)', ...lines].join('\n'));
    expect(await exportNames(sam.id)).toHaveLength(lines.length + 1);
  });

  it('reads each page by an index range', async () => {
    const plans = await recordQueryPlans(context, () => exportCsvText(context, sam.id));
    expect(plans.at(-1)).toMatch(/^SEARCH .*\(member_id=\? AND \(taken_at,created_at,id\)>.*$/);
  });
});

describe('the round trip', () => {
  const PROPERTY_OPTIONS = { seed: 551, numRuns: 20 };
  const nameArbitrary = fc.oneof(
    fc.constantFrom('Sam', '=1+1'),
    fc.string({ unit: 'grapheme', maxLength: 8 }).map((name) => name.trim() || 'Sam'),
  );
  const measurementArbitrary = fc.record({
    isFromScale: fc.boolean(),
    noteText: fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })),
    takenAt: fc.integer({ min: Date.parse('1990-01-01'), max: TEST_TIME }),
    utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 345, 840),
    weightKg: fc.integer({ min: 50_000, max: 2_500_000 }).map((value) => value / 10_000),
    impedanceOhm: fc.option(fc.integer({ min: 1, max: 1499 })),
    fatPct: fc.option(fc.integer({ min: 300, max: 7500 }).map((value) => value / 100)),
    bmrKcal: fc.option(fc.integer({ min: 300, max: 5000 })),
  });
  const measurementsArbitrary = fc.uniqueArray(measurementArbitrary, {
    minLength: 1,
    selector: ({ takenAt }) => Math.floor(takenAt / 1000),
  });
  const householdArbitrary = fc.array(
    fc.record({ name: nameArbitrary, measurements: measurementsArbitrary }),
    { minLength: 1, maxLength: 4 },
  );

  async function createAccount(household, heightCm) {
    const context = await createTestContext();
    const members = [];
    for (const { name, measurements = [] } of household) {
      const member = await addMember(context, { name, heightCm });
      members.push(member);
      for (const measurement of measurements) {
        const addReading = measurement.isFromScale ? addScaleReading : addManualReading;
        const { id } = await addReading(context, member, measurement);
        await createReadingService(context).saveNote(id, measurement.noteText);
      }
    }
    return { context, members };
  }

  async function transferReadings(source, { context, members }) {
    const text = await exportCsvText(source.context, null);
    const { people } = await previewCsv(context, text);
    const assignments = people.map((person) => ({
      memberId: suggestMember(person, people.length, { members }).id,
      rows: person.rows,
    }));
    return importRows(context, { importSource: 'file', sourceName: 'export.csv', assignments });
  }

  function listValuesByMember({ context, members }) {
    return Promise.all(
      members.map(async (member) => {
        const readings = await context.database.read((db) =>
          listReadingsAfter(db, member.id, undefined, 100),
        );
        return readings.map(
          ({
            id,
            memberId,
            createdAt,
            updatedAt,
            revision,
            noteUpdatedAt,
            importSource,
            ...values
          }) => values,
        );
      }),
    );
  }

  it('into the same account adds nothing', async () => {
    const property = fc.asyncProperty(householdArbitrary, async (household) => {
      const account = await createAccount(household, 178);
      expect((await transferReadings(account, account)).addedCount).toBe(0);
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('into an empty account restores every value and local time', async () => {
    const property = fc.asyncProperty(householdArbitrary, async (household) => {
      const source = await createAccount(household, 177.8);
      const target = await createAccount(
        household.map(({ name }) => ({ name })),
        150,
      );
      await transferReadings(source, target);
      expect(await listValuesByMember(target)).toEqual(await listValuesByMember(source));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
