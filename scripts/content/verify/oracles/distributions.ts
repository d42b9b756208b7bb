import * as math from 'mathjs';

import { integrate, type RealFunction } from '../maths/calculus';
import { choose, factorial } from '../maths/functions';
import { range } from './counting';

function quantile(cdf: RealFunction, p: number, low: number, high: number): number {
  for (let step = 0; step < 50; step++) {
    const middle = (low + high) / 2;
    if (cdf(middle) < p) low = middle;
    else high = middle;
  }
  return low;
}

const normalCdf = (x: number, mean = 0, sd = 1) =>
  (1 + math.erf((x - mean) / (sd * Math.SQRT2))) / 2;

function tCdf(t: number, df: number): number {
  const scale = Math.exp(math.lgamma((df + 1) / 2) - math.lgamma(df / 2)) / Math.sqrt(df * Math.PI);
  return 0.5 + scale * integrate((x) => (1 + (x * x) / df) ** (-(df + 1) / 2), 0, t);
}

function chiCdf(x: number, df: number): number {
  const logScale = (df / 2) * Math.LN2 + math.lgamma(df / 2);
  return integrate((u) => Math.exp((df / 2 - 1) * Math.log(u) - u / 2 - logScale), 0, x);
}

const binomialPmf = (r: number, n: number, p: number) => choose(n, r) * p ** r * (1 - p) ** (n - r);
const poissonPmf = (r: number, mean: number) => (Math.exp(-mean) * mean ** r) / factorial(r);
const upTo = (r: number, pmf: RealFunction) => range(0, r).reduce((sum, k) => sum + pmf(k), 0);

export const DISTRIBUTIONS = {
  normalCdf,
  tCdf,
  chiCdf,
  binomialPmf,
  poissonPmf,
  normalInv: (p: number, mean = 0, sd = 1) => mean + sd * quantile(normalCdf, p, -10, 10),
  tInv: (p: number, df: number) => quantile((t) => tCdf(t, df), p, -700, 700),
  chiInv: (p: number, df: number) => quantile((x) => chiCdf(x, df), p, 0, 50 + 3 * df),
  binomialCdf: (r: number, n: number, p: number) => upTo(r, (k) => binomialPmf(k, n, p)),
  poissonCdf: (r: number, mean: number) => upTo(r, (k) => poissonPmf(k, mean)),
};
