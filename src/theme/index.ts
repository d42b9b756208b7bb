export {
  buildTheme,
  CurrentTheme,
  measureText,
  themedStyles,
  useCurrentTheme,
  type TextMetrics,
} from './theme';
export { FONT, RADIUS, SIZE, SPACE, type TextVariant } from './tokens';
