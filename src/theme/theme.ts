import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type Palette } from './palettes';
import { TEXT_VARIANTS, type TextVariant } from './tokens';

export interface TextMetrics {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

export interface Theme {
  scheme: keyof typeof PALETTES;
  colors: Palette;
  /** The app's text size times the device's. Text and formulas both grow by this one number. */
  textScale: number;
  text: Record<TextVariant, TextMetrics>;
}

const BODY_SIZE = TEXT_VARIANTS.body.size;
const HEADING_GROWTH = 8;

/** Headings grow more slowly than body text, so that their long words still fit a phone. */
function scaleSize(size: number, scale: number): number {
  if (size <= BODY_SIZE) return size * scale;
  return Math.max(size + HEADING_GROWTH * (scale - 1), BODY_SIZE * scale);
}

export function measureText(variant: TextVariant, scale: number): TextMetrics {
  const { size, leading, font } = TEXT_VARIANTS[variant];
  const fontSize = Math.round(scaleSize(size, scale));
  return { fontFamily: font, fontSize, lineHeight: Math.round(fontSize * leading) };
}

export function buildTheme(scheme: Theme['scheme'], textScale: number): Theme {
  const variants = Object.keys(TEXT_VARIANTS) as TextVariant[];
  const text = Object.fromEntries(variants.map((name) => [name, measureText(name, textScale)]));
  return { scheme, colors: PALETTES[scheme], textScale, text: text as Theme['text'] };
}

export const CurrentTheme = createContext(buildTheme('light', 1));

export function useCurrentTheme(): Theme {
  return useContext(CurrentTheme);
}

/** Makes a hook whose style sheet is built once for each theme, not once for each component. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const sheets = new WeakMap<Theme, Styles>();
  return function useThemedStyles() {
    const theme = useCurrentTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
}
