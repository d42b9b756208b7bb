import { FUNCTIONS, NOUN_FUNCTIONS } from './names';
import { sayDelimited } from './structures';
import { isToken, only, spelling, textOf, type Context, type Scripted } from './terms';
import { LARGE_OPERATORS, SIGNS } from './vocabulary';

const NAMED_POWERS: Record<string, string> = { 2: 'squared', 3: 'cubed', '∘': 'degrees' };
const SIDES: Record<string, string> = { '+': 'from above', '−': 'from below' };
const SIGNED_SETS: Record<string, string> = { '+': 'the positive', '−': 'the negative' };

function sayAbove({ base, above }: Pick<Scripted, 'base' | 'above'>, context: Context): string {
  const [name, power] = [spelling(base), spelling(above)];
  const script = only(above);
  if (above.length === 0) return '';
  if (power === '∘' && name === '1') return 'degree';
  if (power in NAMED_POWERS) return NAMED_POWERS[power] ?? '';
  if (/^[′″‴⁗∗*]/.test(power)) {
    return `${SIGNS[power.charAt(0)]} ${sayAbove({ base, above: above.slice(1) }, context)}`;
  }
  if (power === '−1' && /^[fghA-ZΦ]$/.test(name)) return 'inverse';
  if (power in SIDES) return SIDES[power] ?? '';
  if (/^[A-Z]$/.test(name) && /^[c∁]$/.test(power)) return 'complement';
  if (power === '⊤' || (power === 'T' && (script?.kind !== 'letter' || /^[A-Z]$/.test(name)))) {
    return 'transpose';
  }
  if (script?.kind === 'text' && /^(st|nd|rd|th)$/.test(power)) return power;
  if (script?.kind === 'group' && /^[fgy]$/.test(name)) {
    return `derivative of order ${sayDelimited(script.body, 'order', context)}`;
  }
  return `to the power ${sayDelimited(above, 'power', context)}`;
}

function sayLimits({ below, above }: Scripted, { say }: Context, alone: string): string {
  if (above.length === 0) return `${alone} ${say(below)}`;
  return `${below.length > 0 ? `from ${say(below)}` : 'up'} to ${say(above)}`;
}

/** Operators and named functions, whose scripts are limits, bases or inverses. */
function sayScriptedOperator(term: Scripted, context: Context): string | undefined {
  const { below, above } = term;
  const name = textOf(only(term.base));
  if (name in LARGE_OPERATORS) {
    return `the ${LARGE_OPERATORS[name]} ${sayLimits(term, context, 'over')} of`;
  }
  if (name === 'lim') return `the limit as ${context.say(below, 'limit')} of`;
  const noun = NOUN_FUNCTIONS[name];
  if (noun && above.length === 0) return `${noun} over ${context.say(below)} of`;
  const spoken = FUNCTIONS[name] ?? noun;
  if (!spoken) return undefined;
  if (spelling(above) === '−1') return `inverse ${spoken} of`;
  const power = sayAbove(term, context);
  if (below.length > 0) return `${spoken} ${power} base ${context.say(below)} of`;
  return `${spoken} ${power}${noun || !(spelling(above) in NAMED_POWERS) ? ' of' : ''}`;
}

export function sayScripted(term: Scripted, context: Context): string {
  const { below, above } = term;
  const { say } = context;
  const base = only(term.base);
  const operator = sayScriptedOperator(term, context);
  if (operator) return operator;

  if (term.isStacked) return `${say(term.base)}, labelled ${say([...above, ...below])},`;
  if (textOf(base) === '|') return `, evaluated ${sayLimits(term, context, 'at')},`;
  if (base?.kind === 'group' && below.length > 0) {
    const isBar = base.open === '' && base.close === '|';
    if (isBar || (base.close === ']' && above.length > 0)) {
      return `${say(isBar ? base.body : term.base)}, evaluated ${sayLimits(term, context, 'at')},`;
    }
  }
  if (base?.kind === 'phrase' && spelling(above) in SIGNED_SETS) {
    const set = base.text.replace('the', SIGNED_SETS[spelling(above)] ?? '');
    return below.length > 0 ? `${set} with ${say(below)}` : set;
  }

  // A run of letters or digits, as in a_{ij}, is a label and needs no "end".
  const isLabel = below.every((part) => isToken(part) && part.kind !== 'sign');
  const isExtreme = /^(max|min)$/.test(spelling(below));
  const label = isExtreme ? spelling(below) : isLabel ? say(below) : undefined;
  const subscript = below.length > 0 ? `sub ${label ?? sayDelimited(below, 'sub', context)}` : '';
  return `${say(term.base)} ${subscript} ${sayAbove(term, context)}`;
}
