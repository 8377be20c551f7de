import { expect, test } from '../support/fixtures';

const LONG_NAME = 'Maximiliana Wolfeschlegelstein';

test('a goal under way', async ({ phone }) => {
  await phone.createSampleHousehold(110);
  await expect(phone.getButton(/% of goal/)).toBeVisible();
  await phone.saveScreenshot('goal-measurement-progress');
  await phone.tapButton(/% of goal/);
  await phone.saveScreenshot('goal-progress');

  await phone.getField('Target weight').fill('300');
  await phone.tapButton('Save goal');
  await phone.scrollToEnd();
  await phone.saveScreenshot('goal-invalid');
  await phone.tapButton('Clear goal');
  await phone.saveScreenshot('goal-clear');
  await phone.tapButton('Cancel');
  await phone.tapButton('Back');
  await phone.tapButton('Discard');

  await phone.addReading('Sam', { weightKg: 73 });
  await expect(phone.getText('Goal reached')).toBeVisible();
  await phone.saveScreenshot('goal-measurement-banner');
  await phone.updateSettings({ massUnit: 'st' });
  await phone.tapButton(/% of goal/);
  await phone.saveScreenshot('goal-reached-in-stones');
});

test('a new goal', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME }]);
  await phone.updateSettings({ massUnit: 'lb' });
  await phone.addReading(LONG_NAME, { weightKg: 82 });
  await phone.saveScreenshot('goal-measurement-unset');
  await phone.tapButton('Set a goal');
  await phone.saveScreenshot('goal-unset');

  await phone.getField('Target weight').fill('168');
  await phone.tapButton('Save goal');
  await expect(phone.getText('Goal saved')).toBeVisible();
  await expect(phone.getText('Goal saved')).toBeHidden();
  await phone.saveScreenshot('goal-not-started');
  await phone.tapButton('Back');
  await phone.saveScreenshot('goal-measurement-not-started');
});
