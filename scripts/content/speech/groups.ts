import { saySign } from './signs';
import { sayDelimited, sayTable } from './structures';
import { isVector, only, textOf, type Context, type Group } from './terms';

const TABLE_NAMES: Record<string, string> = {
  '(': 'matrix',
  '[': 'matrix',
  '|': 'determinant',
  '{': 'cases',
};
const MEASURES: Record<string, string> = {
  '||': 'modulus',
  '‖‖': 'magnitude',
  '⌊⌋': 'floor',
  '⌈⌉': 'ceiling',
};
const INTERVAL_ENDS: Record<string, string> = {
  '[]': 'inclusive',
  '[)': 'including the start but not the end',
  '(]': 'including the end but not the start',
};

function measureName({ open, close, body }: Group): string | undefined {
  const name = MEASURES[open + close];
  if (name !== 'modulus') return name;
  return isVector(only(body)) ? 'magnitude' : name;
}

export function sayGroup(group: Group, context: Context): string {
  const { open, close, body } = group;
  const { say } = context;
  const inner = only(body);
  if (inner?.kind === 'table') return sayTable(inner.rows, TABLE_NAMES[open] ?? 'table', context);

  const measure = measureName(group);
  if (measure) {
    return `the ${measure} of ${isVector(inner) ? say(body) : sayDelimited(body, measure, context)}`;
  }
  if (open === '{' && close === '}') {
    return body.length > 0 ? `the set ${say(body, 'set')}, end set,` : 'the empty set';
  }
  if (textOf(body[0]) === 'mod') return `modulo ${say(body.slice(1))}`;

  const [comma, ...otherCommas] = body.flatMap((term, at) => (textOf(term) === ',' ? [at] : []));
  const ends = INTERVAL_ENDS[open + close];
  if (ends && comma && otherCommas.length === 0) {
    return `the interval from ${say(body.slice(0, comma))} to ${say(body.slice(comma + 1))}, ${ends},`;
  }
  const [opening, closing] = [open, close].map(
    (text) => text && saySign([{ kind: 'sign', text }], 0, context)
  );
  return `${opening} ${say(body, 'brackets')} ${closing}`;
}
