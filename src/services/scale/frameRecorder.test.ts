import { millisecondsInDay } from 'date-fns/constants';

import { TEST_TIME } from '@testing/FakeClock';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { createFrameRecorder } from './frameRecorder';
import { createReadingService } from '../readings/readingService';

/** Equally far from Sam's last weight and Maya's. */
const AMBIGUOUS_WEIGHT_KG = 74.9;

let context, recorder, sam, maya;
const getResult = () => recorder.getState().lastResult;

async function sendFrame(weightKg, { stable = true } = {}) {
  recorder.handleFrame({
    weightKg,
    stable,
    impedanceOhm: 520,
    receivedAt: context.clock.getTime(),
  });
  await jest.advanceTimersByTimeAsync(1);
}

async function weighIn(weightKg) {
  await sendFrame(weightKg, { stable: false });
  await jest.advanceTimersByTimeAsync(4000);
  await sendFrame(weightKg);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(async () => {
  context = await createTestContext();
  sam = await addMember(context);
  maya = await addMember(context, { name: 'Maya' });
  const takenAt = TEST_TIME - millisecondsInDay;
  await addScaleReading(context, sam, { weightKg: 76.4, takenAt });
  await addScaleReading(context, maya, { weightKg: 73.4, takenAt });
  jest.useFakeTimers();
  recorder = createFrameRecorder(context);
});

afterEach(() => jest.useRealTimers());

describe('a weigh-in', () => {
  it('passes through weighing, measuring and saved', async () => {
    const phases = new Set();
    recorder.subscribe(({ weighIn }) => phases.add(weighIn?.phase));
    await weighIn(76.5);
    expect([...phases]).toEqual(['weighing', 'measuring', 'saved', undefined]);
  });

  it('keeps its result when the stable frame is retransmitted', async () => {
    await sendFrame(76.5);
    await sendFrame(76.5);
    expect(getResult().type).toBe('saved');
  });

  it('keeps its result when the scale disconnects afterwards', async () => {
    await weighIn(76.5);
    recorder.cancelWeighIn();
    expect(getResult().type).toBe('saved');
  });

  it('loses its result when another member is selected', async () => {
    await weighIn(76.5);
    await recorder.selectMember(maya.id);
    expect(getResult()).toBeNull();
  });

  it.each([
    ['stepping off', () => sendFrame(0.2, { stable: false })],
    ['a disconnection', () => recorder.cancelWeighIn()],
    ['a timeout', () => jest.advanceTimersByTimeAsync(11_000)],
  ])('replaces the previous result when it ends by %s', async (_, interruptWeighIn) => {
    await weighIn(76.5);
    await sendFrame(76.5, { stable: false });
    await interruptWeighIn();
    expect(recorder.getState()).toMatchObject({
      weighIn: null,
      lastResult: { type: 'interrupted' },
    });
  });
});

describe('a manual selection', () => {
  it.each([
    [120_000, false],
    [120_001, true],
  ])('gives an ambiguous weight %i ms later needsConfirmation=%s', async (delayMs, expected) => {
    await recorder.selectMember(maya.id);
    context.clock.advanceTime(delayMs);
    await weighIn(AMBIGUOUS_WEIGHT_KG);
    expect(getResult().reading).toMatchObject({ memberId: maya.id, needsConfirmation: expected });
  });

  it('is trusted for one weigh-in only', async () => {
    await recorder.selectMember(maya.id);
    await weighIn(73.4);
    await weighIn(74.5);
    expect(getResult().reading.needsConfirmation).toBe(true);
  });

  it('does not result from answering the question', async () => {
    await weighIn(73.4);
    await recorder.selectOwner(
      await createReadingService(context).moveReading(getResult().reading.id, maya.id),
    );
    await weighIn(74.5);
    expect(getResult().reading).toMatchObject({ memberId: maya.id, needsConfirmation: true });
  });
});

describe('with automatic recognition', () => {
  beforeEach(() => context.settings.update({ recognizesMembers: true }));

  it('selects the recognized member', async () => {
    await weighIn(73.3);
    expect(context.settings.getState().selectedMemberId).toBe(maya.id);
  });

  it('reports the reading as saved when the selection cannot be stored', async () => {
    jest.spyOn(context.keyValueStore, 'setItem').mockRejectedValue(new Error('disk full'));
    await weighIn(73.3);
    expect(recorder.getState()).toMatchObject({ lastResult: { type: 'saved' }, unsavedFrames: [] });
  });
});

describe('a failed database write', () => {
  beforeEach(async () => {
    jest.spyOn(context.database, 'write').mockRejectedValueOnce(new Error('disk full'));
    await weighIn(76.5);
  });

  it('keeps the frame', () => {
    expect(recorder.getState().unsavedFrames).toMatchObject([{ frame: { weightKg: 76.5 } }]);
  });

  it('is retried for the member who was selected at the time', async () => {
    await recorder.selectMember(maya.id);
    await recorder.retryUnsavedFrames();
    expect(getResult().reading).toMatchObject({ memberId: sam.id, weightKg: 76.5 });
  });
});
