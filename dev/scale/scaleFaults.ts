/** Each fault stops a weigh-in at one step. The values are the control panel's labels. */
export const SCALE_FAULTS = {
  none: 'No fault',
  scanRefused: 'Scan is refused',
  noAdvertisement: 'Scale doesn’t advertise',
  unknownModel: 'Unknown model code',
  connectionRefused: 'Connection is refused',
  missingCharacteristic: 'FFF1 is missing',
  noFrames: 'No frames',
  invalidFrames: 'Invalid frames',
  noStableFrame: 'No stable frame',
};

export type ScaleFault = keyof typeof SCALE_FAULTS;
