import { otherForms } from './words';

const MIN_TYPO_LETTERS = 5;
const AFTER_ANY_LETTER = '\uffff';

/** How nearly a word of the library is the word that was typed. It only breaks ties. */
const LIKENESS = { same: 1, otherForm: 0.95, prefix: 0.8, typo: 0.7 };

export interface WordMatch {
  likeness: number;
  isTypo: boolean;
}

/** The first position in `from..to` of the sorted words that does not come before `text`. */
function seek(words: string[], text: string, from = 0, to = words.length): number {
  let low = from;
  let high = to;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((words[middle] as string) < text) low = middle + 1;
    else high = middle;
  }
  return low;
}

function positionOf(words: string[], word: string): number {
  const position = seek(words, word);
  return words[position] === word ? position : -1;
}

/**
 * Calls `visit` with each spelling one slip away, and the span of words that could start with it.
 * Sorted words act as a trie, so only letters that some word has at that point are tried.
 */
function forEachRespelling(
  words: string[],
  word: string,
  visit: (spelling: string, from: number, to: number) => void
): void {
  for (let at = 0; at < word.length; at++) {
    const head = word.slice(0, at);
    const tail = word.slice(at + 1);
    const from = seek(words, head);
    const to = seek(words, head + AFTER_ANY_LETTER, from);
    if (from === to) return;
    visit(head + tail, from, to);
    visit(head + tail.charAt(0) + word.charAt(at) + tail.slice(1), from, to);
    let start = words[from] === head ? from + 1 : from;
    while (start < to) {
      const branch = (words[start] as string).slice(0, at + 1);
      const end = seek(words, branch + AFTER_ANY_LETTER, start, to);
      visit(branch + tail, start, end);
      visit(branch + word.slice(at), start, end);
      start = end;
    }
  }
}

/** The library's words that a typed word may mean, by their position in `words`. */
export function matchWord(words: string[], word: string): Map<number, WordMatch> {
  const matches = new Map<number, WordMatch>();
  const add = (position: number, likeness: number, isTypo: boolean) => {
    if (position >= 0 && !matches.has(position)) matches.set(position, { likeness, isTypo });
  };
  const addStartingWith = (prefix: string, isTypo: boolean, from?: number, to?: number) => {
    for (let at = seek(words, prefix, from, to); words[at]?.startsWith(prefix); at++) {
      const isWhole = isTypo && Math.abs((words[at] as string).length - word.length) <= 1;
      add(at, isTypo && !isWhole ? LIKENESS.typo : LIKENESS.prefix, isTypo);
    }
  };

  add(positionOf(words, word), LIKENESS.same, false);
  // A lone letter or a number stands for itself: it is not the start of something longer.
  if (word.length < 2 || /\d/.test(word)) return matches;
  for (const form of otherForms(word)) add(positionOf(words, form), LIKENESS.otherForm, false);
  addStartingWith(word, false);
  if (word.length >= MIN_TYPO_LETTERS) {
    forEachRespelling(words, word, (spelling, from, to) =>
      addStartingWith(spelling, true, from, to)
    );
  }
  return matches;
}
