import type { AccentHex } from '../domain/settings';

const DARK_PALETTE = {
  background: '#0D1527',
  surface: '#1A2744',
  border: '#26365A',
  buttonBorder: '#374A75',
  track: '#283552',
  switchTrack: '#46536F',
  switchThumb: '#FFFFFF',
  text: '#E8EDF6',
  textMuted: '#9AA9C2',
  success: '#4ADE80',
  info: '#7DB4FF',
  warning: '#FBBF24',
  danger: '#FF8A8A',
  dangerFill: '#DC2626',
  onDangerFill: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

const LIGHT_PALETTE: typeof DARK_PALETTE = {
  background: '#F4F4F5',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  buttonBorder: '#D8DBE1',
  track: '#E4E5E9',
  switchTrack: '#C4C7CE',
  switchThumb: '#FFFFFF',
  text: '#111827',
  textMuted: '#565F6D',
  success: '#136C37',
  info: '#1D4ED8',
  warning: '#92400E',
  danger: '#B11B1B',
  dangerFill: '#DC2626',
  onDangerFill: '#FFFFFF',
  backdrop: 'rgba(0, 0, 0, 0.5)',
};

interface Accent {
  /** The fill. It is darker than the accent's hex where white text needs that for contrast. */
  accent: string;
  onAccent: string;
  darkText: string;
  lightText: string;
}

export const ACCENTS: Record<AccentHex, Accent> = {
  '#F59E0B': { accent: '#F59E0B', onAccent: '#1C1917', darkText: '#FBBF24', lightText: '#A34A06' },
  '#EF4444': { accent: '#DC2626', onAccent: '#FFFFFF', darkText: '#FF9494', lightText: '#B11B1B' },
  '#EC4899': { accent: '#D61F72', onAccent: '#FFFFFF', darkText: '#F9A8D4', lightText: '#AE1655' },
  '#8B5CF6': { accent: '#7C4DF0', onAccent: '#FFFFFF', darkText: '#C4B5FD', lightText: '#6D28D9' },
  '#3B82F6': { accent: '#2563EB', onAccent: '#FFFFFF', darkText: '#93C5FD', lightText: '#1D4ED8' },
  '#14B8A6': { accent: '#14B8A6', onAccent: '#04211D', darkText: '#2DD4BF', lightText: '#0D6861' },
  '#22C55E': { accent: '#22C55E', onAccent: '#052512', darkText: '#4ADE80', lightText: '#136C37' },
};

export type Colors = typeof DARK_PALETTE & Record<'accent' | 'onAccent' | 'accentText', string>;
export type ColorName = keyof Colors;

export interface Theme {
  isDark: boolean;
  accentHex: AccentHex;
  colors: Colors;
}

const themeCache = new Map<string, Theme>();

/** Returns the same object for the same arguments, so that styles are created once per theme. */
export function getTheme(isDark: boolean, accentHex: AccentHex): Theme {
  const key = `${isDark}${accentHex}`;
  const { accent, onAccent, darkText, lightText } = ACCENTS[accentHex];
  const theme = themeCache.get(key) ?? {
    isDark,
    accentHex,
    colors: {
      ...(isDark ? DARK_PALETTE : LIGHT_PALETTE),
      accent,
      onAccent,
      accentText: isDark ? darkText : lightText,
    },
  };
  themeCache.set(key, theme);
  return theme;
}

/** `hexColor` has the form `#RRGGBB`. The default opacity is that of a badge or an icon tile. */
export function applyOpacity(hexColor: string, opacity = 0.14): string {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

/** Returns the background that goes behind text or an icon in `color`. */
export function getTint(colors: Colors, color: ColorName): string {
  return applyOpacity(color === 'accentText' ? colors.accent : colors[color]);
}
