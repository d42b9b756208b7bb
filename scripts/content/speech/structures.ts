import { coreOf, isSimple, only, spelling, textOf, type Context, type Term } from './terms';
import { ACCENTS } from './vocabulary';

const ROOT_NAMES: Record<string, string> = {
  '': 'square',
  2: 'square',
  3: 'cube',
  4: 'fourth',
  5: 'fifth',
  6: 'sixth',
  n: 'nth',
};

/** The row, then "end …" unless it is short enough to need none. */
export function sayDelimited(terms: Term[], name: string, { say }: Context): string {
  return isSimple(terms) ? say(terms) : `${say(terms)}, end ${name},`;
}

/** The row as one operand: bracketed unless it is short. */
export function sayOperand(terms: Term[], { say }: Context): string {
  return isSimple(terms) ? say(terms) : `open bracket ${say(terms, 'brackets')} close bracket`;
}

export function isDerivative(top: Term[], bottom: Term[]): boolean {
  const [upper, lower] = [top, bottom].map((row) => textOf(coreOf(row[0])));
  return (upper === 'd' || upper === '∂') && upper === lower && bottom.length === 2;
}

export function sayFraction(top: Term[], bottom: Term[], { say }: Context): string {
  if (isDerivative(top, bottom)) return `${say(top)} by ${say(bottom)}`;
  return isSimple(top) && isSimple(bottom)
    ? `${say(top)} over ${say(bottom)}`
    : `the fraction ${say(top)} over ${say(bottom)}, end fraction,`;
}

export function sayChoice(top: Term[], bottom: Term[], context: Context): string {
  return `${sayOperand(top, context)} choose ${sayOperand(bottom, context)}`;
}

export function sayRoot(body: Term[], index: Term[], context: Context): string {
  const name = ROOT_NAMES[spelling(index)];
  const root = name ? `the ${name} root` : `the root with index ${context.say(index)}`;
  return `${root} of ${sayDelimited(body, 'root', context)}`;
}

export function sayAccent(body: Term[], mark: string, context: Context): string {
  const isShort = isSimple(body) || /^[A-Z]+$/.test(spelling(body));
  const spoken = isShort ? context.say(body) : sayOperand(body, context);
  if (/[→⃗]/.test(mark)) return spoken.startsWith('vector') ? spoken : `vector ${spoken}`;
  if (mark === '↔') return `line ${spoken}`;
  if (/[⌢⏜]/.test(mark)) return `arc ${spoken}`;
  if (/[⏞⏟]/.test(mark)) return context.say(body);
  // Long division: 3)12 under a bar.
  if (textOf(body[0]) === ')') return `into ${context.say(body.slice(1))}`;
  const name = ACCENTS[mark];
  if (name === undefined)
    return `${spoken}, labelled ${context.say([{ kind: 'sign', text: mark }])},`;
  const isScripted = only(body)?.kind === 'scripted';
  return isScripted ? `${context.say(body)}, ${name}` : `${spoken} ${name}`;
}

export function sayTable(rows: Term[][][], name: string, { say }: Context): string {
  const lines = rows.map((cells) => cells.map((cell) => say(cell)).join(', '));
  const columns = Math.max(...rows.map((cells) => cells.length));
  if (name === 'cases') {
    return `${lines.map((line, at) => `case ${at + 1}: ${line}`).join('; ')}, end cases,`;
  }
  if (columns === 1) {
    return name === 'matrix'
      ? `the column vector ${lines.join(', ')}, end vector,`
      : lines.join(', ');
  }
  const body = lines.map((line, at) => `row ${at + 1}: ${line}`).join('; ');
  return `the ${rows.length} by ${columns} ${name}, ${body}, end ${name},`;
}
