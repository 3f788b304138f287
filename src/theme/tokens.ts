/** Design tokens. `tailwind.config.js` reads this file, so it must not import anything. */

export const colors = {
  primary: '#2563EB',
  primaryTint: '#EFF6FF',
  primaryBorder: '#DBEAFE',
  primaryMuted: '#BFDBFE',
  page: '#F9FAFB',
  card: '#FFFFFF',
  inset: '#F3F4F6',
  inverse: '#111827',
  borderCard: '#F3F4F6',
  borderControl: '#E5E7EB',
  borderField: '#D1D5DB',
  main: '#111827',
  secondary: '#4B5563',
  /** 4.4:1 on `inset`, where text uses `secondary` instead. */
  muted: '#6B7280',
  /** 2.5:1 on `card`: for icons only. */
  icon: '#9CA3AF',
  white: '#FFFFFF',
  warning: '#C2410C',
  warningTint: '#FFEDD5',
  info: '#1D4ED8',
  infoTint: '#DBEAFE',
  accent: '#7E22CE',
  accentTint: '#F3E8FF',
  success: '#15803D',
  successTint: '#DCFCE7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
} as const;

export type ColorName = keyof typeof colors;

/** Foreground and background pairs with a contrast of at least 4.5:1. */
export const tones = {
  neutral: { foreground: 'secondary', background: 'inset' },
  info: { foreground: 'info', background: 'infoTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  accent: { foreground: 'accent', background: 'accentTint' },
  success: { foreground: 'success', background: 'successTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;

export const radii = { field: 12, card: 16, sheet: 24 } as const;

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(17, 24, 39, 0.04)' },
  control: { boxShadow: '0 1px 3px rgba(17, 24, 39, 0.12)' },
  floating: { boxShadow: '0 6px 16px rgba(37, 99, 235, 0.35)' },
  overlay: { boxShadow: '0 8px 24px rgba(17, 24, 39, 0.18)' },
} as const;

export const layout = {
  gutter: 20,
  wideBreakpoint: 900,
  contentMaxWidth: 720,
  listPaneWidth: 420,
} as const;

/** One family per weight: Android does not select a weight within a bundled family. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

export const textVariants = {
  display: { fontSize: 44, lineHeight: 52, letterSpacing: -1, weight: 'bold' },
  hero: { fontSize: 32, lineHeight: 38, letterSpacing: -0.6, weight: 'bold' },
  figure: { fontSize: 24, lineHeight: 30, letterSpacing: -0.3, weight: 'bold' },
  title: { fontSize: 20, lineHeight: 26, letterSpacing: -0.3, weight: 'bold' },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.2, weight: 'bold' },
  strong: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.1, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'semibold' },
  small: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 'medium' },
} as const;

export type TextVariant = keyof typeof textVariants;
