import { ACCENT_COLORS, BASE_COLORS, MEMBER_COLOR_VALUES } from './colors';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'foreground',
  'foregroundSecondary',
  'foregroundTertiary',
  'success',
  'warning',
  'danger',
  'info',
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((channel) => {
    const value = parseInt(channel, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function listLowContrastColors(colors, otherColor) {
  return colors.filter((color) => {
    const luminances = [color, otherColor].map((hexColor) => getLuminance(hexColor) + 0.05);
    return Math.max(...luminances) / Math.min(...luminances) < MIN_CONTRAST;
  });
}

describe.each(['light', 'dark'])('%s scheme', (scheme) => {
  const colors = BASE_COLORS[scheme];
  const accents = Object.values(ACCENT_COLORS).map((accent) => accent[scheme]);
  const textColors = [...TEXT_TOKENS.map((token) => colors[token]), ...accents];

  it.each(['surface', 'background'])('has a text contrast of 4.5 on %s', (token) => {
    expect(listLowContrastColors(textColors, colors[token])).toEqual([]);
  });

  it('has a text contrast of 4.5 on every accent', () => {
    expect(listLowContrastColors(accents, colors.onAccent)).toEqual([]);
  });

  it('has a text contrast of 4.5 on every member color', () => {
    expect(listLowContrastColors(Object.values(MEMBER_COLOR_VALUES), colors.onMemberColor)).toEqual(
      [],
    );
  });
});
