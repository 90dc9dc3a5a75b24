export const colors = {
  background: '#ECEAE4',
  card: '#F9F8F5',
  inset: '#E2E0DA',
  border: '#DDDBD4',
  inputBorder: '#C8C6BE',
  disabled: '#D8D6CF',
  /** Meets 3:1 on `background`: for outlines and large text only. */
  muted: '#807E77',
  text: '#111111',
  secondary: '#5A5A5A',
  white: '#FFFFFF',
  black: '#000000',
  /** Secondary text and fills on ink or on the brand colour. */
  onDarkSecondary: 'rgba(255, 255, 255, 0.86)',
  onDarkFill: 'rgba(255, 255, 255, 0.12)',
  onDarkTrack: 'rgba(255, 255, 255, 0.24)',
  scrim: 'rgba(17, 17, 17, 0.55)',
  success: '#166534',
  warning: '#92400E',
  danger: '#B91C1C',
  info: '#1D4ED8',
} as const;

export type Tone = 'brand' | 'neutral' | 'success' | 'warning' | 'danger' | 'info';

export const fonts = {
  regular: 'Outfit_400Regular',
  semibold: 'Outfit_600SemiBold',
  bold: 'Outfit_700Bold',
} as const;

export const typography = {
  caption: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 19 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 21 },
  heading: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 23 },
  title: { fontFamily: fonts.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
} as const;

export const amountFontSizes = { large: 32, hero: 40, entry: 52 } as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { tile: 12, control: 14, card: 16, hero: 24, pill: 999 } as const;

export const sizes = { touchTarget: 48, control: 54, row: 56, menuIcon: 34 } as const;

export const shadows = { card: '0 1px 4px rgba(17, 17, 17, 0.05)' } as const;

export const opacities = { pressed: 0.65, tint: 0.1 } as const;

export const durationsMs = { transition: 220, shakeStep: 55, pulse: 750 } as const;
