import type { BinaryOperator, UnaryOperator } from '../parser';

export interface Span {
  low: number;
  high: number;
}

/**
 * Interval arithmetic: what a function does over a span of x. A span encloses its values and proves
 * it continuous there; "undefined" proves it has no values; "doubtful" proves nothing.
 */
export type Bounds = Span | 'undefined' | 'doubtful';

const between = (a: number, b: number): Span => (a < b ? { low: a, high: b } : { low: b, high: a });
const holdsZero = ({ low, high }: Span) => !(low > 0 || high < 0);

/** Whether the span holds one of `first`, `first ± period`, `first ± 2 × period` and so on. */
const holdsRepeat = ({ low, high }: Span, first: number, period: number) =>
  !(Math.ceil((low - first) / period) > (high - first) / period);

function wave(span: Span, ratio: (angle: number) => number, peak: number): Span {
  const ends = between(ratio(span.low), ratio(span.high));
  return {
    low: holdsRepeat(span, peak + Math.PI, 2 * Math.PI) ? -1 : ends.low,
    high: holdsRepeat(span, peak, 2 * Math.PI) ? 1 : ends.high,
  };
}

function logarithm({ low, high }: Span, log: (x: number) => number): Bounds {
  if (high <= 0) return 'undefined';
  return low > 0 ? { low: log(low), high: log(high) } : 'doubtful';
}

function times(a: Span, b: Span): Span {
  const p = between(a.low * b.low, a.low * b.high);
  const q = between(a.high * b.low, a.high * b.high);
  return { low: Math.min(p.low, q.low), high: Math.max(p.high, q.high) };
}

/** `raise` is monotonic on each side of zero, and NaN for negative bases if they have no power. */
export function fixedPowerBounds(base: Span, power: number, raise: (x: number) => number): Bounds {
  const ends = between(raise(base.low), raise(base.high));
  if (base.low < 0 && Number.isNaN(raise(-1))) return base.high < 0 ? 'undefined' : 'doubtful';
  if (!holdsZero(base)) return ends;
  return power > 0 ? { low: Math.min(0, ends.low), high: Math.max(0, ends.high) } : 'doubtful';
}

export const UNARY_BOUNDS: Record<Exclude<UnaryOperator, 'factorial'>, (span: Span) => Bounds> = {
  negate: ({ low, high }) => ({ low: -high, high: -low }),
  abs: (span) => fixedPowerBounds(span, 1, Math.abs),
  sqrt: (span) => fixedPowerBounds(span, 0.5, Math.sqrt),
  ln: (span) => logarithm(span, Math.log),
  log: (span) => logarithm(span, Math.log10),
  sin: (span) => wave(span, Math.sin, Math.PI / 2),
  cos: (span) => wave(span, Math.cos, 0),
  tan: (span) =>
    holdsRepeat(span, Math.PI / 2, Math.PI)
      ? 'doubtful'
      : { low: Math.tan(span.low), high: Math.tan(span.high) },
  degrees: ({ low, high }) => ({ low: (low * Math.PI) / 180, high: (high * Math.PI) / 180 }),
};

export const BINARY_BOUNDS: Record<BinaryOperator, (a: Span, b: Span) => Bounds> = {
  '+': (a, b) => ({ low: a.low + b.low, high: a.high + b.high }),
  '-': (a, b) => ({ low: a.low - b.high, high: a.high - b.low }),
  '*': times,
  '/': (a, b) => (holdsZero(b) ? 'doubtful' : times(a, { low: 1 / b.high, high: 1 / b.low })),
  '^': (base, exponent) => {
    const log = logarithm(base, Math.log);
    if (typeof log === 'string') return log;
    const { low, high } = times(log, exponent);
    return { low: Math.exp(low), high: Math.exp(high) };
  },
};
