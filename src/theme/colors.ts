import type { MemberColor } from '@/domain/members/member';
import type { ThemeColor } from '@/domain/settings/settings';

export type ColorScheme = 'light' | 'dark';

export const ACCENT_COLORS: Record<ThemeColor, Record<ColorScheme, string>> = {
  teal: { light: '#0b7a75', dark: '#35d0bf' },
  blue: { light: '#1f56c9', dark: '#7db0ff' },
  violet: { light: '#6a3fd0', dark: '#b49cff' },
  rose: { light: '#bf2a6b', dark: '#ff8ab8' },
  orange: { light: '#b4480f', dark: '#ffa366' },
  slate: { light: '#3f4a5e', dark: '#b4c0d4' },
};

/** Avatar backgrounds, the same in both schemes, behind `onMemberColor` text. */
export const MEMBER_COLOR_VALUES: Record<MemberColor, string> = {
  blue: '#2f6bd6',
  pink: '#bb3577',
  amber: '#b05a12',
  violet: '#6d47cc',
  green: '#187f58',
  red: '#b23a3a',
  teal: '#0e7a8a',
  slate: '#47607d',
};

const LIGHT_COLORS = {
  background: '#f2f3f7',
  surface: '#ffffff',
  surfaceInset: '#f2f4f8',
  progressTrack: '#e2e6ef',
  foreground: '#1a1c2b',
  foregroundSecondary: '#4a4d5b',
  foregroundTertiary: '#636676',
  onAccent: '#ffffff',
  onMemberColor: '#ffffff',
  switchThumb: '#ffffff',
  success: '#0a7d55',
  warning: '#a65a06',
  danger: '#c62d36',
  info: '#2563c9',
  separator: '#1a1c2b17',
  fieldBorder: '#1a1c2b38',
  shadow: '#1c2a4a1a',
  scrim: '#0c0e1480',
  water: '#4399e6',
  fat: '#e8a53c',
  protein: '#db5a7d',
  bone: '#9291ad',
  morning: '#c97a08',
};

const DARK_COLORS: typeof LIGHT_COLORS = {
  ...LIGHT_COLORS,
  background: '#141518',
  surface: '#24262b',
  surfaceInset: '#1b1c20',
  progressTrack: '#383b43',
  foreground: '#ececf2',
  foregroundSecondary: '#b9bbc8',
  foregroundTertiary: '#a0a3b1',
  onAccent: '#101216',
  success: '#43d39a',
  warning: '#f3ad3d',
  danger: '#ff7b7b',
  info: '#79aefc',
  separator: '#ffffff14',
  fieldBorder: '#ffffff2e',
  shadow: '#00000052',
  scrim: '#000000a6',
  morning: '#f3ad3d',
};

export const BASE_COLORS = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** The accent's opacity at the bottom of a screen's background. */
export const GLOW_OPACITY = { light: 0.28, dark: 0.24 };

/** The vertical gradient over filled buttons and avatars. */
export const HIGHLIGHT_COLORS = ['#ffffff26', '#ffffff00', '#0000001f'] as const;

/** Returns the `#rrggbb` color `hexColor` with an `opacity` from 0 to 1. */
export function withOpacity(hexColor: string, opacity: number): string {
  return hexColor + formatChannel(opacity * 255);
}

/** Returns the opaque color that `hexColor` gives at `opacity` over `baseColor`. */
export function blendColors(hexColor: string, opacity: number, baseColor: string): string {
  const channels = [1, 3, 5].map((index) => {
    const getChannel = (color: string): number => parseInt(color.slice(index, index + 2), 16);
    return formatChannel(opacity * getChannel(hexColor) + (1 - opacity) * getChannel(baseColor));
  });
  return `#${channels.join('')}`;
}

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}
