/** A stretch of authored text in one style. A link's target is a topic id. */
export type Run =
  | { type: 'text'; text: string; bold: boolean }
  | { type: 'link'; text: string; topicId: string }
  | { type: 'maths'; latex: string };

/** Authored text is paragraphs of runs, and formulas on a line of their own. */
export type Passage = ({ type: 'paragraph'; runs: Run[] } | { type: 'formula'; latex: string })[];

const INLINE_MARK = /\$([^$]+)\$|\[([^\]$]+)\]\(([a-z0-9-]+)\)|\*\*/g;
const SPACE_BEFORE_UNIT = /(^|\d) (?=(?:[mck]?m|k?g|ml|s|N|litres?)\b(?!['’-]))/g;
const DISPLAY_FORMULA = /\$\$([^$]+)\$\$/;

/** Reads `$maths$`, `**bold**` and `[a link](topic-id)`. Nothing needs escaping. */
export function parseRuns(source: string): Run[] {
  const line = source.replace(/\s*\n\s*/g, ' ').trim();
  const runs: Run[] = [];
  let bold = false;
  let start = 0;
  const addTextUpTo = (end: number) => {
    // A unit stays on the line of its number, which may be the formula before this run.
    const text = line.slice(start, end).replace(SPACE_BEFORE_UNIT, '$1\u00A0');
    if (text) runs.push({ type: 'text', text, bold });
  };
  for (const match of line.matchAll(INLINE_MARK)) {
    const [mark, latex, text, topicId] = match;
    addTextUpTo(match.index);
    start = match.index + mark.length;
    if (latex) runs.push({ type: 'maths', latex: latex.trim() });
    else if (text && topicId) runs.push({ type: 'link', text, topicId });
    else bold = !bold;
  }
  addTextUpTo(line.length);
  return runs;
}

/** Splits text at blank lines and at `$$display formulas$$`. */
export function parsePassage(source: string): Passage {
  return source.split(DISPLAY_FORMULA).flatMap((part, index): Passage => {
    if (index % 2 === 1) return [{ type: 'formula', latex: part.trim() }];
    return part
      .split(/\n\s*\n/)
      .filter((paragraph) => paragraph.trim())
      .map((paragraph) => ({ type: 'paragraph', runs: parseRuns(paragraph) }));
  });
}
