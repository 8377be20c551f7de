import { formatReportHtml } from '@/domain/report/reportHtml';
import { parseIsoDate } from '@/domain/time/localTime';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { loadReport } from './loadReport';
import { createReadingService } from '../readings/readingService';

const toReading = (time, weightKg) => ({ takenAt: Date.parse(time), weightKg });

/** The period starts on November 1, and holds readings from 80 to 76 kg. */
async function createHistory(profile = {}) {
  const context = await createTestContext();
  const member = await addMember(context, profile);
  await addScaleReading(context, member, toReading('2026-10-31T23:30', 90));
  await addScaleReading(context, member, toReading('2026-11-01T07:00', 80));
  await addScaleReading(context, member, toReading('2026-11-30T23:30', 79));
  const latest = await addManualReading(context, member, toReading('2026-12-15T07:00', 76));
  const loadData = () =>
    context.database.read((db) =>
      loadReport(db, member, parseIsoDate('2026-11-01'), context.clock.getTime()),
    );
  const formatHtml = async (massUnit = 'kg') =>
    formatReportHtml(await loadData(), {
      massUnit,
      includesNotes: true,
      today: parseIsoDate('2027-01-08'),
    });
  return { context, member, latest, loadData, formatHtml };
}

it('averages the readings of each local month in the period', async () => {
  const { months } = await (await createHistory()).loadData();
  expect(months).toMatchObject([
    { month: parseIsoDate('2026-11-01'), readingCount: 2, weightKg: 79.5 },
    { month: parseIsoDate('2026-12-01'), readingCount: 1, weightKg: 76, fatPct: null },
  ]);
});

it.each([
  ['an unconfirmed', { needsConfirmation: true }],
  ['a future', { takenAt: Date.parse('2028-01-08') }],
])('leaves out %s reading', async (_, fields) => {
  const { context, member, loadData } = await createHistory();
  const expectedReport = await loadData();
  await addScaleReading(context, member, fields);
  expect(await loadData()).toEqual(expectedReport);
});

it.each([
  ['kg', '−4.0 kg'],
  ['lb', '−8.8 lb'],
])('gives the change in %s and in percent', async (massUnit, expectedChange) => {
  const html = await (await createHistory()).formatHtml(massUnit);
  expect(html).toMatch(new RegExp(`${expectedChange}.*−5.0% of the start weight`));
});

it('counts the readings of each origin', async () => {
  expect(await (await createHistory()).formatHtml()).toContain(
    '1 entered by hand, 2 measured at home',
  );
});

it('names the formula of the estimates', async () => {
  expect(await (await createHistory()).formatHtml()).toMatch(
    /Body fat is an estimate.*formula: Standard/,
  );
});

it('says when the formula changed', async () => {
  const { context, member, formatHtml } = await createHistory();
  await addScaleReading(context, { ...member, formula: 'jebb' });
  expect(await formatHtml()).toContain('The formula changed in this period');
});

it('gives the height of a BMI that used another one', async () => {
  const { context, member, formatHtml } = await createHistory();
  await addScaleReading(context, { ...member, heightCm: 170 }, { weightKg: 65 });
  expect(await formatHtml()).toContain('BMI 22.5 at 170 cm');
});

it('has no body fat for a child', async () => {
  expect(await (await createHistory({ birthDate: '2012-01-01' })).formatHtml()).not.toContain(
    'Body fat',
  );
});

it('keeps a name as text', async () => {
  expect(await (await createHistory({ name: '<b>Sam & Co' })).formatHtml()).toContain(
    '<h1>&lt;b&gt;Sam &amp; Co</h1>',
  );
});

it('keeps a note as text', async () => {
  const { context, latest, formatHtml } = await createHistory();
  await createReadingService(context).saveNote(latest.id, '<img src=x> < 80');
  expect(await formatHtml()).toContain('<td>&lt;img src=x&gt; &lt; 80</td>');
});
