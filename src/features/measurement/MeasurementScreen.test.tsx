import { act, screen, userEvent } from '@testing-library/react-native';

import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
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

async function renderMinor() {
  const leo = await addMember(context, { name: 'Leo', birthDate: '2019-06-21' });
  await addScaleReading(context, leo);
  await renderMeasurement();
  await pressButton('Switch to Leo');
}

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

  it('explains that a minor gets no composition', async () => {
    await renderMinor();
    expect(await screen.findByText(/members under 18/)).toBeOnTheScreen();
  });

  it('does not invite a minor to set a goal', async () => {
    await renderMinor();
    expect(await screen.findByText('Still growing')).toBeOnTheScreen();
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

describe('an unconfirmed reading', () => {
  beforeEach(async () => {
    await addScaleReading(context, sam, { takenAt: TEST_TIME - 1 });
    for (const [name, weightKg] of [
      ['Rosa', 67],
      ['Maya', 62],
    ]) {
      await addScaleReading(context, await addMember(context, { name }), {
        weightKg,
        takenAt: TEST_TIME - 1,
      });
    }
    await addScaleReading(context, sam, { weightKg: 61.8, needsConfirmation: true });
    await renderMeasurement();
  });

  it('moves to the member with the nearest weight and shows their result', async () => {
    await pressButton('Move to Maya');
    await screen.findByRole('button', { name: 'Member: Maya' });
    expect(await screen.findByLabelText('Weight, 61.8 kg')).toBeOnTheScreen();
  });

  it('becomes the latest reading when it is confirmed', async () => {
    await pressButton('Yes, it’s Sam');
    expect(await screen.findByLabelText('Weight, 61.8 kg')).toBeOnTheScreen();
  });

  it('opens its closed dialog again when another one arrives', async () => {
    await pressButton('Close');
    await act(() => addScaleReading(context, sam, { weightKg: 62.5, needsConfirmation: true }));
    expect(await screen.findByText('Discard reading')).toBeOnTheScreen();
  });

  it('keeps its dialog closed after an unrelated change', async () => {
    await pressButton('Close');
    await act(() => addManualReading(context, sam, { weightKg: 75 }));
    await screen.findByLabelText('Weight, 75.0 kg');
    expect(screen.queryByText('Discard reading')).toBeNull();
  });

  it('is offered again after its dialog is closed', async () => {
    await pressButton('Close');
    await pressButton('Answer');
    expect(await screen.findByText(/14.6 kg less than Sam’s last reading/)).toBeOnTheScreen();
  });
});
