const LIGHT_PALETTE = {
  background: '#f8fafc',
  surface: '#ffffff',
  muted: '#f1f5f9',
  border: '#e2e8f0',
  primary: '#0f172a',
  secondary: '#475569',
  hint: '#64748b',
  inverse: '#ffffff',
  brand: '#0369a1',
  'brand-tint': '#e0f2fe',
  positive: '#15803d',
  'positive-tint': '#dcfce7',
  negative: '#b91c1c',
  'negative-tint': '#fee2e2',
  warning: '#b45309',
  'warning-tint': '#fef3c7',
};

export type ColorName = keyof typeof LIGHT_PALETTE;
export type Palette = Record<ColorName, string>;
export type ColorScheme = 'light' | 'dark';

/** A colour that carries meaning. Each has a `-tint` background and a gradient. */
export type Tone = 'brand' | 'positive' | 'negative' | 'warning';
export type TextColor = Tone | 'primary' | 'secondary' | 'hint' | 'inverse';

export const PALETTES: Record<ColorScheme, Palette> = {
  light: LIGHT_PALETTE,
  dark: {
    background: '#0f172a',
    surface: '#1e293b',
    muted: '#334155',
    border: '#334155',
    primary: '#f1f5f9',
    secondary: '#cbd5e1',
    hint: '#94a3b8',
    inverse: '#ffffff',
    brand: '#38bdf8',
    'brand-tint': '#1e3a5c',
    positive: '#4ade80',
    'positive-tint': '#1a4532',
    negative: '#f87171',
    'negative-tint': '#4c1d1d',
    warning: '#fbbf24',
    'warning-tint': '#453209',
  },
};

export type GradientName = Tone | 'header';
type GradientStops = readonly [string, string];

const ACTION_GRADIENTS: Record<Tone, GradientStops> = {
  brand: ['#2563eb', '#1d4ed8'],
  positive: ['#15803d', '#166534'],
  negative: ['#dc2626', '#b91c1c'],
  warning: ['#b45309', '#92400e'],
};

export const GRADIENTS: Record<ColorScheme, Record<GradientName, GradientStops>> = {
  light: { ...ACTION_GRADIENTS, header: ['#0369a1', '#4f46e5'] },
  dark: { ...ACTION_GRADIENTS, header: ['#075985', '#3730a3'] },
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** Line heights leave room for stacked marks such as ẹ́ and ọ̀. */
export const TYPE_SCALE = {
  amount: { fontSize: 36, lineHeight: 44 },
  figure: { fontSize: 28, lineHeight: 36 },
  title: { fontSize: 20, lineHeight: 28 },
  heading: { fontSize: 18, lineHeight: 26 },
  body: { fontSize: 16, lineHeight: 23 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 18 },
};

export const RADII = { field: 12, button: 14, card: 16, bar: 20, sheet: 24 };

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(15, 23, 42, 0.08)' },
  raised: { boxShadow: '0 2px 14px rgba(15, 23, 42, 0.16)' },
};
