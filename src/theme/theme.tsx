import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { DEFAULT_SETTINGS, type Settings, type ThemeColor } from '@/domain/settings/settings';

import { ACCENT_COLORS, BASE_COLORS, blendColors, type ColorScheme, withOpacity } from './colors';

export type ColorToken = keyof typeof BASE_COLORS.light | 'accent' | 'accentOnGlow';

export interface Theme {
  scheme: ColorScheme;
  colors: Record<ColorToken, string>;
  cardShadow: string;
  /** Returns a control's tint of `color`. The fill is opaque, so no background lowers its contrast. */
  getTint(color: ColorToken): { backgroundColor: string; borderColor: string };
}

export function createTheme(scheme: ColorScheme, themeColor: ThemeColor): Theme {
  const accent = ACCENT_COLORS[themeColor][scheme];
  const accentOnGlow = blendColors(accent, 0.6, BASE_COLORS[scheme].foreground);
  const colors = { ...BASE_COLORS[scheme], accent, accentOnGlow };
  return {
    scheme,
    colors,
    cardShadow: `0 3px 10px ${colors.shadow}`,
    getTint: (color) => ({
      backgroundColor: blendColors(colors[color], scheme === 'light' ? 0.08 : 0.13, colors.surface),
      borderColor: withOpacity(colors[color], 0.3),
    }),
  };
}

const ThemeContext = createContext(createTheme('light', DEFAULT_SETTINGS.themeColour));

type ThemeProviderProps = PropsWithChildren<Pick<Settings, 'appearance' | 'themeColour'>>;

export function ThemeProvider({
  appearance,
  themeColour,
  children,
}: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'auto' ? systemScheme : appearance;
  const theme = createTheme(scheme, themeColour);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? StyleSheet.create(buildStyles(theme));
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
