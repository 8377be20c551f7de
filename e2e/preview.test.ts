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
