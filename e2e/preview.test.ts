import { expect, test } from './support/fixtures';

test('the preview opens its database once another tab has closed it', async ({
  phone,
  page,
  context,
}) => {
  await phone.createHousehold();
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.waitForFunction(() => 'preview' in globalThis);

  await page.close();

  await expect(secondTab.getByText('No readings yet')).toBeVisible();
});

test('the preview uses the write-ahead log that the app requests', async ({ phone, page }) => {
  await phone.createHousehold();

  const rows = await page.evaluate(async () => {
    const { database } = await preview.getServices();
    return database.read((db) => db.values('PRAGMA journal_mode'));
  });

  expect(rows).toEqual([['wal']]);
});

test('the control panel opens in a narrow window', async ({ phone }) => {
  await phone.launchApp();
  await phone.page.getByTestId('control-panel-handle').click();
  await expect(phone.getButton('Step on')).toBeVisible();
});
