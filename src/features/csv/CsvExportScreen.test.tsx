import { screen, userEvent } from '@testing-library/react-native';

import { listMembers } from '@/db/memberQueries';
import { renderScreen } from '@testing/renderScreen';
import { startRestore } from '@testing/startRestore';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { CsvExportScreen } from './CsvExportScreen';

let context;
let openedRoutes;

beforeEach(async () => {
  context = await createTestContext();
});

async function renderHousehold() {
  for (const name of ['Sam', 'Maya'])
    await addScaleReading(context, await addMember(context, { name }));
  ({ openedRoutes } = await renderScreen(context, CsvExportScreen));
  return context.files;
}

async function exportReadings() {
  const findButton = () => screen.findByRole('button', { name: 'Save or share file', busy: false });
  await userEvent.press(await findButton());
  await findButton();
}

it('shares the selected member’s readings by default', async () => {
  const files = await renderHousehold();
  await exportReadings();
  expect(files.store.getState().sharedFile.name).toBe('Barefoot-Sam-2027-01-08.csv');
});

it('opens the report for the chosen member', async () => {
  await renderHousehold();
  await userEvent.press(await screen.findByRole('radio', { name: /Maya/ }));
  await userEvent.press(screen.getByText('Report for a doctor'));
  const [, maya] = await context.database.read(listMembers);
  expect(openedRoutes).toMatchObject([{ name: 'Report', params: { memberId: maya.id } }]);
});

it('waits for an unfinished restore', async () => {
  const member = await addMember(context);
  await addScaleReading(context, member);
  await startRestore(context, member);
  await renderScreen(context, CsvExportScreen);
  expect(await screen.findByText('Still restoring your readings')).toBeOnTheScreen();
  expect(screen.queryByText('Save or share file')).toBeNull();
});

it('shares everyone’s readings on request', async () => {
  const files = await renderHousehold();
  await userEvent.press(await screen.findByRole('radio', { name: /Everyone/ }));
  await exportReadings();
  expect(files.store.getState().sharedFile.text).toMatch(/,Sam,.*,Maya,/s);
});

it('shares the chosen member’s readings', async () => {
  const files = await renderHousehold();
  await userEvent.press(await screen.findByRole('radio', { name: /Maya/ }));
  await exportReadings();
  expect(files.store.getState().sharedFile.name).toBe('Barefoot-Maya-2027-01-08.csv');
});

it('deletes the shared file when the screen closes', async () => {
  const files = await renderHousehold();
  await exportReadings();
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(files.store.getState().sharedFile).toBeNull();
});

it('shows a message when sharing fails', async () => {
  const files = await renderHousehold();
  files.createCsvFile = () => {
    throw new Error('Disk full');
  };
  await exportReadings();
  expect(screen.getByText('Couldn’t export. Try again.')).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toHaveLength(1);
});

it('offers manual entry when there is nothing to export', async () => {
  await addMember(context);
  ({ openedRoutes } = await renderScreen(context, CsvExportScreen));
  await userEvent.press(await screen.findByRole('button', { name: 'Enter a reading by hand' }));
  expect(openedRoutes).toMatchObject([{ name: 'ManualEntry' }]);
});
