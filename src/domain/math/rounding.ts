/** Absorbs binary floating-point error, so that 1.005 rounds as the decimal 1.005 does. */
const EPSILON = 1e-7;

export function roundTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor + EPSILON) / factor;
}

export function floorTo(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.floor(value * factor + EPSILON) / factor;
}
