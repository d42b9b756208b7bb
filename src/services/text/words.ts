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
