import { openCompletedBackup } from './support/backupSteps';
import { expect, test } from './support/fixtures';

test('a recalculation with another formula reaches a second phone', async ({
  phone,
  otherPhone,
}) => {
  await phone.createHousehold();
  await phone.addReading('Sam', { weightKg: 76.4 });
  await otherPhone.launchApp();
  await otherPhone.signIn(phone.credentials);
  const standardLabel = await otherPhone.getButton(/^Body fat, /).getAttribute('aria-label');

  await phone.tapButton(/^Body composition is an estimate/);
  await phone.selectOption(/^Athlete/);
  await phone.tapButton('Save');
  await phone.tapButton('Recalculate 1 reading');

  const tile = phone.getButton(/^Body fat, /);
  await expect(tile).not.toHaveAccessibleName(standardLabel);
  const athleteLabel = await tile.getAttribute('aria-label');
  await openCompletedBackup(phone);
  await otherPhone.launchApp();
  await expect(otherPhone.getButton(athleteLabel)).toBeVisible();
});

test('all tiles, the trend row and nine deltas fit above the tab bar', async ({ phone }) => {
  await phone.createSampleHousehold();
  await expect(phone.getButton(/a week/)).toBeVisible();

  const card = await phone.page.getByTestId('comparison-card').boundingBox();
  const tabBar = await phone.page.getByRole('tablist').boundingBox();

  expect(card.y + card.height).toBeLessThanOrEqual(tabBar.y);
});
