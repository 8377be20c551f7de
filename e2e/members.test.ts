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
