import { GREEK } from './names';
import { coreOf, isVector, spelling, textOf, type Context, type Term, type Token } from './terms';
import { LARGE_OPERATORS, SIGNS } from './vocabulary';

const DISTRIBUTIONS = /^(N|B|Bin|Po|Poisson|Geo|NB|U|Exp|t|χ|F)$/;

function noSpokenForm(symbol: string): Error {
  return new Error(`The symbol "${symbol}" has no spoken form. Add one in scripts/content/speech.`);
}

function sayColon(row: Term[], at: number, { within }: Context): string {
  if (textOf(row[at + 1]) === '=') return 'by definition';
  if (within === 'set' || /[↦⟼→]/.test(spelling(row.slice(at)))) return 'such that';
  const previous = row[at - 1];
  const isHypothesis = previous?.kind === 'scripted' && textOf(coreOf(previous)) === 'H';
  return isHypothesis || at === row.length - 1 ? ',' : 'to';
}

/** A reading that depends on the sign's neighbours, where there is one. */
function readingInPlace(row: Term[], at: number, context: Context): string | undefined {
  const [previous, next] = [row[at - 1], row[at + 1]];
  const { within } = context;
  switch (textOf(row[at])) {
    case '|':
    case '∣':
      return within === 'set' ? 'such that' : within && within !== 'limit' ? 'given' : undefined;
    case ':':
      return sayColon(row, at, context);
    case ',':
      return within === 'brackets' ? 'comma' : undefined;
    case '→':
      return within === 'limit' || /^[−+±]?[∞0]/.test(spelling(row.slice(at + 1)))
        ? 'tends to'
        : undefined;
    case '∼':
      return DISTRIBUTIONS.test(textOf(coreOf(next))) ? 'is distributed as' : undefined;
    case '≡':
      return row.some((term) => term.kind === 'group' && textOf(term.body[0]) === 'mod')
        ? 'is congruent to'
        : undefined;
    case '⋅':
      return isVector(previous) && isVector(next) ? 'dot' : undefined;
    case '×':
      return isVector(previous) && isVector(next) ? 'cross' : undefined;
    default:
      return undefined;
  }
}

export function saySign(row: Term[], at: number, context: Context): string {
  const sign = textOf(row[at]);
  if (sign in LARGE_OPERATORS) return `the ${LARGE_OPERATORS[sign]} of`;
  const reading = readingInPlace(row, at, context) ?? SIGNS[sign];
  if (reading === undefined) throw noSpokenForm(sign);
  return reading;
}

export function sayLetter({ kind, text }: Token, context: Context): string {
  const name = /^[a-z]$/i.test(text) ? text : GREEK[text.toLowerCase()];
  if (name === undefined) throw noSpokenForm(text);
  if (kind === 'bold') return `${text === text.toLowerCase() ? 'vector' : 'bold'} ${name}`;
  return context.ambiguousCapitals.has(text) ? `capital ${name}` : name;
}

/** Prose is left to the screen reader, apart from the symbols in it. */
export function sayText(text: string): string {
  return text.replace(/[^\p{Script=Latin}\d .,:;!?'’‘"“”()/–—-]/gu, (symbol) => {
    const reading = SIGNS[symbol] ?? GREEK[symbol.toLowerCase()];
    if (reading === undefined) throw noSpokenForm(symbol);
    return ` ${reading} `;
  });
}
