import { millisecondsInDay } from 'date-fns/constants';

import { expect, test } from './support/fixtures';
import { sendStableFrame } from './support/scaleSteps';

const READING_TIMEOUT_MS = 10_000;

test('acceptance 1: a scale reading fills 11 tiles within 10 s and is in History', async ({
  phone,
  page,
}) => {
  await phone.createHousehold();
  await phone.pairScale();
  await expect(phone.getText('Scanning')).toBeVisible();

  await phone.stepOnScale({ weightKg: 76.4 });

  const tilesWithValues = page.getByTestId('metric-tile').and(page.getByLabel(/, \d/));
  await expect(tilesWithValues).toHaveCount(11, { timeout: READING_TIMEOUT_MS });
  await phone.openTab('History');
  await expect(page.getByTestId('history-row')).toHaveAccessibleName(/^Today Scale .* 76\.4 kg/);
});

test('acceptance 2: a reading without impedance shows only weight and BMI', async ({
  phone,
  page,
}) => {
  await phone.createHousehold();
  await phone.pairScale();

  await phone.stepOnScale({ weightKg: 70, impedanceOhm: null });

  await expect(phone.getText('Composition unavailable')).toBeVisible();
  await expect(page.getByTestId('metric-tile')).toHaveText([/Weight.*70\.0/, /BMI22\.1/]);
});

test('a new user signs up, pairs and keeps the first reading across an offline restart', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await phone.launchApp();
  await phone.tapButton('Create an account');
  await phone.getField('E-mail').fill(phone.credentials.email);
  await phone.getField('Password').fill(phone.credentials.password);
  await phone.tapButton('Create account');
  await phone.fillMemberForm('Sam');
  await phone.tapButton('Continue');

  await phone.tapButton('Pair your scale');
  await phone.tapButton('Step on');
  await phone.tapButton('Pair Etekcity Smart Fitness Scale');
  await phone.tapButton('Step on');
  await expect(page.getByTestId('metric-tile')).toHaveCount(11);

  const previewOrigin = new URL(page.url()).origin;
  await page.route(
    (url) => url.origin !== previewOrigin,
    (route) => route.abort(),
  );
  await phone.launchApp();
  await expect(phone.getButton('Weight, 76.4 kg')).toBeVisible();
});

test('a family that switched recognition on weighs in without touching the phone', async ({
  phone,
  page,
}) => {
  await phone.createHousehold([{ name: 'Sam' }, { name: 'Maya' }]);
  const takenAt = Date.now() - millisecondsInDay;
  await phone.addReading('Sam', { weightKg: 76.4, takenAt });
  await phone.addReading('Maya', { weightKg: 73.4, takenAt });
  await phone.pairScale();

  await sendStableFrame(phone, { weightKg: 58, impedanceOhm: 560 });
  await page.getByRole('switch', { name: 'Recognise us automatically' }).click();
  await phone.tapButton('Someone else');
  await phone.tapButton('Add a member');
  await phone.fillMemberForm('Jonas');
  await phone.tapButton('Save member');
  await expect(phone.getButton('Weight, 58.0 kg')).toBeVisible();

  for (const [name, weightKg] of Object.entries({ Maya: 73.2, Sam: 76.6, Jonas: 58.1 })) {
    await sendStableFrame(phone, { weightKg, impedanceOhm: 530 });
    await expect(phone.getButton(`Not ${name}?`)).toBeVisible();
    await expect(phone.getButton(`Weight, ${weightKg} kg`)).toBeVisible();
  }
});
