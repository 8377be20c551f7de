import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { millisecondsInWeek } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import { startRestore } from '@testing/startRestore';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

let context, sam;
const renderMeasurement = () => renderScreen(context, MeasurementScreen);
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
});

describe('the latest reading', () => {
  it('is replaced by the empty state while there is none', async () => {
    await renderMeasurement();
    expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  });

  it('fills 11 tiles', async () => {
    await addScaleReading(context, sam);
    await renderMeasurement();
    expect(await screen.findAllByTestId('metric-tile')).toHaveLength(11);
  });

  it('opens the trend of a tapped tile', async () => {
    await addScaleReading(context, sam);
    const { openedRoutes } = await renderMeasurement();
    await pressButton('Body fat, 17.7%, Normal');
    expect(openedRoutes).toMatchObject([{ name: 'Trend', params: { metricKey: 'fatPct' } }]);
  });

  it('does not call the composition of a manual reading unavailable', async () => {
    await addManualReading(context, sam);
    await renderMeasurement();
    await screen.findByText('Weight only');
    expect(screen.queryByText('Composition unavailable')).toBeNull();
  });

  it('shows a dash for a delta whose earlier value is missing', async () => {
    await addScaleReading(context, sam, { takenAt: TEST_TIME - 2 });
    await addScaleReading(context, sam, { takenAt: TEST_TIME - 1, impedanceOhm: null });
    await addScaleReading(context, sam);
    await renderMeasurement();
    expect(await screen.findByTestId('delta-fatPct-previous')).toHaveTextContent('–');
  });
});

it('offers the import while there is no reading', async () => {
  const { openedRoutes } = await renderMeasurement();
  await pressButton('Import from another app');
  expect(openedRoutes).toMatchObject([{ name: 'CsvImport' }]);
});

it('does not show a reading that a wrong clock dated in the future', async () => {
  await addScaleReading(context, sam);
  await addScaleReading(context, sam, { weightKg: 80, takenAt: TEST_TIME + millisecondsInWeek });
  await renderMeasurement();
  expect(await screen.findByLabelText('Weight, 76.4 kg')).toBeOnTheScreen();
});

it('drops the shortcuts that do not fit beside the selected name', async () => {
  for (const name of ['Maya', 'Leo', 'Rosa']) await addMember(context, { name });
  await renderMeasurement();
  const nativeEvent = { layout: { width: 100 } };
  fireEvent(await screen.findByLabelText('Switch to Maya'), 'layout', { nativeEvent });
  expect(screen.getAllByLabelText(/^Switch to/)).toHaveLength(2);
});

describe('during an unfinished restore', () => {
  beforeEach(() => startRestore(context, sam));

  it('does not claim that there are no readings', async () => {
    await renderMeasurement();
    await screen.findByText('Still restoring');
    expect(screen.queryByText('No readings yet')).toBeNull();
  });

  it('says so above the readings that have arrived', async () => {
    await addScaleReading(context, sam);
    await renderMeasurement();
    expect(await screen.findByText('Some readings haven’t arrived yet')).toBeOnTheScreen();
  });
});
