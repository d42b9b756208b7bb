import { add } from 'date-fns/add';

import type { Period } from '@/types/billing';

export function addPeriod(time: number, { count, unit }: Period): number {
  return add(time, { [`${unit}s`]: count }).getTime();
}

/** Reads Google Play's ISO 8601 periods, such as P1M, P1W and P1W3D. */
export function parsePeriod(iso: string): Period | null {
  const countOf = (letter: string) => Number(new RegExp(`(\\d+)${letter}`).exec(iso)?.[1] ?? 0);
  const [years, months, weeks, days] = [countOf('Y'), countOf('M'), countOf('W'), countOf('D')];
  if (months) return { count: 12 * years + months, unit: 'month' };
  if (years) return { count: years, unit: 'year' };
  if (days) return { count: 7 * weeks + days, unit: 'day' };
  return weeks ? { count: weeks, unit: 'week' } : null;
}
