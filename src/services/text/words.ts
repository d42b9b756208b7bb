import type { Run } from './runs';

/** Runs that a line must not break between, such as a formula and the comma after it. */
export interface Word {
  runs: Run[];
  spaceAfter: boolean;
}

export function splitIntoWords(runs: Run[]): Word[] {
  const words: Word[] = [];
  const add = (run: Run) => {
    const last = words.at(-1);
    if (last && !last.spaceAfter) last.runs.push(run);
    else words.push({ runs: [run], spaceAfter: false });
  };
  for (const run of runs) {
    if (run.type !== 'text') {
      add(run);
      continue;
    }
    run.text.split(' ').forEach((text, index) => {
      const last = words.at(-1);
      if (index > 0 && last) last.spaceAfter = true;
      if (text) add({ ...run, text });
    });
  }
  return words;
}

export interface Phrase extends Word {
  /** The room left on its line, if the next phrase starts a new one. */
  spare: number;
}

function plainText({ runs }: Word) {
  const [run] = runs;
  return runs.length === 1 && run?.type === 'text' ? run : undefined;
}

/**
 * Joins plain words that will share a line, since each word left apart costs a view. `widthOf`
 * includes the space after a word. It may overstate: the row then only wraps a little early.
 */
export function joinIntoPhrases(
  words: Word[],
  widthOf: (word: Word) => number,
  room: number
): Phrase[] {
  const phrases: Phrase[] = [];
  let used = 0;
  for (const word of words) {
    const width = widthOf(word);
    const fits = used + width <= room;
    const last = phrases.at(-1);
    if (last && !fits) last.spare = Math.max(0, room - used);
    used = fits ? used + width : width;
    const before = last && plainText(last);
    const run = plainText(word);
    if (fits && run && before?.bold === run.bold) {
      const text = `${before.text} ${run.text}`;
      phrases[phrases.length - 1] = { ...word, runs: [{ ...run, text }], spare: 0 };
    } else phrases.push({ ...word, spare: 0 });
  }
  return phrases;
}
