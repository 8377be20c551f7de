/** Decodes the ESF-551's measurement frames. docs/bluetooth.md describes their layout. */

export const FRAME_CHARACTERISTIC = {
  serviceUuid: '0000fff0-0000-1000-8000-00805f9b34fb',
  characteristicUuid: '0000fff1-0000-1000-8000-00805f9b34fb',
};

export interface ScaleFrame {
  weightKg: number;
  impedanceOhm: number | null;
  stable: boolean;
  /** The phone's time. The scale's own clock is unreliable and is ignored. */
  receivedAt: number;
}

export interface FrameDecoder {
  decodeNotification(bytes: Uint8Array, receivedAt: number): ScaleFrame[];
}

export const FRAME_SIZE = 22;
const OFFSETS = { weight: 10, impedance: 13, stable: 19, impedanceEnabled: 20, displayUnit: 21 };

/** Start byte, type, sequence number, length, checksum and command; null matches any byte. */
const HEADER_PATTERN = [0xa5, 0x02, null, 0x10, 0x00, null, 0x01, 0x61, 0xa1, 0x00];
const MAX_DISPLAY_UNIT = 2;
const EXPECTED_BYTE_SUM = 0xff;

/**
 * Returns a decoder for one connection. It tests every 22-byte window of the stream, so frames can
 * be split or joined in any way, and no invalid bytes can hide the frame that follows them.
 */
export function createFrameDecoder(): FrameDecoder {
  const recentBytes = new Uint8Array(FRAME_SIZE);
  const view = new DataView(recentBytes.buffer);

  return {
    decodeNotification(bytes, receivedAt) {
      const frames: ScaleFrame[] = [];
      for (const byte of bytes) {
        recentBytes.copyWithin(0, 1);
        recentBytes[FRAME_SIZE - 1] = byte;
        if (hasHeader(recentBytes) && hasValidChecksum(recentBytes) && hasValidFlags(view)) {
          frames.push(readFrame(view, receivedAt));
        }
      }
      return frames;
    },
  };
}

function hasHeader(bytes: Uint8Array): boolean {
  return HEADER_PATTERN.every((expected, index) => expected === null || bytes[index] === expected);
}

function hasValidChecksum(bytes: Uint8Array): boolean {
  return bytes.reduce((sum, byte) => sum + byte, 0) % 256 === EXPECTED_BYTE_SUM;
}

/** The 8-bit checksum alone would accept one in 256 truncated frames joined to their successor. */
function hasValidFlags(view: DataView): boolean {
  return (
    view.getUint8(OFFSETS.stable) <= 1 &&
    view.getUint8(OFFSETS.impedanceEnabled) <= 1 &&
    view.getUint8(OFFSETS.displayUnit) <= MAX_DISPLAY_UNIT
  );
}

function readFrame(view: DataView, receivedAt: number): ScaleFrame {
  const weightGrams = view.getUint32(OFFSETS.weight, true) & 0xffffff;
  const impedanceOhm = view.getUint16(OFFSETS.impedance, true);
  const hasImpedance = view.getUint8(OFFSETS.impedanceEnabled) === 1 && impedanceOhm > 0;
  return {
    weightKg: weightGrams / 1000,
    impedanceOhm: hasImpedance ? impedanceOhm : null,
    stable: view.getUint8(OFFSETS.stable) === 1,
    receivedAt,
  };
}
