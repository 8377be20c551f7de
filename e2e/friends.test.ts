import { expect, test } from './support/fixtures';

test('acceptance 7: a friend sees the latest shared reading until removed', async ({
  phone: samPhone,
  otherPhone: jonasPhone,
}) => {
  await samPhone.createHousehold();
  await jonasPhone.createHousehold([{ name: 'Jonas' }]);
  await jonasPhone.addReading('Jonas', { weightKg: 88.2 });
  await jonasPhone.openTab('Friends');
  const friendCode = await jonasPhone.page.getByTestId('friend-code').innerText();

  await samPhone.openTab('Friends');
  await samPhone.getField('Friend’s code').fill(friendCode);
  await samPhone.tapButton('Find');
  await samPhone.tapButton('Send request');
  await expect(jonasPhone.getTab('Friends')).toHaveAccessibleName('Friends, 1 request');
  await jonasPhone.tapButton('Accept Sam');

  await samPhone.tapButton(/^Jonas, 88.2 kg/);
  const weightTile = samPhone.page.getByLabel('Weight, 88.2 kg');
  await expect(weightTile).toBeVisible();

  await jonasPhone.tapButton('Edit');
  await jonasPhone.tapButton('Remove Sam');
  await jonasPhone.tapButton('Remove');

  await expect(samPhone.getText('No longer friends')).toBeVisible();
  await expect(weightTile).toHaveCount(0);
  await samPhone.launchApp();
  await samPhone.openTab('Friends');
  await expect(samPhone.getText('No friends yet')).toBeVisible();
});
