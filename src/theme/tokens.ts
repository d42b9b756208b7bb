export const SPACE = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32, xxl: 48 } as const;

export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const FONT = {
  regular: 'Lexend_400Regular',
  medium: 'Lexend_500Medium',
  semibold: 'Lexend_600SemiBold',
  bold: 'Lexend_700Bold',
} as const;

export const SIZE = {
  touch: 48,
  header: 56,
  border: 1.5,
  stripe: 5,
  icon: 20,
  largeIcon: 24,
  column: 680,
  dialog: 340,
} as const;

export const TEXT_VARIANTS = {
  display: { size: 48, leading: 1.25, font: FONT.bold },
  figure: { size: 32, leading: 1.25, font: FONT.bold },
  title: { size: 24, leading: 1.3, font: FONT.bold },
  heading: { size: 20, leading: 1.3, font: FONT.semibold },
  strong: { size: 16, leading: 1.4, font: FONT.semibold },
  body: { size: 16, leading: 1.6, font: FONT.regular },
  label: { size: 14, leading: 1.4, font: FONT.medium },
  small: { size: 14, leading: 1.5, font: FONT.regular },
  caption: { size: 12, leading: 1.4, font: FONT.medium },
} as const;
export type TextVariant = keyof typeof TEXT_VARIANTS;
