import { format, subMonths } from 'date-fns';

import type { MemberFields } from '@/domain/members/member';

import { test } from '../support/fixtures';

const getTimeAgo = (monthCount: number): number => subMonths(new Date(), monthCount).getTime();
const getBirthDate = (ageMonths: number): string => format(getTimeAgo(ageMonths), 'yyyy-MM-dd');

const CHECK_UPS = [
  { monthsAgo: 40, heightCm: 103, weightKg: 17 },
  { monthsAgo: 27, heightCm: 110, weightKg: 18.9 },
  { monthsAgo: 14, heightCm: 117, weightKg: 21.5 },
  { monthsAgo: 7, heightCm: 124, weightKg: 24 },
];

test('a child', async ({ phone }) => {
  await phone.createHousehold([{}, { name: 'Maya', colour: 'pink' }]);
  const leo = await phone.page.evaluate(
    (birthDate) => preview.addMember({ name: 'Leo', colour: 'amber', birthDate }),
    getBirthDate(89),
  );
  const editLeo = (fields: Partial<MemberFields>): Promise<void> =>
    phone.page.evaluate(
      async ({ id, change }) => (await preview.getServices()).members.editMember(id, change),
      { id: leo.id, change: fields },
    );
  for (const { monthsAgo, heightCm, weightKg } of CHECK_UPS) {
    await editLeo({ heightCm });
    await phone.addReading('Leo', { weightKg, takenAt: getTimeAgo(monthsAgo) });
  }
  await editLeo({ heightSetAt: getTimeAgo(7) });
  await phone.addReading('Leo', { weightKg: 24.6 });
  await phone.updateSettings({ selectedMemberId: leo.id });
  await phone.pairScale();
  await phone.saveScreenshot('child');

  await phone.tapButton(/^Still 124 cm/);
  await phone.saveScreenshot('child-height');
  await phone.tapButton('Close');

  await phone.addReading('Leo', { weightKg: 33 });
  await phone.saveScreenshot('child-above-range');
  await phone.scrollToEnd();
  await phone.saveScreenshot('child-scrolled');

  await editLeo({ birthDate: getBirthDate(22), heightCm: 90 });
  await phone.addReading('Leo', { weightKg: 13 });
  await phone.saveScreenshot('child-under-two');
});
