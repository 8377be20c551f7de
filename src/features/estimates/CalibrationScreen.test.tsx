import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { getMember } from '@/db/memberQueries';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { CalibrationScreen } from './CalibrationScreen';

const CALIBRATION = { date: '2027-01-08', fatPct: 22, weightKg: 76.4, impedanceOhm: 520 };

let context, sam;
const pressButton = (name) => userEvent.press(screen.getByRole('button', { name }));
const enterFatPct = (text) => userEvent.paste(screen.getByLabelText('Body fat in the scan'), text);
const getStoredCalibration = async () =>
  (await context.database.read((db) => getMember(db, sam.id))).calibration;

async function renderCalibration({ calibration = null, hasReading = true } = {}) {
  context = await createTestContext();
  sam = await addMember(context, { calibration });
  if (hasReading) await addScaleReading(context, sam);
  const rendered = await renderScreen(context, CalibrationScreen, { memberId: sam.id });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).toBeNull());
  return rendered;
}

it('shows the offset while the result is typed', async () => {
  await renderCalibration();
  await enterFatPct('22');
  expect(screen.getByLabelText('+4.3 points')).toBeOnTheScreen();
});

it('saves the scan before it offers to recalculate', async () => {
  await renderCalibration();
  await enterFatPct('22');
  await pressButton('Save scan');
  await screen.findByRole('button', { name: 'Recalculate 1 reading' });
  expect(await getStoredCalibration()).toEqual(CALIBRATION);
});

it('refuses an offset over 15 points with the reason', async () => {
  await renderCalibration();
  await enterFatPct('40');
  await pressButton('Save scan');
  expect(screen.getByText(/22\.3 points from the scale’s estimate/)).toBeOnTheScreen();
  expect(await getStoredCalibration()).toBeNull();
});

it('asks for the result when an empty form is saved', async () => {
  await renderCalibration();
  await pressButton('Save scan');
  expect(screen.getByText('Enter the body fat from your scan')).toBeOnTheScreen();
});

it('says when no scale reading is near the date', async () => {
  await renderCalibration({ hasReading: false });
  expect(screen.getByText(/within 14 days, and this date has none/)).toBeOnTheScreen();
});

it('changes a scan whose scale reading was deleted', async () => {
  const { isClosed } = await renderCalibration({ calibration: CALIBRATION, hasReading: false });
  await enterFatPct('23');
  await pressButton('Save scan');
  await waitFor(() => expect(isClosed()).toBe(true));
  expect(await getStoredCalibration()).toEqual({ ...CALIBRATION, fatPct: 23 });
});

it('removes a scan', async () => {
  await renderCalibration({ calibration: CALIBRATION });
  await pressButton('Remove scan');
  await pressButton('Remove');
  await screen.findByRole('button', { name: 'Recalculate 1 reading' });
  expect(await getStoredCalibration()).toBeNull();
});
