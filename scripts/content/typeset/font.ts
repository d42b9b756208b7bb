import type { SvgCharMap } from '@mathjax/src/js/output/svg/FontData.js';
import { boldItalic } from '@mathjax/mathjax-tex-font/js/svg/bold-italic.js';
import { bold } from '@mathjax/mathjax-tex-font/js/svg/bold.js';
import { italic } from '@mathjax/mathjax-tex-font/js/svg/italic.js';
import { largeop } from '@mathjax/mathjax-tex-font/js/svg/largeop.js';
import { normal } from '@mathjax/mathjax-tex-font/js/svg/normal.js';
import { size3 } from '@mathjax/mathjax-tex-font/js/svg/size3.js';
import { size4 } from '@mathjax/mathjax-tex-font/js/svg/size4.js';
import { smallop } from '@mathjax/mathjax-tex-font/js/svg/smallop.js';
import { texCalligraphic } from '@mathjax/mathjax-tex-font/js/svg/tex-calligraphic.js';
import { texMathit } from '@mathjax/mathjax-tex-font/js/svg/tex-mathit.js';
import { texVariant } from '@mathjax/mathjax-tex-font/js/svg/tex-variant.js';

function glyphData(character: SvgCharMap[number] | undefined) {
  return Array.isArray(character) ? { outline: character[3]?.p, width: character[2] } : undefined;
}

const EURO_BARS = '10 382L470 382L484 422L24 422ZM10 262L430 262L444 302L24 302';

/** The TeX font has no euro sign, so this is its C with two bars. */
export const EXTRA_CHARACTERS: SvgCharMap = {
  0x20ac: [0.705, 0.021, 0.722, { p: `${glyphData(normal[0x43])?.outline}ZM${EURO_BARS}` }],
};

/** The letter starts the name of each glyph in its table. */
const TABLES: Record<string, SvgCharMap> = {
  n: normal,
  b: bold,
  i: italic,
  j: boldItalic,
  s: smallop,
  l: largeop,
  t: size3,
  f: size4,
  c: texCalligraphic,
  m: texMathit,
  v: texVariant,
  x: EXTRA_CHARACTERS,
};

/** Every glyph by name, with its path as MathJax writes it: absolute, and with y growing up. */
export const FONT_GLYPHS = new Map<string, { path: string; advance: number }>();
for (const [letter, table] of Object.entries(TABLES)) {
  for (const [code, character] of Object.entries(table)) {
    const { outline, width = 0 } = glyphData(character) ?? {};
    if (outline) FONT_GLYPHS.set(letter + code, { path: `M${outline}Z`, advance: width * 1000 });
  }
}
