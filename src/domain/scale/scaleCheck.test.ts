import { applyCheckEvent, createScaleCheck, failCurrentStep } from './scaleCheck';

const SCANNING = { type: 'status', status: 'scanning' };
const CONNECTED = { type: 'status', status: 'connected' };

const createAdvertisement = (modelCode) => ({
  type: 'advertisement',
  device: { id: 'other', name: null, modelCode, rssi: -60 },
});
const applyEvents = (...events) => events.reduce(applyCheckEvent, createScaleCheck('paired'));

it('does not take an air purifier for an unsupported scale', () => {
  const check = applyEvents(SCANNING, createAdvertisement(0xc623));
  expect(failCurrentStep(check).failure).toBe('notFound');
});

it('waits for the paired scale although another one advertises', () => {
  expect(applyEvents(SCANNING, createAdvertisement(2)).failure).toBeNull();
});

it('reports an unknown model that appears after the timeout', () => {
  const check = failCurrentStep(applyEvents(SCANNING));
  expect(applyCheckEvent(check, createAdvertisement(77)).failure).toBe('unsupportedModel');
});

it('passes the advertisement step on a connection without a scan', () => {
  expect(applyEvents(SCANNING, CONNECTED).step).toBe('weight');
});

it('does not take the sleep frame for invalid data', () => {
  const sleepNotification = { type: 'notification', byteCount: 11 };
  const check = applyEvents(CONNECTED, sleepNotification, { type: 'disconnection' });
  expect(check.failure).toBe('noFrames');
});

it('reports a subscription that fails after the link counted as connected', () => {
  const error = { type: 'error', error: { operation: 'subscribe', codes: { errorCode: 403 } } };
  const check = applyEvents(CONNECTED, error, { type: 'disconnection' });
  expect(check.failure).toBe('subscriptionFailed');
});
