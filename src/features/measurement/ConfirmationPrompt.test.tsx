import { act, screen, userEvent } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { listUnconfirmedReadings } from '@/db/readingQueries';
import { TEST_TIME } from '@testing/FakeClock';
import { renderScreen } from '@testing/renderScreen';
import { pressEnabledButton } from '@testing/scaleScreen';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

let context, services, sam;

function addUnconfirmedReading(weightKg) {
  context.clock.advanceTime(120_000);
  return addScaleReading(context, sam, { weightKg, needsConfirmation: true });
}

beforeEach(async () => {
  context = await createTestContext();
  const takenAt = TEST_TIME - millisecondsInDay;
  sam = await addMember(context);
  await addScaleReading(context, sam, { takenAt });
  await addScaleReading(context, await addMember(context, { name: 'Rosa' }), {
    weightKg: 90,
    takenAt,
  });
  await addScaleReading(context, await addMember(context, { name: 'Maya' }), {
    weightKg: 62,
    takenAt,
  });
  await addUnconfirmedReading(61.8);
  jest.useFakeTimers();
  ({ services } = await renderScreen(context, MeasurementScreen));
});

afterEach(() => jest.useRealTimers());

it('selects the member who is tapped', async () => {
  await pressEnabledButton('Save for Maya');
  expect(await screen.findByRole('button', { name: 'Member: Maya' })).toBeOnTheScreen();
});

it.each(['Sam', 'Maya'])('makes it the latest reading of %s in one tap', async (name) => {
  await pressEnabledButton(`Save for ${name}`);
  expect(await screen.findByLabelText('Weight, 61.8 kg')).toBeOnTheScreen();
});

it('offers the unlikely members behind "Someone else"', async () => {
  await pressEnabledButton('Someone else');
  expect(screen.getByRole('button', { name: 'Save for Rosa' })).toBeOnTheScreen();
});

it('asks again after a discard is undone', async () => {
  await pressEnabledButton('Discard');
  await pressEnabledButton('Undo');
  expect(await screen.findByText('This looks more like Maya. Tap who it was.')).toBeOnTheScreen();
});

it('discards only the first of two readings on a double tap', async () => {
  await act(() => addUnconfirmedReading(33));
  await pressEnabledButton('Discard');
  await screen.findByLabelText('33.0 kg');
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(await context.database.read(listUnconfirmedReadings)).toMatchObject([{ weightKg: 33 }]);
});

it('can be answered after the member in question is deleted', async () => {
  await act(() => services.members.deleteMember(sam.id));
  await screen.findByText('Is this Rosa?');
  await pressEnabledButton('Save for Maya');
  expect(await screen.findByLabelText('Weight, 61.8 kg')).toBeOnTheScreen();
});

describe('after the dialog is closed', () => {
  beforeEach(() => pressEnabledButton('Close'));

  it('reopens it for a further reading', async () => {
    await act(() => addUnconfirmedReading(62.5));
    expect(await screen.findByText('Discard')).toBeOnTheScreen();
  });

  it('keeps it closed after an unrelated change', async () => {
    await act(() => addManualReading(context, sam, { weightKg: 75 }));
    await screen.findByLabelText('Weight, 75.0 kg');
    expect(screen.getByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  });

  it('reopens it from the notice', async () => {
    await pressEnabledButton('Answer');
    expect(await screen.findByText('Discard')).toBeOnTheScreen();
  });
});
