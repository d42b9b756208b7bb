import { foldText } from './fold';

/** Letters part from digits, so `b^2-4ac`, `b² − 4ac` and `b2-4ac` are the same words. */
const WORD = /[a-z\u00df-\u00f6\u00f8-\u03ff]+|\d+|[%√∫∑∞|<>]/g;

const FILLER = new Set(
  `a about an and are at be between by calculate calculating can could did do does doing explain
  find finding for from get help how i if in into is it its me my need of on or out please
  should tell that the their them there these they this to use used using versus vs want was we
  what whats when where which why will with work working would you your`.split(/\s+/)
);

/** Beside a sign, as in "a + bi" and "v = u + at", these are algebra and not filler. */
const ALGEBRA = /\b(at?|i)(?= ?[+=|])|(?<=[+=|(] ?)(at?|i)\b/g;

const GREEK_NAMES: Record<string, string> = {
  α: 'alpha',
  β: 'beta',
  δ: 'delta',
  θ: 'theta',
  λ: 'lambda',
  μ: 'mu',
  π: 'pi',
  σ: 'sigma',
  χ: 'chi',
};

/** Endings that turn a word into another form of itself, or into its US spelling. */
const ENDINGS = [
  ['', 's', 'e', 'es', 'ed', 'ing', 'ion', 'ions'],
  ['y', 'ies', 'ied', 'ying'],
  ['ix', 'ex', 'ices'],
  ['us', 'i'],
  ['a', 'ae', 'as', 'um'],
  ['re', 'res', 'er', 'ers'],
];
const MIN_STEM_LETTERS = 3;

/** The folded words of a text. "-ize" is spelt "-ise", here and in the index alike. */
export function toWords(text: string): string[] {
  return (
    foldText(text)
      .replace(/[α-ω]/g, (letter) => ` ${GREEK_NAMES[letter] ?? letter} `)
      .replace(/([iy])z/g, '$1s')
      .match(WORD) ?? []
  );
}

export function withoutFiller(words: string[]): string[] {
  return words.filter((word) => !FILLER.has(word));
}

/** The distinct words that say what a name or query is about. */
export function keyWords(text: string): string[] {
  const algebra = new Set(foldText(text).match(ALGEBRA));
  return [...new Set(toWords(text))].filter((word) => algebra.has(word) || !FILLER.has(word));
}

/** Guesses at a word's other forms. Most are not words, and so match nothing. */
export function otherForms(word: string): string[] {
  return ENDINGS.flatMap((endings) =>
    endings
      .filter((ending) => word.endsWith(ending) && word.length - ending.length >= MIN_STEM_LETTERS)
      .flatMap((ending) =>
        endings.map((other) => word.slice(0, word.length - ending.length) + other)
      )
  );
}
