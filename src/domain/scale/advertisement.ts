export const SUPPORTED_MODEL_NAME = 'Etekcity ESF-551';

const ETEKCITY_COMPANY_ID = 0x06d0;
const MODEL_CODE_OFFSET = 9;
/** Code 12 is the variant for Japan. Other Etekcity models advertise the same name. */
const ESF_551_MODEL_CODES = [1, 2, 12];
const OTHER_BODY_SCALES = [
  { modelName: 'EFS-A591S', modelCodes: [3, 5, 127, 134] },
  { modelName: 'EFS-C651', modelCodes: [136] },
  { modelName: 'FIT-8S', modelCodes: [0xc0a8, 0xc0a9] },
];
/** A kitchen scale and an air purifier with the same company identifier. */
const APPLIANCE_MODEL_CODES = [0x0201, 0xc623];
const MIN_STRONG_RSSI = -70;
const ID_SUFFIX_LENGTH = 4;

export interface EtekcityDevice {
  id: string;
  /** The advertised name, which does not identify the model. */
  name: string | null;
  modelCode: number;
  rssi: number;
}

/** Returns null for another maker's data. `manufacturerData` starts with the company identifier. */
export function readModelCode(manufacturerData: Uint8Array): number | null {
  if (manufacturerData.length < MODEL_CODE_OFFSET + 2) return null;
  const view = new DataView(manufacturerData.buffer, manufacturerData.byteOffset);
  if (view.getUint16(0, true) !== ETEKCITY_COMPANY_ID) return null;
  // The model code is the only big-endian field of the protocol.
  return view.getUint16(MODEL_CODE_OFFSET, false);
}

export function isSupportedModel(modelCode: number): boolean {
  return ESF_551_MODEL_CODES.includes(modelCode);
}

export function isSupportedScale(manufacturerData: Uint8Array): boolean {
  const modelCode = readModelCode(manufacturerData);
  return modelCode !== null && isSupportedModel(modelCode);
}

export function isAppliance(modelCode: number): boolean {
  return APPLIANCE_MODEL_CODES.includes(modelCode);
}

/** Returns the model's name, or the advertised name and the code of an unknown model. */
export function formatDeviceModel({ name, modelCode }: EtekcityDevice): string {
  if (isSupportedModel(modelCode)) return SUPPORTED_MODEL_NAME;
  const model = OTHER_BODY_SCALES.find(({ modelCodes }) => modelCodes.includes(modelCode));
  if (model) return `Etekcity ${model.modelName}`;
  return `${name ?? 'Etekcity device'} (model ${modelCode})`;
}

export function hasStrongSignal(rssi: number): boolean {
  return rssi >= MIN_STRONG_RSSI;
}

/** Returns enough of `deviceId` to distinguish nearby devices, but not to identify one. */
export function getIdSuffix(deviceId: string): string {
  return deviceId.replaceAll(':', '').slice(-ID_SUFFIX_LENGTH);
}
