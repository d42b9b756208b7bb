import { extent } from '../geometry/boxes';
import { steps, type Span } from '../geometry/points';
import { deg, tex, type Caption } from '../layout/text';

export type Tick = readonly [value: number, label: Caption];
export type TickChoice = number | false | readonly (number | Tick)[];

/** The smallest of 1, 2, 5, 10, 20… that cuts the span into at most `most` parts. */
export function roundStep(span: Span, most: number): number {
  const least = extent(span) / most;
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((factor) => factor * power >= least - 1e-12) ?? 10);
}

export function chooseTicks(choice: TickChoice | undefined, span: Span, most: number): Tick[] {
  if (choice === false) return [];
  if (typeof choice === 'object') {
    return choice.map((tick): Tick => (typeof tick === 'number' ? [tick, tick] : tick));
  }
  const step = choice ?? roundStep(span, most);
  return steps(Math.ceil(span[0] / step - 1e-9) * step, span[1], step).map((value) => [
    value,
    value,
  ]);
}

export function degreeTicks(from: number, to: number, step: number): Tick[] {
  return steps(from, to, step).map((value) => [value, deg(value)]);
}

export function piTicks(from: number, to: number, step: number): Tick[] {
  return steps(from, to, step).map((multiple) => {
    const isWhole = (value: number) => Math.abs(value - Math.round(value)) < 1e-6;
    const denominator = steps(1, 12).find((candidate) => isWhole(multiple * candidate));
    if (!denominator) throw new Error(`${multiple}π is not a simple fraction of π.`);
    const count = Math.abs(Math.round(multiple * denominator));
    const top = tex`${count === 1 ? '' : count}\pi`;
    const size = denominator === 1 ? top : tex`\frac{${top}}{${denominator}}`;
    return [multiple * Math.PI, count === 0 ? 0 : `${multiple < 0 ? '-' : ''}${size}`];
  });
}
