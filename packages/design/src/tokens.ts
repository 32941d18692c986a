import type { Risk } from '@site-inspection/domain/records/issue';

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  background: '#F4F5F7',
  surface: '#FFFFFF',
  border: '#E1E5EA',
  /** The outline of an input: 3:1 against `surface`. */
  fieldBorder: '#8592A3',
  fill: '#E9ECF0',
  text: '#101828',
  textSecondary: '#526071',
  accent: '#1557E0',
  onAccent: '#FFFFFF',
  accentSurface: '#E8EFFD',
  success: '#0B7350',
  successSurface: '#E1F5EC',
  warning: '#8A5300',
  warningSurface: '#FEF1D6',
  danger: '#B91C1C',
  dangerSurface: '#FDE8E7',
  critical: '#6B1B91',
  criticalSurface: '#F3E6FA',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0C1118',
  surface: '#171E28',
  border: '#2A3442',
  fieldBorder: '#637185',
  fill: '#232C39',
  text: '#F2F5F9',
  textSecondary: '#A3AFBF',
  accent: '#7AA7FF',
  onAccent: '#0C1118',
  accentSurface: '#1A2A47',
  success: '#5FD6A6',
  successSurface: '#12302A',
  warning: '#FBC55A',
  warningSurface: '#382C12',
  danger: '#FF9089',
  dangerSurface: '#3D1C1E',
  critical: '#D9A5F5',
  criticalSurface: '#321C42',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Colors drawn over photos and map imagery. They are the same in both schemes. */
export const OVERLAY_COLORS = {
  text: '#FFFFFF',
  label: 'rgba(12, 17, 24, 0.78)',
  scrim: 'rgba(12, 17, 24, 0.5)',
  measurement: '#FFD60A',
  measurementFill: 'rgba(255, 214, 10, 0.25)',
  gridBackground: '#8A929C',
  gridLine: '#A4ABB4',
};

export type Tone = 'neutral' | 'accent' | 'success' | 'warning' | 'danger' | 'critical';

/** A text color and the surface on which it has a contrast of at least 4.5:1. */
export const TONE_COLORS: Record<Tone, { text: ColorName; surface: ColorName }> = {
  neutral: { text: 'text', surface: 'fill' },
  accent: { text: 'accent', surface: 'accentSurface' },
  success: { text: 'success', surface: 'successSurface' },
  warning: { text: 'warning', surface: 'warningSurface' },
  danger: { text: 'danger', surface: 'dangerSurface' },
  critical: { text: 'critical', surface: 'criticalSurface' },
};

export const RISK_TONES: Record<Risk, Tone> = {
  low: 'success',
  medium: 'warning',
  high: 'danger',
  critical: 'critical',
};

export const PIN_COLORS: Record<Risk, { fill: string; number: string }> = {
  low: { fill: '#0C8259', number: '#FFFFFF' },
  medium: { fill: '#F5A914', number: '#101828' },
  high: { fill: '#DC2626', number: '#FFFFFF' },
  critical: { fill: '#7A1FA2', number: '#FFFFFF' },
};

export type FontWeight = 400 | 500 | 600 | 700;

export const TYPE_SCALE = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: 700, letterSpacing: -0.7 },
  section: { fontSize: 22, lineHeight: 28, fontWeight: 700, letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: 600, letterSpacing: -0.2 },
  body: { fontSize: 15, lineHeight: 20, fontWeight: 400, letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: 400, letterSpacing: 0 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: 600, letterSpacing: 0 },
} as const;

export const RADII = { tag: 8, field: 12, button: 14, card: 16, sheet: 24, pill: 999 };
export const SCREEN_MARGIN = 16;
export const CONTROL_HEIGHT = 52;
/** Android's minimum, which also satisfies the 44 pt of iOS. */
export const MIN_TOUCH_SIZE = 48;
