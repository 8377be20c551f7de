import { signOut } from 'firebase/auth';

import { REQUEST_TIMEOUT_MS } from '@/services/sync/passContext';
import { PASS_DELAY_MS } from '@/services/sync/syncService';
import { closePhones } from '@testing/signedInPhone';
import { addMember } from '@testing/testContext';

import { createSyncPhone } from './syncPhone';

let phone;
/** The first request of every pass. It never answers, unless a test makes it fail. */
let sendFirstRequest;

beforeEach(async () => {
  phone = await createSyncPhone();
  sendFirstRequest = jest
    .spyOn(phone.server, 'waitForEarlierWrites')
    .mockReturnValue(new Promise(() => undefined));
  jest.useFakeTimers();
});

afterEach(async () => {
  await phone.sync.stop();
  jest.useRealTimers();
  await closePhones();
});

async function startFirstPass() {
  await phone.sync.start();
  await jest.advanceTimersByTimeAsync(PASS_DELAY_MS);
}

it('starts a pass at launch', async () => {
  await startFirstPass();
  expect(sendFirstRequest).toHaveBeenCalledTimes(1);
});

it('sends nothing while offline', async () => {
  phone.network.setState({ isOnline: false });
  await phone.sync.synchronize();
  expect(sendFirstRequest).not.toHaveBeenCalled();
});

it('sends nothing while the user is not signed in', async () => {
  await signOut(phone.firebase.auth);
  await phone.sync.synchronize();
  expect(sendFirstRequest).not.toHaveBeenCalled();
});

it('fails a pass whose request has no answer after 15 s', async () => {
  await startFirstPass();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(phone.sync.getState().hasLastPassFailed).toBe(true);
});

it('leaves no timer running when it stops during a request', async () => {
  await startFirstPass();
  await phone.sync.stop();
  expect(jest.getTimerCount()).toBe(0);
});

it('does not log a timeout', async () => {
  await startFirstPass();
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(phone.loggedErrors).toEqual([]);
});

describe('after a failed pass', () => {
  const error = new Error('Unexpected failure');

  beforeEach(async () => {
    sendFirstRequest.mockRejectedValue(error);
    await startFirstPass();
    sendFirstRequest.mockClear();
  });

  it('logs an unexpected error', () => {
    expect(phone.loggedErrors).toEqual([error]);
  });

  it('doubles the delay from 1 s up to 5 minutes', async () => {
    const delaysSeconds = [];
    while (delaysSeconds.length < 11) {
      const failedAt = Date.now();
      await jest.advanceTimersToNextTimerAsync();
      delaysSeconds.push((Date.now() - failedAt) / 1000);
    }
    expect(delaysSeconds).toEqual([1, 2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it.each([
    ['a save', () => addMember(phone)],
    [
      'a reconnect',
      () => [false, true].forEach((isOnline) => phone.network.setState({ isOnline })),
    ],
    [
      'a resume',
      () => ['background', 'active'].forEach((status) => phone.appState.setState({ status })),
    ],
  ])('skips the backoff on %s', async (_name, triggerPass) => {
    await triggerPass();
    await jest.advanceTimersByTimeAsync(PASS_DELAY_MS);
    expect(sendFirstRequest).toHaveBeenCalledTimes(1);
  });

  it('delays the pass after a save', async () => {
    await addMember(phone);
    await jest.advanceTimersByTimeAsync(PASS_DELAY_MS - 1);
    expect(sendFirstRequest).not.toHaveBeenCalled();
  });

  it('does not retry once it is stopped', async () => {
    await phone.sync.stop();
    await jest.runOnlyPendingTimersAsync();
    expect(sendFirstRequest).not.toHaveBeenCalled();
  });
});
