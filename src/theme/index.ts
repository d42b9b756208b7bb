export { buildTheme, CurrentTheme, measureText, themedStyles, useCurrentTheme } from './theme';
export { FONT, RADIUS, SIZE, SPACE, type TextVariant } from './tokens';
