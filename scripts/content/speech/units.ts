import { UNITS } from './names';
import { coreOf, isToken, spelling, textOf, type Term } from './terms';

const POWERS: Record<string, string> = { '': '', 1: '', 2: 'square ', 3: 'cubic ' };

function sayUnit(unit: string, power: string, isPer: boolean, isOne: boolean): string {
  if (isPer && unit === 'second' && power === '2') return 'per second squared';
  return isPer ? `per ${POWERS[power]}${unit}` : `${POWERS[power]}${unit}${isOne ? '' : 's'}`;
}

/** "square centimetres" or "metres per second", if the term is a unit that follows a quantity. */
export function sayUnits(term: Term, previous: Term | undefined): string | undefined {
  const core = coreOf(term);
  if (!isToken(core) || (core.kind !== 'text' && core.kind !== 'word')) return undefined;
  if (term.kind === 'scripted' && (term.below.length > 0 || term.base.length > 1)) return undefined;
  const exponent = term.kind === 'scripted' ? spelling(term.above) : '';
  const power = exponent.replace('−', '');
  const symbols = core.text.match(/\/? ?[^\s/]+/g) ?? [];
  const units = symbols.map((symbol) => UNITS[symbol.replace('/', '').trim()]);
  const followsQuantity = previous !== undefined && previous.kind !== 'sign';
  const couldBeOther = core.text.length === 1 || core.text === 'min';
  if (units.length === 0 || units.includes(undefined) || !(power in POWERS)) return undefined;
  if (couldBeOther && !followsQuantity) return undefined;

  return units
    .map((unit = '', at) => {
      const isLast = at === units.length - 1;
      const isPer = symbols[at]?.startsWith('/') || (isLast && exponent.startsWith('−'));
      return sayUnit(unit, isLast ? power : '', isPer, textOf(previous) === '1');
    })
    .join(' ');
}
