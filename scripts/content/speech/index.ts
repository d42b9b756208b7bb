import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { sayGroup } from './groups';
import { sayIdiom } from './idioms';
import { FUNCTIONS, NOUN_FUNCTIONS } from './names';
import { parseRow } from './parse';
import { sayScripted } from './scripts';
import { sayLetter, saySign, sayText } from './signs';
import { isDerivative, sayAccent, sayChoice, sayFraction, sayRoot, sayTable } from './structures';
import { coreOf, textOf, type Context, type Term } from './terms';
import { sayUnits } from './units';
import { LARGE_OPERATORS } from './vocabulary';

function sayWord(word: string): string {
  const noun = NOUN_FUNCTIONS[word];
  return noun ? `${noun} of` : (FUNCTIONS[word] ?? word);
}

function sayTerm(term: Term, row: Term[], at: number, context: Context): string {
  switch (term.kind) {
    case 'number':
    case 'phrase':
      return term.text;
    case 'letter':
    case 'bold':
      return sayLetter(term, context);
    case 'word':
      return sayWord(term.text);
    case 'text':
      return sayText(term.text);
    case 'sign':
      return saySign(row, at, context);
    case 'group':
      return sayGroup(term, context);
    case 'scripted':
      return sayScripted(term, context);
    case 'fraction':
      return sayFraction(term.top, term.bottom, context);
    case 'binomial':
      return sayChoice(term.top, term.bottom, context);
    case 'root':
      return sayRoot(term.body, term.index, context);
    case 'accent':
      return sayAccent(term.body, term.mark, context);
    case 'table':
      return sayTable(term.rows, 'table', context);
  }
}

function isFactor(term: Term | undefined): boolean {
  const core = coreOf(term);
  return core !== undefined && core.kind !== 'sign' && core.kind !== 'text';
}

/** Says "times" where two factors would run together: "1 over 2, times b" is not 1 over 2b. */
function linkBetween(previous: Term | undefined, next: Term, following?: Term): string {
  const [before, after] = [textOf(coreOf(previous)), textOf(coreOf(next))];
  if (!previous || !isFactor(previous) || before in FUNCTIONS || before in NOUN_FUNCTIONS)
    return '';
  const isDifferential = after === 'd' && following?.kind === 'letter';
  if (isDifferential) return /fraction|root|scripted/.test(previous.kind) ? ',' : '';
  if (!isFactor(next) && !(after in LARGE_OPERATORS)) return '';
  if (previous.kind === 'fraction' && isDerivative(previous.top, previous.bottom)) {
    return previous.top.length === 1 ? 'of' : 'times';
  }
  const endsOpen =
    /fraction|root|binomial/.test(previous.kind) ||
    (previous.kind === 'group' && previous.close === '|');
  if (endsOpen) return ', times';
  return /fraction|binomial|root/.test(next.kind) || coreOf(next)?.kind === 'number' ? 'times' : '';
}

function sayRow(row: Term[], context: Context): string {
  const words: string[] = [];
  for (let at = 0, term; (term = row[at]); at++) {
    const [previous, next] = [row[at - 1], row[at + 1]];
    const idiom = next && sayIdiom(term, next, context);
    const units = idiom ? undefined : sayUnits(term, previous);
    words.push(
      units ?? `${linkBetween(previous, term, next)} ${idiom ?? sayTerm(term, row, at, context)}`
    );
    if (idiom) at++;
  }
  return words
    .join(' ')
    .replace(/\s+/g, ' ')
    .replace(/ ?,( ?,)*/g, ',')
    .replace(/,;/g, ';')
    .trim();
}

/** Speech does not show case, so "capital" is said where a letter appears in both. */
function findAmbiguousCapitals(tree: MmlNode): Set<string> {
  const letters = new Set<string>();
  tree.walkTree((node) => {
    if (node.kind === 'mi') letters.add(node.childNodes.join(''));
  });
  return new Set(
    [...letters].filter((text) => text !== text.toLowerCase() && letters.has(text.toLowerCase()))
  );
}

/** A formula in the English of a British classroom. Throws on a symbol with no spoken form. */
export function speakMaths(tree: MmlNode): string {
  const ambiguousCapitals = findAmbiguousCapitals(tree);
  const say: Context['say'] = (terms, within) => sayRow(terms, { ambiguousCapitals, within, say });
  return say(parseRow(tree)).replace(/^, ?|,$/g, '') || 'comma';
}
