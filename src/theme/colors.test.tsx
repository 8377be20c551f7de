import { THEME_COLORS } from '@/domain/settings/settings';
import { getContrast, MIN_CONTRAST } from '@testing/contrastRatio';

import {
  ACCENT_COLORS,
  BASE_COLORS,
  blendColors,
  GLOW_OPACITY,
  MEMBER_COLOR_VALUES,
} from './colors';
import { createTheme } from './theme';

const TEXT_TOKENS = [
  'foreground',
  'foregroundSecondary',
  'foregroundTertiary',
  'success',
  'warning',
  'danger',
  'info',
];

const parseColor = (hexColor) => hexColor.match(/\w\w/g).map((channel) => parseInt(channel, 16));

function listLowContrastColors(colors, otherColor) {
  return colors.filter(
    (color) => getContrast(parseColor(color), parseColor(otherColor)) < MIN_CONTRAST,
  );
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

  it.each(THEME_COLORS)('has a text contrast of 4.5 on the %s tint', (themeColor) => {
    const theme = createTheme(scheme, themeColor);
    const { backgroundColor } = theme.getTint('accent');
    expect(
      listLowContrastColors([theme.colors.accent, colors.foregroundTertiary], backgroundColor),
    ).toEqual([]);
  });

  it.each(THEME_COLORS)('has a text contrast of 4.5 on the %s glow', (themeColor) => {
    const { accent, accentOnGlow } = createTheme(scheme, themeColor).colors;
    const glow = blendColors(accent, GLOW_OPACITY[scheme], colors.background);
    expect(listLowContrastColors([accentOnGlow, colors.foregroundSecondary], glow)).toEqual([]);
  });

  it('has a text contrast of 4.5 on every member color', () => {
    expect(listLowContrastColors(Object.values(MEMBER_COLOR_VALUES), colors.onMemberColor)).toEqual(
      [],
    );
  });
});
