/** Builds the bytes that an ESF-551 sends. It shares no code with the decoder that it tests. */

export interface MeasurementFields {
  weightKg: number;
  impedanceOhm?: number | null;
  stable?: boolean;
  isImpedanceEnabled?: boolean;
  /** 0 is kg, 1 is lb and 2 is st. */
  displayUnit?: number;
  scaleTimeSeconds?: number;
  sequenceNumber?: number;
}

const MEASUREMENT_COMMAND = 0xa161;
const SLEEP_COMMAND = 0xa001;
const CHECKSUM_OFFSET = 5;

function toLittleEndian(value: number, byteCount: number): number[] {
  return Array.from({ length: byteCount }, (_, index) => (value >>> (8 * index)) & 0xff);
}

function encodeFrame(command: number, payload: number[], sequenceNumber: number): Uint8Array {
  const body = [0x01, ...toLittleEndian(command, 2), 0x00, ...payload];
  const frame = Uint8Array.of(
    0xa5,
    0x02,
    sequenceNumber,
    ...toLittleEndian(body.length, 2),
    0,
    ...body,
  );
  frame[CHECKSUM_OFFSET] = 0xff - frame.reduce((sum, byte) => sum + byte, 0);
  return frame;
}

export function encodeMeasurementFrame({
  weightKg,
  impedanceOhm = null,
  stable = true,
  isImpedanceEnabled = true,
  displayUnit = 0,
  scaleTimeSeconds = 0,
  sequenceNumber = 0,
}: MeasurementFields): Uint8Array {
  const payload = [
    ...toLittleEndian(Math.round(weightKg * 1000), 3),
    ...toLittleEndian(impedanceOhm ?? 0, 2),
    ...toLittleEndian(scaleTimeSeconds, 4),
    Number(stable),
    Number(isImpedanceEnabled),
    displayUnit,
  ];
  return encodeFrame(MEASUREMENT_COMMAND, payload, sequenceNumber);
}

export function encodeSleepFrame(sequenceNumber = 0): Uint8Array {
  return encodeFrame(SLEEP_COMMAND, [0x02], sequenceNumber);
}

export function encodeManufacturerData(modelCode: number, companyId = 0x06d0): Uint8Array {
  const reversedAddress = [0x51, 0x05, 0x3c, 0x00, 0x4d, 0xd0];
  return Uint8Array.of(
    ...toLittleEndian(companyId, 2),
    0x01,
    ...reversedAddress,
    ...toLittleEndian(modelCode, 2).reverse(),
  );
}
