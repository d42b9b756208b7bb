import { z } from 'zod/v3';

import type { Entitlement, Period } from '@/types/billing';

import { entitlementOf } from '../entitlement';
import { addPeriod } from '../period';

export const TRIAL: Period = { count: 7, unit: 'day' };
export const MONTH: Period = { count: 1, unit: 'month' };
const GRACE: Period = { count: 16, unit: 'day' };

export const testAccountSchema = z.object({
  status: z.enum(['new', 'trial-used', 'trial', 'active', 'grace', 'expired']),
  since: z.number(),
  /** The length of one paid period. */
  months: z.number().int().positive(),
});
export type TestAccount = z.infer<typeof testAccountSchema>;

/** The account as time has moved it on: a trial is charged, a plan renews and grace runs out. */
export function entitlementAt(account: TestAccount, now: number): Entitlement {
  const { status, since, months } = account;
  if (status === 'new' || status === 'trial-used') return entitlementOf('none');
  if (status === 'expired') return entitlementOf('expired', since);

  const periods: Record<typeof status, Period> = {
    trial: TRIAL,
    active: { count: months, unit: 'month' },
    grace: GRACE,
  };
  const end = addPeriod(since, periods[status]);
  if (now < end) return entitlementOf(status, end);
  return entitlementAt(
    { status: status === 'grace' ? 'expired' : 'active', since: end, months },
    now
  );
}
