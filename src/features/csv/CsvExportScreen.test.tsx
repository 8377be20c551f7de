import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { CsvExportScreen } from './CsvExportScreen';

async function renderHousehold() {
  const context = await createTestContext();
  for (const name of ['Sam', 'Maya'])
    await addScaleReading(context, await addMember(context, { name }));
  await renderScreen(context, CsvExportScreen);
  return context.files;
}

async function exportReadings() {
  const findButton = () => screen.findByRole('button', { name: 'Save or share file', busy: false });
  await userEvent.press(await findButton());
  await findButton();
}

it('shares everyone’s readings by default', async () => {
  const files = await renderHousehold();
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
  files.shareCsvFile = () => Promise.reject(new Error('Disk full'));
  await exportReadings();
  expect(screen.getByText('Couldn’t export. Try again.')).toBeOnTheScreen();
});

it('offers manual entry when there is nothing to export', async () => {
  const context = await createTestContext();
  await addMember(context);
  const { openedRoutes } = await renderScreen(context, CsvExportScreen);
  await userEvent.press(await screen.findByRole('button', { name: 'Enter a reading by hand' }));
  expect(openedRoutes).toMatchObject([{ name: 'ManualEntry' }]);
});
