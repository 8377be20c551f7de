import { formatDeviceModel, getIdSuffix, hasStrongSignal } from '@/domain/scale/advertisement';
import {
  type CheckFailure,
  type CheckStep,
  findUnpairedScale,
  findUnsupportedDevice,
  hasPassedStep,
  type ScaleCheck,
} from '@/domain/scale/scaleCheck';

interface StepText {
  title: string;
  /** What the user does next. */
  instruction?: string;
}

export interface StepDescription extends StepText {
  state: 'passed' | 'running' | 'failed' | 'pending';
  /** The device that the scan found. */
  detail?: string;
}

const STEP_TITLES: Record<CheckStep, string> = {
  bluetooth: 'Bluetooth is allowed and on',
  advertisement: 'Scale found',
  connection: 'Connected',
  weight: 'Weight received',
  impedance: 'Impedance received',
};

const RUNNING_TEXTS: Partial<Record<CheckStep, StepText>> = {
  bluetooth: { title: 'Checking Bluetooth' },
  advertisement: {
    title: 'Looking for your scale',
    instruction: 'Keep this phone close and step on barefoot.',
  },
  connection: { title: 'Connecting', instruction: 'Stay on the scale.' },
  weight: {
    title: 'Waiting for your weight',
    instruction: 'Stand still on the scale until it has finished.',
  },
};

const FAILURE_TEXTS: Record<CheckFailure, Required<StepText>> = {
  unsupported: {
    title: 'Bluetooth isn’t available',
    instruction: 'This phone can’t connect to the scale. You can still enter readings by hand.',
  },
  permissionNeeded: {
    title: 'Bluetooth permission needed',
    instruction:
      'Allow Bluetooth for Barefoot in Settings. Android calls it Nearby devices or, on older phones, Location.',
  },
  poweredOff: {
    title: 'Bluetooth is off',
    instruction: 'Turn it on in your phone’s settings. The check then carries on.',
  },
  locationOff: {
    title: 'Location is off',
    instruction:
      'Turn it on in your phone’s settings. Android needs it to find the scale; Barefoot doesn’t read where you are.',
  },
  scanFailed: {
    title: 'Couldn’t search for the scale',
    instruction: 'Turn Bluetooth off and on again. If that doesn’t help, restart the phone.',
  },
  notFound: {
    title: 'Scale not found',
    instruction:
      'Close the VeSync app on phones nearby, then step on again. If the scale’s display stays dark, change its batteries.',
  },
  notPaired: {
    title: 'This scale isn’t paired',
    instruction: 'If it’s yours, pair it and stay on the scale.',
  },
  unsupportedModel: {
    title: 'Found a different model',
    instruction:
      'Barefoot works only with the ESF-551. If the label under your scale says ESF-551, step on again, and share the report if nothing changes.',
  },
  connectionRefused: {
    title: 'Couldn’t connect',
    instruction:
      'Another phone or the VeSync app is probably connected. Close it, let the scale switch off, then step on again.',
  },
  subscriptionFailed: {
    title: 'The scale won’t send readings',
    instruction:
      'Turn Bluetooth off and on again, take a battery out of the scale for a moment, then step on again.',
  },
  noFrames: {
    title: 'No weight arrived',
    instruction:
      'The scale may have finished before the phone connected. Step off, then step on again.',
  },
  invalidFrames: {
    title: 'Couldn’t read the weight',
    instruction:
      'The scale sent something that Barefoot doesn’t understand. Step on again, and share the report if nothing changes.',
  },
  noStableFrame: {
    title: 'The weight didn’t settle',
    instruction: 'Put the scale on a hard, level floor, step on again and stand still.',
  },
  connectionLost: {
    title: 'Lost the connection',
    instruction: 'Bring the phone closer to the scale, then step on again.',
  },
  noImpedance: {
    title: 'No impedance arrived',
    instruction:
      'Body composition needs it. Step on again with bare feet on the metal pads, and stay on until the scale has finished.',
  },
};

export function describeCheckStep(check: ScaleCheck, step: CheckStep): StepDescription {
  const title = STEP_TITLES[step];
  const detail = step === 'advertisement' ? describeFoundDevice(check) : undefined;
  if (hasPassedStep(check, step)) return { state: 'passed', title, detail };
  if (check.step !== step) return { state: 'pending', title };
  if (check.failure) return { state: 'failed', ...FAILURE_TEXTS[check.failure], detail };
  return { state: 'running', title, ...RUNNING_TEXTS[step] };
}

function describeFoundDevice(check: ScaleCheck): string | undefined {
  const pairedScale = check.devices.find(({ id }) => id === check.pairedDeviceId);
  const unpairedScale = check.failure === 'notPaired' && findUnpairedScale(check);
  const unsupportedDevice = check.failure === 'unsupportedModel' && findUnsupportedDevice(check);
  if (pairedScale) return formatScaleSignal(pairedScale.rssi);
  if (unpairedScale) {
    return `${formatScaleSignal(unpairedScale.rssi)} · ID ${getIdSuffix(unpairedScale.id)}`;
  }
  return unsupportedDevice ? formatDeviceModel(unsupportedDevice) : undefined;
}

function formatScaleSignal(rssi: number): string {
  return `ESF-551 · ${hasStrongSignal(rssi) ? 'strong' : 'weak'} signal`;
}
