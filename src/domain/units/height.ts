export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

/** Rounds to whole inches. */
export function splitHeight(heightCm: number): { feet: number; inches: number } {
  const totalInches = Math.round(heightCm / CM_PER_INCH);
  return { feet: Math.floor(totalInches / INCHES_PER_FOOT), inches: totalInches % INCHES_PER_FOOT };
}
