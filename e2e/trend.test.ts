import { expect, test } from './support/fixtures';
import { addPastReadings, getChart } from './support/trendSteps';

test('acceptance 5: AM/PM plots a 07:00 and a 21:00 reading in separate series', async ({
  phone,
}) => {
  await phone.createHousehold();
  await addPastReadings(phone, 'Sam', [
    { daysAgo: 1, hour: 7, weightKg: 76.4 },
    { daysAgo: 1, hour: 21, weightKg: 77.2 },
  ]);
  await phone.openTab('Trend');
  await expect(phone.getText('Not enough data')).toBeVisible();

  await phone.selectOption('AM/PM');

  await expect(getChart(phone)).toHaveAccessibleName(
    /AM: 1 point, 76\.4 kg on (.+)\. PM: 1 point, 77\.2 kg on \1\./,
  );
  await getChart(phone).click();
  await expect(phone.getText(/, 7:00\sAM$/)).toBeVisible();
  await expect(phone.getText(/, 9:00\sPM$/)).toBeVisible();
});

test('an earlier period stays after a visit to another tab', async ({ phone }) => {
  await phone.createSampleHousehold(45);
  await phone.tapButton(/^Body fat, /);
  await phone.tapButton('Previous period');
  await expect(phone.getButton('Next period')).toBeEnabled();

  await phone.openTab('Measurement');
  await phone.openTab('Trend');
  await phone.selectOption('BMI');

  await expect(getChart(phone)).toHaveAccessibleName(/^BMI, /);
  await expect(phone.getButton('Next period')).toBeEnabled();
});

test('a tile opens its metric again after another metric was chosen', async ({ phone }) => {
  await phone.createSampleHousehold(10);
  await phone.tapButton(/^Body fat, /);
  await phone.selectOption('BMI');
  await expect(getChart(phone)).toHaveAccessibleName(/^BMI, /);

  await phone.openTab('Measurement');
  await phone.tapButton(/^Body fat, /);

  await expect(getChart(phone)).toHaveAccessibleName(/^Body fat, /);
});
