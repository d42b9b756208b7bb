const MODIFIER = String.raw`[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]`;
const FLAG = String.raw`[\u{1F1E6}-\u{1F1FF}]{2}`;
// The repeats are bounded, so endless accents cannot pass a length limit as one character.
const CHARACTER = new RegExp(
  String.raw`\r\n|${FLAG}|[^]${MODIFIER}{0,8}(?:\u200D[^]${MODIFIER}{0,2}){0,4}`,
  'gu'
);

/** Counts as a person would: an emoji, a flag, an accented letter or a line end is one. */
export function countCharacters(text: string): number {
  return text.match(CHARACTER)?.length ?? 0;
}
