import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';

import { FONT } from '@/theme/tokens';

import { problemAt } from '../source/findings';
import { visibleText } from '../source/inline';
import type { Problem, Prose } from '../source/model';

const ASCII = Array.from({ length: 95 }, (_, index) => String.fromCharCode(32 + index));
const COMMON_CHARACTERS = [...ASCII, ...'£€°×−≈·–‘’“”é'];

function openFont(family: string): Font {
  const weight = family.replace('Lexend_', '');
  return create(
    readFileSync(require.resolve(`@expo-google-fonts/lexend/${weight}/${family}.ttf`))
  ) as Font;
}

const lexend = openFont(FONT.regular);
const printable = new Set(
  lexend.characterSet
    .filter((code) => lexend.hasGlyphForCodePoint(code))
    .map((code) => String.fromCodePoint(code))
);

/** For each weight, the advances in thousandths of an em, from which the app predicts its lines. */
export function measureLetters(): Record<string, Record<string, number>> {
  const measure = (font: Font) =>
    Object.fromEntries(
      COMMON_CHARACTERS.map((character) => {
        const { advanceWidth } = font.glyphForCodePoint(character.charCodeAt(0));
        return [character, Math.ceil((1000 * advanceWidth) / font.unitsPerEm)];
      })
    );
  return Object.fromEntries(
    Object.values(FONT).map((family) => [family, measure(openFont(family))])
  );
}

/** A character that the typeface lacks would be drawn in another font, or as a box. */
export function checkTypeface(prose: Prose[]): Problem[] {
  return prose.flatMap((entry) =>
    [...new Set(visibleText(entry.text, ''))]
      .filter((character) => !printable.has(character))
      .map((character) => {
        const code = character.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0');
        return problemAt(
          entry,
          `The typeface lacks "${character}" (U+${code}): write it in LaTeX, or in words.`
        );
      })
  );
}
