import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';

import { problemAt } from '../source/findings';
import { visibleText } from '../source/inline';
import type { Problem, Prose } from '../source/model';

const lexend = create(
  readFileSync(require.resolve('@expo-google-fonts/lexend/400Regular/Lexend_400Regular.ttf'))
) as Font;
const printable = new Set(
  lexend.characterSet
    .filter((code) => lexend.hasGlyphForCodePoint(code))
    .map((code) => String.fromCodePoint(code))
);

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
