import { expect, test } from './support/fixtures';

test('acceptance 6: a 4th and a 5th member are saved and selectable', async ({ phone }) => {
  await phone.createHousehold([{ name: 'Sam' }, { name: 'Maya' }, { name: 'Leo' }]);

  await phone.openTab('Account');
  for (const name of ['Rosa', 'Theo']) {
    await phone.tapButton('Add a member');
    await phone.fillMemberForm(name);
    await phone.tapButton('Save member');
  }
  await expect(phone.getText('5 members')).toBeVisible();

  await phone.launchApp();
  for (const name of ['Rosa', 'Theo']) {
    await phone.tapButton(/^Member:/);
    await phone.selectOption(name);
    await expect(phone.getButton(`Member: ${name}`)).toBeVisible();
  }
});

test('a member who is added from the switcher becomes the selected one', async ({ phone }) => {
  await phone.createHousehold();
  await phone.tapButton('Member: Sam');

  await phone.tapButton('Add a member');
  await phone.fillMemberForm('Jonas');
  await phone.tapButton('Save member');

  await expect(phone.getButton('Member: Jonas')).toBeVisible();
});

test('a reading moves to a member who is added from its dialog', async ({ phone, page }) => {
  await phone.createHousehold();
  await phone.addReading('Sam', { weightKg: 76.4 });
  await phone.openTab('History');
  await page.getByTestId('history-row').click();
  await phone.tapButton('Move to another member');

  await phone.tapButton('Add a member');
  await phone.fillMemberForm('Jonas');
  await phone.tapButton('Save member');

  await expect(phone.getButton('Member: Jonas')).toBeVisible();
  await expect(page.getByTestId('history-row')).toHaveAccessibleName(/76\.4 kg/);
});
