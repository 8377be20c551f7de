import { MEMBER_COLORS } from '@/domain/members/member';

import { test } from '../support/fixtures';

test('members', async ({ phone }) => {
  await phone.createSampleHousehold();
  await phone.openTab('Account');
  await phone.saveScreenshot('account');

  await phone.tapButton('Edit Sam');
  await phone.saveScreenshot('member-edit');

  await phone.scrollToEnd();
  await phone.saveScreenshot('member-edit-scrolled');

  await phone.tapButton('Delete member');
  await phone.saveScreenshot('member-delete');

  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton('Add a member');
  await phone.tapButton('Save member');
  await phone.saveScreenshot('member-new-invalid');

  await phone.getField('Name').fill('Sam');
  await phone.saveScreenshot('member-new-same-name');
});

test('50 members', async ({ phone }) => {
  await phone.createHousehold(
    Array.from({ length: 50 }, (_, index) => ({
      name: `Member ${index + 1}`,
      colour: MEMBER_COLORS[index % MEMBER_COLORS.length],
      sharedWithFriends: false,
    })),
  );
  await phone.tapButton(/^Member:/);
  await phone.saveScreenshot('member-picker-50');

  await phone.selectOption('Member 50');
  await phone.openTab('Account');
  await phone.saveScreenshot('account-50');
});

test('member deleted elsewhere', async ({ phone }) => {
  await phone.createHousehold();
  const { id } = await phone.page.evaluate(() => preview.addMember({ name: 'Maya' }));
  await phone.openTab('Account');
  await phone.tapButton('Edit Maya');
  await phone.page.evaluate(
    async (memberId) => (await preview.getServices()).members.deleteMember(memberId),
    id,
  );
  await phone.saveScreenshot('member-deleted');
});
