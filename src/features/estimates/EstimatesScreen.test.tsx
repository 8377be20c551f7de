import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMember } from '@/db/memberQueries';
import { getReading } from '@/db/readingQueries';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { EstimatesScreen } from './EstimatesScreen';

let context, sam;
const renderEstimates = () => renderScreen(context, EstimatesScreen, { memberId: sam.id });
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));
const getStoredReading = ({ id }) => context.database.read((db) => getReading(db, id));

async function saveAthleteFormula() {
  await userEvent.press(await screen.findByRole('radio', { name: /Athlete/ }));
  await pressButton('Save');
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

it('shows what each formula gives for the latest reading', async () => {
  await addScaleReading(context, sam);
  await renderEstimates();
  const [standard, athlete, research] = await screen.findAllByRole('radio');
  expect(standard).toHaveTextContent(/Standard.*17\.7/);
  expect(athlete).toHaveTextContent(/Athlete.*13\.1/);
  expect(research).toHaveTextContent(/Research.*20\.6/);
});

it('states where a scan would probably lie', async () => {
  await addScaleReading(context, sam);
  await renderEstimates();
  expect(await screen.findByTestId('estimate-card')).toHaveTextContent(
    /two in three men\. For you, that is 18 to 27%/,
  );
});

it('saves the formula and closes when there is no reading to recalculate', async () => {
  const { isClosed } = await renderEstimates();
  await saveAthleteFormula();
  await waitFor(() => expect(isClosed()).toBe(true));
  expect((await context.database.read((db) => getMember(db, sam.id))).formula).toBe('athlete');
});

it.each([
  ['Only from now on', 17.7],
  ['Recalculate 1 reading', 13.1],
])('after "%s" the earlier reading has fatPct=%s', async (answer, expected) => {
  const reading = await addScaleReading(context, sam);
  const { isClosed } = await renderEstimates();
  await saveAthleteFormula();
  await pressButton(answer);
  await waitFor(() => expect(isClosed()).toBe(true));
  expect((await getStoredReading(reading)).fatPct).toBe(expected);
});

it('says that a failed recalculation changed nothing', async () => {
  await addScaleReading(context, sam);
  await renderEstimates();
  await saveAthleteFormula();
  context.sqlite.onStatement = (sql) => {
    if (sql.startsWith('update "readings"')) throw new Error('disk full');
  };
  await pressButton('Recalculate 1 reading');
  const [toast] = await screen.findAllByText('Couldn’t recalculate. No reading was changed.');
  expect(toast).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toHaveLength(1);
});

it('says when no earlier reading needs recalculating', async () => {
  await addScaleReading(context, sam);
  await renderEstimates();
  await pressButton(/Check earlier readings/);
  expect(await screen.findByText('No reading needs recalculating')).toBeOnTheScreen();
});

it('offers no recalculation during a restore', async () => {
  await addScaleReading(context, sam);
  const { services } = await renderEstimates();
  await saveAthleteFormula();
  await screen.findByRole('button', { name: 'Recalculate 1 reading' });
  act(() => services.sync.setState({ isRestorePending: true }));
  expect(await screen.findByText(/once the restore has finished/)).toBeOnTheScreen();
});

it('shows no estimate of a member who hides their numbers', async () => {
  sam = await addMember(context, { hidesNumbers: true });
  await addScaleReading(context, sam);
  await renderEstimates();
  await screen.findByText('Numbers are hidden');
  expect(screen.queryByText(/17\.7|76\.4/)).toBeNull();
});

it('offers no formula for a child', async () => {
  sam = await addMember(context, { birthDate: '2019-06-21' });
  await renderEstimates();
  expect(screen.getByText('Estimates start at 18')).toBeOnTheScreen();
});
