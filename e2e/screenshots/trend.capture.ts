import type { MemberFields } from '@/domain/members/member';

import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import {
  addPastReadings,
  createOfflineHousehold,
  dragAcrossChart,
  getChart,
} from '../support/trendSteps';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

async function changeChart(phone: Phone, performChange: () => Promise<void>): Promise<void> {
  const previousSummary = await getChart(phone).getAttribute('aria-label');
  await performChange();
  await expect(getChart(phone)).not.toHaveAccessibleName(String(previousSummary));
}

async function captureOptions(phone: Phone, name: string, options: string[]): Promise<void> {
  for (const option of options) await changeChart(phone, () => phone.selectOption(option));
  await phone.saveScreenshot(`trend-${name}`);
}

async function captureDrag(phone: Phone, name: string): Promise<void> {
  await dragAcrossChart(phone, 0.36);
  await phone.saveScreenshot(`trend-${name}`);
  await phone.page.mouse.up();
}

test('ranges and metrics', async ({ phone }) => {
  test.slow();
  await createOfflineHousehold(phone);
  await phone.openTab('Trend');
  await expect(getChart(phone)).toBeVisible();
  await phone.saveScreenshot('trend-30-days');
  await captureDrag(phone, '30-days-drag');
  await captureOptions(phone, '7-days', ['7 days']);
  await captureOptions(phone, '90-days', ['90 days']);
  await captureOptions(phone, 'all', ['All']);
  await captureOptions(phone, '1-year', ['1 year']);
  await captureOptions(phone, 'am-pm-1-year', ['AM/PM']);
  await phone.updateSettings({ themeColour: 'violet' });
  await captureOptions(phone, 'am-pm-7-days', ['7 days']);
  await captureDrag(phone, 'am-pm-drag');
  await phone.updateSettings({ themeColour: 'orange', massUnit: 'st' });
  await captureOptions(phone, 'unit-stones-am-pm', ['30 days']);
  await phone.updateSettings({ themeColour: 'teal' });
  await captureOptions(phone, 'unit-stones', ['Daily']);
  await phone.updateSettings({ massUnit: 'kg' });
  await captureOptions(phone, 'metric-visceral-fat', ['Visceral fat']);
  await changeChart(phone, () => phone.tapButton('Previous period'));
  await captureOptions(phone, 'metric-bmr-with-gap', ['BMR']);
  await captureOptions(phone, 'metric-body-fat', ['Body fat', '90 days']);
  await phone.scrollToEnd();
  await phone.saveScreenshot('trend-metric-guide');
});

test('few readings', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME }]);
  await phone.openTab('Trend');
  await expect(phone.getText('Not enough data')).toBeVisible();
  await phone.saveScreenshot('trend-few-empty');

  const addFlatReadings = (days: number[]): Promise<void> =>
    addPastReadings(
      phone,
      LONG_NAME,
      days.map((daysAgo) => ({ daysAgo, weightKg: 80 })),
    );
  await addFlatReadings([45, 20]);
  await expect(phone.getText(/just one day/)).toBeVisible();
  await phone.saveScreenshot('trend-few-one-point');
  await addFlatReadings([6]);
  await expect(getChart(phone)).toBeVisible();
  await phone.saveScreenshot('trend-few-two-flat-points');
  await addFlatReadings([18, 15, 14, 10, 9, 3, 1]);
  await addPastReadings(phone, LONG_NAME, [{ daysAgo: 12, weightKg: 250 }]);
  await phone.updateSettings({ massUnit: 'lb' });
  await expect(phone.getText('551.2')).toBeVisible();
  await phone.saveScreenshot('trend-few-outlier-in-pounds');
});

test('a changed formula and hidden numbers', async ({ phone }) => {
  await phone.createAccount();
  const { id } = await phone.page.evaluate(() => preview.addMember());
  const editMember = (change: Partial<MemberFields>): Promise<void> =>
    phone.page.evaluate(
      async (edit) => (await preview.getServices()).members.editMember(edit.id, edit.change),
      { id, change },
    );
  const weighIns = Array.from({ length: 20 }, (_, daysAgo) => ({
    daysAgo,
    weightKg: 76 + Math.sin(daysAgo) / 2,
  }));
  await addPastReadings(phone, 'Sam', weighIns.slice(8));
  await editMember({ formula: 'jebb' });
  await addPastReadings(phone, 'Sam', weighIns.slice(1, 8));
  await phone.tapButton(/^Body fat, /);
  await expect(phone.getText('Formula changed').last()).toBeVisible();
  await phone.saveScreenshot('trend-method-change');

  await editMember({ hidesNumbers: true });
  await expect(getChart(phone)).toBeHidden();
  await phone.saveScreenshot('trend-state-hidden');
});

test('loading and error', async ({ phone }) => {
  await phone.createHousehold();
  await phone.setOnline(false);
  // Database callbacks run one at a time, so the screen's query waits for this one.
  const lock = await phone.page.evaluateHandle(async () => {
    const { database } = await preview.getServices();
    const deferred = Promise.withResolvers<void>();
    void database.read(async (db) => {
      await deferred.promise;
      await db.run('alter table readings rename to unavailable');
    });
    return deferred;
  });
  await phone.openTab('Trend');
  await phone.saveScreenshot('trend-state-loading', { isLoading: true });

  await lock.evaluate(({ resolve }) => resolve());
  await expect(phone.getButton('Try again')).toBeVisible();
  await phone.saveScreenshot('trend-state-error');
});
