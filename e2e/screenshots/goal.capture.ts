import { expect, test } from '../support/fixtures';
import { addPastReadings, getChart } from '../support/trendSteps';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';
/** From 108.8 kg to about 84 kg in 13 months, with a weigh-in every other day. */
const LONG_LOSS = Array.from({ length: 196 }, (_, index) => ({
  daysAgo: 390 - 2 * index,
  hour: 0,
  weightKg: 94.8 + 14 * Math.exp(-index / 45) - 0.056 * index + 0.3 * Math.sin(index * 2.1),
}));

test('a goal under way', async ({ phone }) => {
  await phone.createSampleHousehold(110);
  await expect(phone.getButton(/% of goal/)).toBeVisible();
  await phone.saveScreenshot('goal-measurement-progress');
  await phone.tapButton(/% of goal/);
  await phone.saveScreenshot('goal-progress');

  await phone.tapButton('Edit goal');
  await phone.saveScreenshot('goal-edit');
  await phone.getField('Target weight').fill('300');
  await phone.tapButton('Save goal');
  await phone.saveScreenshot('goal-invalid');
  await phone.tapButton('Clear goal');
  await phone.saveScreenshot('goal-clear');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');
  await phone.tapButton('Back');

  await phone.scrollToEnd();
  await phone.addReading('Sam', { weightKg: 73 });
  await expect(phone.getText('Goal reached')).toBeInViewport();
  await phone.saveScreenshot('goal-measurement-banner');
  await phone.updateSettings({ massUnit: 'st' });
  await phone.tapButton(/% of goal/);
  await phone.saveScreenshot('goal-reached-in-stones');
});

test('a new goal with an earlier start', async ({ phone }) => {
  test.slow();
  await phone.createHousehold([{ name: LONG_NAME }]);
  await phone.setOnline(false);
  await phone.openTab('Account');
  await addPastReadings(phone, LONG_NAME, LONG_LOSS);
  await phone.openTab('Measurement');
  await phone.saveScreenshot('goal-measurement-unset');
  await phone.tapButton('Set a goal');
  await phone.saveScreenshot('goal-unset');

  await phone.getField('Target weight').fill('75');
  await phone.tapButton('Save goal');
  await expect(phone.getText('Goal saved')).toBeVisible();
  await expect(phone.getText('Goal saved')).toBeHidden();
  await phone.saveScreenshot('goal-measurement-not-started');
  await phone.tapButton(/Starts with your next weigh-in/);
  await phone.saveScreenshot('goal-not-started');

  await phone.tapButton('Change the start date');
  await phone.pickDateTime('Start date', '2020-01-01');
  await phone.tapButton('Save goal');
  await expect(phone.getText('Goal saved')).toBeVisible();
  await expect(phone.getText('Goal saved')).toBeHidden();
  await phone.saveScreenshot('goal-long');
  await phone.tapButton(/^Show all/);
  await phone.scrollToEnd();
  await phone.saveScreenshot('goal-long-all-months');
  await phone.tapButton('Back');
  await phone.openTab('Trend');
  await expect(getChart(phone)).toBeVisible();
  await phone.saveScreenshot('goal-long-trend');
});
