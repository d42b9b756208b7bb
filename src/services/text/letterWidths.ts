import letterWidths from '../../../assets/content/letter-widths.json';

/** For each typeface, the advance of each common character in thousandths of an em. */
const WIDTHS: Record<string, Record<string, number>> = letterWidths;
const RARE_LETTER_WIDTH = 1000;
/** Kerning and a phone's rounding to pixels are not counted, so the answer errs on the wide side. */
const MARGIN = 1.02;

/** At least the width of the text on one line, in pixels, without waiting for a layout. */
export function widthOfText(text: string, fontFamily: string, fontSize: number): number {
  const widths = WIDTHS[fontFamily];
  let total = 0;
  for (const letter of text) total += widths?.[letter] ?? RARE_LETTER_WIDTH;
  return (total * fontSize * MARGIN) / 1000;
}
