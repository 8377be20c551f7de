import { expect, test } from '../support/fixtures';

test('the report', async ({ phone }) => {
  await phone.createSampleHousehold(400);
  await phone.page.evaluate(() => preview.addMember({ name: 'Noor', colour: 'green' }));
  await phone.openTab('Account');
  await phone.tapButton('Settings');
  await phone.tapButton(/^Export/);
  await phone.tapButton(/report/i);
  await expect(phone.getText('A PDF for your doctor')).toBeVisible();
  await phone.saveScreenshot('report');

  await phone.tapButton(/^Member/);
  await phone.selectOption(/Noor/);
  await expect(phone.getText('Nothing to report')).toBeVisible();
  await phone.saveScreenshot('report-empty');
});
