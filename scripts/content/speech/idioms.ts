import { FUNCTIONS, NOUN_FUNCTIONS } from './names';
import { isDerivative, sayChoice, sayOperand } from './structures';
import { coreOf, isSimple, only, spelling, textOf, type Context, type Term } from './terms';
import { RELATIONS, SIGNS } from './vocabulary';

/** Reads two neighbouring terms that mean something together, or declines. */
type Idiom = (first: Term, second: Term, context: Context) => string | undefined;

/** These letters name functions. Others may be factors, as in h(a + b). */
const FUNCTION_LETTERS = /^[fgFGΦΓ]$/;
const OCCASIONAL_FUNCTION_LETTERS = /^[hpqsuvxyACHNPQRTVϕφ]$/;

function argumentOf(term: Term): Term[] | undefined {
  const isBracketed = term.kind === 'group' && ['()', '[]'].includes(term.open + term.close);
  return isBracketed && only(term.body)?.kind !== 'table' ? term.body : undefined;
}

function mentionsEvent(terms: Term[]): boolean {
  return terms.some((term) => {
    const core = coreOf(term);
    if (core && 'body' in core) return mentionsEvent(core.body);
    return core?.kind === 'text' || /^[A-Z]/.test(textOf(core));
  });
}

const probability: Idiom = (first, second, context) => {
  const event = argumentOf(second);
  if (!event) return undefined;
  if (textOf(first) === 'E' && mentionsEvent(event)) {
    return `the expected value of ${sayOperand(event, context)}`;
  }
  const isStatement = event.some((term) => textOf(term) in RELATIONS);
  if (!/^Pr?$/.test(textOf(first)) || !(isStatement || mentionsEvent(event))) return undefined;
  const spoken = context.say(event, 'probability');
  return `the probability ${isStatement ? 'that' : 'of'} ${spoken}${isSimple(event) ? '' : ','}`;
};

const functionValue: Idiom = (first, second, context) => {
  const argument = argumentOf(second);
  if (!argument || textOf(argument[0]) === 'mod') return undefined;
  const name = textOf(coreOf(first));
  const above = first.kind === 'scripted' ? spelling(first.above) : '';
  const isFunction =
    name in FUNCTIONS ||
    name in NOUN_FUNCTIONS ||
    FUNCTION_LETTERS.test(name) ||
    (/^[a-z]$/i.test(name) && /^[′″‴]/.test(above)) ||
    (OCCASIONAL_FUNCTION_LETTERS.test(name) && /^(−1)?$/.test(above) && isSimple(argument)) ||
    (name === 'n' && mentionsEvent(argument)) ||
    (first.kind === 'fraction' && first.top.length === 1 && isDerivative(first.top, first.bottom));
  if (!isFunction) return undefined;
  return `${context.say([first]).replace(/ of$/, '')} of ${sayOperand(argument, context)}`;
};

/** The n of ⁿCᵣ is a script on nothing. */
const counting: Idiom = (first, second, context) => {
  if (first.kind !== 'scripted' || first.base.length > 0) return undefined;
  if (second.kind !== 'scripted') return undefined;
  const total = [...first.above, ...first.below];
  const name = spelling(second.base);
  if (name === 'C') return sayChoice(total, second.below, context);
  return `${sayOperand(total, context)} ${name} ${sayOperand(second.below, context)}`;
};

const mixedNumber: Idiom = (first, second, { say }) => {
  if (first.kind !== 'number' || second.kind !== 'fraction') return undefined;
  const isNumeric = /^\d+$/.test(spelling([first, ...second.top, ...second.bottom]));
  return isNumeric ? `${first.text} and ${say([second])}` : undefined;
};

const money: Idiom = (first, second) => {
  if (!/^[£€$]$/.test(textOf(first)) || second.kind !== 'number') return undefined;
  const currency = SIGNS[textOf(first)] ?? '';
  return `${second.text} ${second.text === '1' ? currency.slice(0, -1) : currency}`;
};

const temperature: Idiom = (first, second, { say }) => {
  const scale = { C: 'Celsius', F: 'Fahrenheit' }[textOf(second)];
  const degree = first.kind === 'scripted' ? spelling(first.above) : textOf(first);
  return scale && /^[∘°]$/.test(degree) ? `${say([first])} ${scale}` : undefined;
};

const IDIOMS = [probability, functionValue, counting, mixedNumber, money, temperature];

export function sayIdiom(first: Term, second: Term, context: Context): string | undefined {
  for (const idiom of IDIOMS) {
    const spoken = idiom(first, second, context);
    if (spoken) return spoken;
  }
  return undefined;
}
