import { screen } from '@testing-library/react-native';

import { members } from '@/db/schema/members';
import { parseIsoDate } from '@/domain/time/localTime';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { MonthPickerDialog } from './MonthPickerDialog';

let context, sam;
const findButton = (name) => screen.findByRole('button', { name });

function JanuaryPicker() {
  return (
    <MonthPickerDialog
      memberId={sam.id}
      selectedMonth={parseIsoDate('2027-01-08')}
      onSelect={() => {}}
      onClose={() => {}}
    />
  );
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  await addScaleReading(context, sam, { takenAt: Date.parse('2021-03-10') });
});

it('opens at the nearest year of the history', async () => {
  await renderScreen(context, JanuaryPicker);
  expect(await findButton('March 2021, average 76.4 kg')).toBeEnabled();
});

it('disables a month without readings', async () => {
  await renderScreen(context, JanuaryPicker);
  expect(await findButton('April 2021, 0 readings')).toBeDisabled();
});

it('shows no average for a member who hides their numbers', async () => {
  await context.database.write('user', (db) => db.update(members).set({ hidesNumbers: true }));
  await renderScreen(context, JanuaryPicker);
  expect(await findButton('March 2021, 1 reading')).toHaveTextContent('Mar');
});
