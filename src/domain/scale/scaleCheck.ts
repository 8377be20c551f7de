import { type EtekcityDevice, isAppliance, isSupportedModel } from './advertisement';
import type { BluetoothError, BluetoothStatus, ConnectionEvent } from './connectionEvent';
import { FRAME_SIZE } from './frameDecoder';

export const CHECK_STEPS = [
  'bluetooth',
  'advertisement',
  'connection',
  'weight',
  'impedance',
] as const;

export type CheckStep = (typeof CHECK_STEPS)[number];

export type CheckFailure =
  | 'unsupported'
  | 'permissionNeeded'
  | 'poweredOff'
  | 'locationOff'
  | 'scanFailed'
  | 'notFound'
  | 'notPaired'
  | 'unsupportedModel'
  | 'connectionRefused'
  | 'subscriptionFailed'
  | 'noFrames'
  | 'invalidFrames'
  | 'noStableFrame'
  | 'connectionLost'
  | 'noImpedance';

export interface ScaleCheck {
  pairedDeviceId: string | null;
  /** The first step that has not passed. */
  step: CheckStep | 'complete';
  /** Why `step` stopped. A later event can still pass the step. */
  failure: CheckFailure | null;
  /** The Etekcity devices that could be a body scale, the strongest signal first. */
  devices: EtekcityDevice[];
  failedOperations: Partial<Record<BluetoothError['operation'], true>>;
  receivedByteCount: number;
  hasFrames: boolean;
}

/** Any run of this many bytes from an ESF-551's weigh-in contains a whole frame. */
const MIN_DECODABLE_BYTE_COUNT = 2 * FRAME_SIZE;

export function createScaleCheck(pairedDeviceId: string | null): ScaleCheck {
  return {
    pairedDeviceId,
    step: 'bluetooth',
    failure: null,
    devices: [],
    failedOperations: {},
    receivedByteCount: 0,
    hasFrames: false,
  };
}

/** Returns the check after `event`. A complete check no longer changes. */
export function applyCheckEvent(check: ScaleCheck, event: ConnectionEvent): ScaleCheck {
  if (check.step === 'complete') return check;
  switch (event.type) {
    case 'status':
      return applyStatus(check, event.status);
    case 'advertisement':
      return applyAdvertisement(check, event.device);
    case 'attempt':
      return check;
    case 'error':
      return {
        ...check,
        failedOperations: { ...check.failedOperations, [event.error.operation]: true },
      };
    case 'attemptsExhausted':
      return failCurrentStep(advanceToStep(check, 'connection'));
    case 'disconnection':
      return failCurrentStep(check, check.hasFrames ? 'connectionLost' : diagnoseFailure(check));
    case 'notification':
      return { ...check, receivedByteCount: check.receivedByteCount + event.byteCount };
    case 'frame':
      return event.stable ? applyStableFrame(check, event.hasImpedance) : applyUnstableFrame(check);
  }
}

/** An earlier failure of the same step is kept, because later ones tend to result from it. */
export function failCurrentStep(check: ScaleCheck, failure = diagnoseFailure(check)): ScaleCheck {
  return { ...check, failure: check.failure ?? failure };
}

export function hasPassedStep(check: ScaleCheck, step: CheckStep): boolean {
  return check.step === 'complete' || CHECK_STEPS.indexOf(check.step) > CHECK_STEPS.indexOf(step);
}

export function findUnpairedScale(check: ScaleCheck): EtekcityDevice | undefined {
  return check.devices.find(
    ({ id, modelCode }) => id !== check.pairedDeviceId && isSupportedModel(modelCode),
  );
}

export function findUnsupportedDevice(check: ScaleCheck): EtekcityDevice | undefined {
  return check.devices.find(({ modelCode }) => !isSupportedModel(modelCode));
}

function advanceToStep(check: ScaleCheck, step: CheckStep): ScaleCheck {
  if (check.step === step || hasPassedStep(check, step)) return check;
  return { ...check, step, failure: null };
}

function applyStatus(check: ScaleCheck, status: BluetoothStatus): ScaleCheck {
  if (status === 'off') return check;
  if (status === 'scanning') {
    // Scans fail while Location is off, which says nothing about the scans after it.
    const failedOperations = check.failure === 'locationOff' ? {} : check.failedOperations;
    return advanceToStep({ ...check, failedOperations }, 'advertisement');
  }
  if (status === 'connected') return advanceToStep({ ...check, failedOperations: {} }, 'weight');
  return { ...createScaleCheck(check.pairedDeviceId), failure: status };
}

function applyAdvertisement(check: ScaleCheck, device: EtekcityDevice): ScaleCheck {
  if (isAppliance(device.modelCode)) return check;
  const otherDevices = check.devices.filter(({ id }) => id !== device.id);
  const devices = [...otherDevices, device].sort((a, b) => b.rssi - a.rssi);
  const updatedCheck = { ...check, devices };
  if (device.id === check.pairedDeviceId) return advanceToStep(updatedCheck, 'connection');
  // Without a paired scale there is no better device to wait for.
  const isOnlyCandidate = check.pairedDeviceId === null && isSupportedModel(device.modelCode);
  if (check.step === 'advertisement' && (isOnlyCandidate || check.failure !== null)) {
    return { ...updatedCheck, failure: diagnoseFailure(updatedCheck) };
  }
  return updatedCheck;
}

function applyUnstableFrame(check: ScaleCheck): ScaleCheck {
  const needsStableFrame = check.failure === 'noStableFrame' || check.failure === 'noImpedance';
  return { ...check, hasFrames: true, failure: needsStableFrame ? check.failure : null };
}

function applyStableFrame(check: ScaleCheck, hasImpedance: boolean): ScaleCheck {
  if (hasImpedance) return { ...check, step: 'complete', failure: null };
  return { ...check, step: 'impedance', failure: 'noImpedance' };
}

/** Returns the likeliest reason why the current step has not passed. */
function diagnoseFailure(check: ScaleCheck): CheckFailure | null {
  const { scan, discover, subscribe } = check.failedOperations;
  switch (check.step) {
    case 'bluetooth':
      return 'scanFailed';
    case 'advertisement':
      if (findUnpairedScale(check)) return 'notPaired';
      if (findUnsupportedDevice(check)) return 'unsupportedModel';
      return scan ? 'scanFailed' : 'notFound';
    case 'connection':
      return discover || subscribe ? 'subscriptionFailed' : 'connectionRefused';
    case 'weight':
      if (check.hasFrames) return 'noStableFrame';
      if (subscribe) return 'subscriptionFailed';
      return check.receivedByteCount >= MIN_DECODABLE_BYTE_COUNT ? 'invalidFrames' : 'noFrames';
    case 'impedance':
      return 'noImpedance';
    case 'complete':
      return null;
  }
}
