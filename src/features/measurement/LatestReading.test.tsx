import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { renderScreen } from '@testing/renderScreen';
import {
  addManualReading,
  addMember,
  addScaleReading,
  createTestContext,
} from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

let context, member;

async function renderTiles() {
  await renderScreen(context, MeasurementScreen);
  return screen.findAllByTestId('metric-tile');
}

beforeEach(async () => {
  context = await createTestContext();
});

describe('an adult', () => {
  it('is not told that her fat is low at a healthy BMI', async () => {
    member = await addMember(context, { sex: 'female', birthDate: '2002-01-01', heightCm: 165 });
    await addScaleReading(context, member, { weightKg: 54 });
    await renderTiles();
    expect(screen.getByLabelText('Body fat, 19.4%, Normal')).toBeOnTheScreen();
  });

  it('is told when a compared reading used another formula', async () => {
    member = await addMember(context);
    await addScaleReading(context, { ...member, formula: 'athlete' });
    context.clock.advanceTime(millisecondsInDay);
    await addScaleReading(context, member);
    await renderTiles();
    expect(screen.getByTestId('comparison-card')).toHaveTextContent(/Formula changed/);
  });

  it('is told how to get the estimates that a wrong birth date prevented', async () => {
    member = await addMember(context);
    await addScaleReading(context, { ...member, birthDate: '2017-05-14' });
    await renderTiles();
    expect(screen.getByText(/Check earlier readings/)).toBeOnTheScreen();
  });
});

describe('a child', () => {
  beforeEach(async () => {
    member = await addMember(context, { name: 'Leo', birthDate: '2019-06-21', heightCm: 124 });
  });

  it('gets a percentile in place of "Composition unavailable"', async () => {
    await addScaleReading(context, member, { weightKg: 24.3 });
    await renderTiles();
    expect(screen.getByLabelText('54th percentile')).toBeOnTheScreen();
    expect(screen.queryByText('Composition unavailable')).toBeNull();
  });

  it('is referred to a doctor outside the usual range', async () => {
    await addScaleReading(context, member, { weightKg: 34 });
    await renderTiles();
    expect(screen.getByTestId('bmi-for-age')).toHaveTextContent(
      /Above the usual range.*a doctor can say what it means/,
    );
  });

  it('gets no percentile before age 2', async () => {
    await addScaleReading(context, member, { weightKg: 12, takenAt: Date.parse('2021-01-08') });
    await renderTiles();
    expect(screen.getByText(/The growth curves start at age 2/)).toBeOnTheScreen();
  });

  it('has a tile without a range for each entered item only', async () => {
    await addManualReading(context, member, { weightKg: 24.3, fatPct: 16 });
    expect(await renderTiles()).toHaveLength(3);
    expect(screen.getByLabelText('Body fat, 16.0%')).toBeOnTheScreen();
  });

  it('is not invited to set a goal', async () => {
    await addScaleReading(context, member, { weightKg: 24.3 });
    await renderTiles();
    expect(screen.queryByText('Set a goal')).toBeNull();
  });

  describe('whose height is over six months old', () => {
    beforeEach(async () => {
      context.clock.advanceTime(200 * millisecondsInDay);
      await addScaleReading(context, member, { weightKg: 26 });
      await renderTiles();
      await userEvent.press(screen.getByRole('button', { name: /Still 124 cm\?/ }));
    });

    it('gets today’s BMI from a new height', async () => {
      await userEvent.paste(screen.getByLabelText('Height'), '128');
      await userEvent.press(screen.getByRole('button', { name: 'Save height' }));
      expect(await screen.findByLabelText('BMI, 15.9, Healthy for age')).toBeOnTheScreen();
    });

    it('is not asked again after the height is confirmed', async () => {
      await userEvent.press(screen.getByRole('button', { name: 'It’s still right' }));
      await waitFor(() => expect(screen.queryByText('Still 124 cm?')).toBeNull());
    });
  });
});
