/** The minimum of WCAG 2 for text. */
export const MIN_CONTRAST = 4.5;

/** Each channel is from 0 to 255. */
export type Color = [red: number, green: number, blue: number];

export function getContrast(first: Color, second: Color): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** The relative luminance of WCAG 2. */
function getLuminance([red, green, blue]: Color): number {
  return (
    0.2126 * toLinear(red / 255) + 0.7152 * toLinear(green / 255) + 0.0722 * toLinear(blue / 255)
  );
}

function toLinear(channel: number): number {
  return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
}
