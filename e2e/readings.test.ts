import { expect, test } from './support/fixtures';

test('acceptance 3: 65 kg entered at 170 cm gives a BMI of 22.5', async ({ phone, page }) => {
  await phone.createHousehold([{ heightCm: 170 }]);

  await phone.tapButton('Enter a reading by hand');
  await phone.getField('Weight').fill('65');

  await expect(page.getByTestId('live-bmi')).toContainText('22.5');
  await phone.tapButton('Save reading');
  await expect(phone.getButton('BMI, 22.5, Healthy')).toBeVisible();
});

test('acceptance 4: 72.0 kg then 71.4 kg shows a delta of −0.6 kg', async ({ phone, page }) => {
  await phone.createHousehold();

  for (const weight of ['72.0', '71.4']) {
    await phone.tapButton('Add a reading');
    await phone.getField('Weight').fill(weight);
    await phone.tapButton('Save reading');
  }

  await expect(page.getByTestId('delta-weightKg-previous').getByLabel('−0.6 kg')).toBeVisible();
});

test('the tiles and comparisons fit a 390 by 844 pt screen without scrolling', async ({
  phone,
  page,
}) => {
  await phone.createSampleHousehold(5);

  const card = await page.getByTestId('comparison-card').boundingBox();
  const tabBar = await page.getByRole('tablist').boundingBox();

  expect(card.y + card.height).toBeLessThanOrEqual(tabBar.y);
});

test('the comparison columns keep their width in the layout for large text', async ({
  phone,
  page,
}) => {
  await page.setViewportSize({ width: 300, height: 844 });
  await phone.createSampleHousehold(5);

  const column = await page.getByTestId('delta-weightKg-week').boundingBox();

  expect(column.width).toBeGreaterThan(60);
});

test('History loads older pages while it scrolls', async ({ phone }) => {
  await phone.createSampleHousehold();
  await phone.addReading('Sam', { weightKg: 90, takenAt: Date.parse('2020-03-05T12:00:00Z') });
  await phone.openTab('History');

  await expect(async () => {
    await phone.scrollToEnd();
    await expect(phone.getButton(/^Mar 5, 2020/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('Reading detail compares with a reading that the user finds by date', async ({
  phone,
  page,
}) => {
  await phone.createHousehold();
  await phone.addReading('Sam', { weightKg: 90, takenAt: Date.parse('2020-03-05T12:00:00Z') });
  await phone.addReading('Sam', { weightKg: 81 });
  await phone.addReading('Sam', { weightKg: 80 });
  await phone.openTab('History');
  await phone.tapButton(/80\.0 kg/);

  await phone.tapButton(/^Compared with/);
  await phone.pickDateTime('Jump to a date', '2020-12-31');
  await phone.selectOption(/^Mar 5, 2020/);

  await expect(page.getByTestId('metric-row-weightKg')).toContainText('−10.0');
});
