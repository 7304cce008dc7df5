export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  badge: 7,
  tile: 10,
  input: 12,
  button: 14,
  card: 16,
  hero: 18,
  sheet: 24,
  pill: 999,
} as const;

export const typography = {
  display: { fontSize: 32, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 26, fontWeight: '800', letterSpacing: -0.6 },
  heading: { fontSize: 21, fontWeight: '800', letterSpacing: -0.4 },
  section: { fontSize: 17, fontWeight: '700', letterSpacing: -0.2 },
  bodyStrong: { fontSize: 15, fontWeight: '700', letterSpacing: -0.1 },
  body: { fontSize: 15, fontWeight: '400' },
  labelStrong: { fontSize: 13, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '400' },
  captionStrong: { fontSize: 12, fontWeight: '700' },
  caption: { fontSize: 12, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof typography;

export const MIN_TOUCH_SIZE = 44;

/** Forms and single-column content do not grow past this width on a tablet. */
export const MAX_CONTENT_WIDTH = 640;

export const CHART_COLORS = {
  built: '#22C55E',
  sealed: '#3B82F6',
  disassembled: '#F59E0B',
  storage: '#94A3B8',
} as const;

export const GRADIENTS = { navy: ['#2B3F6B', '#16213B'], blue: ['#2563EB', '#1E3A8A'] } as const;

/** Catalog pictures have white backgrounds, so their panel is white in both modes. */
export const PICTURE_BACKGROUND = '#FFFFFF';

/** Derives one value, such as a style, from each token of a group. */
export function mapTokens<Name extends string, Token, Value>(
  tokens: Record<Name, Token>,
  deriveValue: (token: Token, name: Name) => Value,
): Record<Name, Value> {
  const names = Object.keys(tokens) as Name[];
  const entries = names.map((name) => [name, deriveValue(tokens[name], name)]);
  return Object.fromEntries(entries) as Record<Name, Value>;
}
