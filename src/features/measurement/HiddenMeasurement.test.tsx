import { act, screen } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';
import { AccessibilityInfo } from 'react-native';

import { TEST_TIME } from '@testing/FakeClock';
import { pressEnabledButton, renderWithScale, sendFrame } from '@testing/scaleScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { MeasurementScreen } from './MeasurementScreen';

const MAYA_WEIGHT_PATTERN = /6[12]\.\d/;

let context;

beforeEach(async () => {
  context = await createTestContext();
  const takenAt = TEST_TIME - millisecondsInDay;
  const maya = await addMember(context, { name: 'Maya', hidesNumbers: true });
  await addScaleReading(context, maya, { weightKg: 62, takenAt });
  await addScaleReading(context, await addMember(context), { takenAt, impedanceOhm: null });
  jest.useFakeTimers();
  await renderWithScale(context, MeasurementScreen);
});

afterEach(() => jest.useRealTimers());

it('marks the days of the week that have a reading', async () => {
  expect(await screen.findByLabelText(/weighed in/)).toHaveAccessibleName('Thursday: weighed in');
});

it('confirms a weigh-in without any number', async () => {
  await sendFrame(context, { weightKg: 61.8 });
  await screen.findByText('Saved for today');
  expect(screen.queryByText(/\d/, { includeHiddenElements: true })).toBeNull();
});

it('announces a weigh-in without the weight', async () => {
  await sendFrame(context, { weightKg: 61.8 });
  await screen.findByText('Saved for today');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'New reading for Maya',
  );
});

describe('after "Show my numbers"', () => {
  beforeEach(async () => {
    await pressEnabledButton('Show my numbers');
    await screen.findByLabelText('Weight, 62.0 kg');
  });

  it('hides them when the app leaves the foreground', async () => {
    act(() => context.appState.setState({ status: 'background' }));
    expect(await screen.findByText('Show my numbers')).toBeOnTheScreen();
  });

  it("hides them while the next member's tiles load", async () => {
    jest.spyOn(context.database, 'read').mockReturnValue(new Promise(() => {}));
    await pressEnabledButton('Switch to Sam');
    await screen.findByLabelText('Member: Sam');
    expect(screen.queryByLabelText('Weight, 62.0 kg')).toBeNull();
  });

  it('hides them after a change of member', async () => {
    await pressEnabledButton('Switch to Sam');
    await pressEnabledButton('Switch to Maya');
    expect(await screen.findByText('Show my numbers')).toBeOnTheScreen();
  });
});

describe('while another member is selected', () => {
  beforeEach(() => pressEnabledButton('Switch to Sam'));

  it("removes the dial's number when the weight could be the hidden member's", async () => {
    await sendFrame(context, { weightKg: 76.9, stable: false });
    await screen.findByText('76.9');
    await sendFrame(context, { weightKg: 61.8, stable: false });
    expect(screen.queryByText(MAYA_WEIGHT_PATTERN)).toBeNull();
  });

  it('shows neither the new nor the last weight in the question', async () => {
    await sendFrame(context, { weightKg: 61.8 });
    await screen.findByRole('button', { name: 'Save for Maya', disabled: false });
    expect(screen.queryByText(MAYA_WEIGHT_PATTERN)).toBeNull();
  });
});
