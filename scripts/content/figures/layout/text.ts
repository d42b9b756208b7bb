import { drawLatex } from '../../typeset';

/** LaTeX or a number. A newline starts another line. */
export type Caption = string | number;

const LABEL_SIZE = 13;
export const SMALL_LABEL_SIZE = 12;
const LINE_GAP = 3;

export const tex = String.raw;
export const deg = (degrees: number | string) => tex`${degrees}^\circ`;

/** Plain words as LaTeX. They may hold `$maths$`. */
export function words(text: string): string {
  return text.replace(/\$([^$]*)\$|([%&#])|[^$%&#\n]+/g, (run, maths, sign) => {
    if (maths !== undefined) return `{${maths}}`;
    return sign ? `\\${sign}` : tex`\text{${run}}`;
  });
}

/** A measured label. Each line's `drop` is how far its baseline lies below the top. */
export interface TextBlock {
  lines: { latex: string; width: number; drop: number }[];
  width: number;
  height: number;
  size: number;
}

const measured = new Map<string, ReturnType<typeof drawLatex>>();

function measureLine(latex: string) {
  if (
    /[a-z]{5}/.test(
      latex.replace(/\\(text\w*|math\w+|operatorname|begin|end)\{[^}]*\}|\\[a-zA-Z]+/g, ' ')
    )
  ) {
    throw new Error(`The label "${latex}" would be set as algebra: write words('…').`);
  }
  if (!measured.has(latex)) measured.set(latex, drawLatex(latex));
  return measured.get(latex)!;
}

export function measureText(caption: Caption, size = LABEL_SIZE): TextBlock {
  const source = typeof caption === 'number' ? `${Number(caption.toPrecision(10))}` : caption;
  const texts = source.split('\n');
  let height = -LINE_GAP;
  const lines = texts.map((latex) => {
    const { width, ascent, depth } = measureLine(latex);
    // Words and ticks share a baseline with their neighbours, however tall their letters are.
    const isProse = latex.includes('\\text{');
    const leastAscent = isProse ? 760 : size === SMALL_LABEL_SIZE ? 680 : 0;
    const drop = height + LINE_GAP + (Math.max(ascent, leastAscent) * size) / 1000;
    height = drop + (Math.max(depth, isProse ? 220 : 0) * size) / 1000;
    return { latex, width: (width * size) / 1000, drop };
  });
  return { lines, height, size, width: Math.max(...lines.map((line) => line.width)) };
}

/** Plain words broken into lines no wider than `width`. */
export function wrappedWords(text: string, width: number): string {
  if (text.includes('\n'))
    return text
      .split('\n')
      .map((line) => wrappedWords(line, width))
      .join('\n');
  const lines: string[] = [];
  for (const word of text.match(/(\$[^$]*\$|\S)+/g) ?? []) {
    const longer = `${lines.at(-1)} ${word}`;
    const fits = lines.length > 0 && measureText(words(longer), SMALL_LABEL_SIZE).width <= width;
    if (fits) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return words(lines.join('\n'));
}
