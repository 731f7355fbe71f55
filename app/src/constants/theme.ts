import type { TextStyle } from 'react-native';

export const colors = {
  ink: '#000000',
  page: '#FFFFFF',
  secondary: '#666666',
  card: '#F0F4F8',
  border: '#D0D8DC',
  rule: '#E0E7ED',
  /** On black and as a fill. As text on a light ground, use `tones.accent.text`. */
  accent: '#32BCAD',
  /** Text on black, chevrons, the second bar of a chart. */
  muted: '#A0B0B9',
  trackOnInk: '#333333',
  scrim: 'rgba(0, 0, 0, 0.45)',
  clear: 'transparent',
} as const;

/** Each pair keeps a contrast of 4.5:1. */
export const tones = {
  neutral: { text: colors.secondary, tint: colors.rule },
  /** Scheduled, free, on offer. */
  accent: { text: '#0B7569', tint: '#E0F5F2' },
  /** Paid, done, present. */
  success: { text: '#154A22', tint: '#E8F8EE' },
  /** Pending, make-up. */
  warning: { text: '#B23F00', tint: '#FFF4E5' },
  /** Overdue, clash, absent. */
  danger: { text: '#C62828', tint: '#FFEBEE' },
  /** Group, excused. */
  info: { text: '#1560AC', tint: '#E3F2FD' },
} as const;

export type Tone = keyof typeof tones;

export const textColors = {
  ink: colors.ink,
  secondary: colors.secondary,
  inverse: colors.page,
  muted: colors.muted,
  accentOnInk: colors.accent,
  neutral: tones.neutral.text,
  accent: tones.accent.text,
  success: tones.success.text,
  warning: tones.warning.text,
  danger: tones.danger.text,
  info: tones.info.text,
} as const;

export type TextTone = keyof typeof textColors;

export const fonts = {
  display: 'Montserrat_700Bold',
  displayLight: 'Montserrat_300Light',
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  sum: { fontFamily: fonts.display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.display, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 26 },
  section: { fontFamily: fonts.display, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  medium: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 11, lineHeight: 15 },
  tag: { fontFamily: fonts.bold, fontSize: 11, lineHeight: 15 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export const space = {
  hair: 2,
  tight: 4,
  small: 8,
  gap: 12,
  card: 14,
  gutter: 20,
  section: 28,
} as const;

export const radius = {
  tag: 6,
  box: 10,
  card: 12,
  button: 14,
  summary: 16,
  chip: 20,
  sheet: 24,
} as const;

export const sizes = {
  /** The least that a thumb needs. */
  target: 44,
  field: 48,
  mainButton: 52,
  narrowBelow: 360,
  compactBelow: 385,
  /** From this window width the tabs stand at the left. */
  wideFrom: 900,
  readable: 760,
  overlay: 560,
} as const;

export const shadows = { floating: '0 8px 24px rgba(0, 0, 0, 0.16)' } as const;
