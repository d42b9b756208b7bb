import { formatDay } from '@/services/text/formatDay';
import type { Entitlement, EntitlementState, Period, Plan } from '@/types/billing';

const PLAN_NAMES: Record<Period['unit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

export function describeEntitlement({ state, expiresAt }: Entitlement) {
  const dated = (lead: string) => (expiresAt ? `${lead} ${formatDay(expiresAt)}` : '');
  const messages: Record<EntitlementState, string> = {
    none: 'Free',
    trial: `Trial${dated(' until')}`,
    active: `Active${dated(' until')}`,
    grace: `Payment problem. Update your payment method in the store${dated(' by')} to keep Pro.`,
    expired: `Expired${dated(' on')}`,
  };
  const kind = state === 'trial' || state === 'active' ? 'success' : 'info';
  return { message: messages[state], kind } as const;
}

function lengthOf({ count, unit }: Period): string {
  if (unit === 'week') return `${7 * count} days`;
  return `${count} ${unit}${count === 1 ? '' : 's'}`;
}

export function describePlan({ price, period, trial }: Plan) {
  const interval = period.count === 1 ? `a ${period.unit}` : `every ${lengthOf(period)}`;
  const cost = `${price} ${interval}`;
  return {
    name: period.count === 1 ? PLAN_NAMES[period.unit] : lengthOf(period),
    interval,
    trialNote: trial && `${lengthOf(trial)} free`,
    charge: trial ? `Free for ${lengthOf(trial)}, then ${cost}.` : `${cost}, starting today.`,
  };
}

export const BILLING_NOTICES = {
  unreachable: { message: 'Store unavailable, try again', kind: 'error' },
  failed: {
    message: 'The purchase failed. Check your payment method in the store and try again.',
    kind: 'error',
  },
  pending: { message: 'Awaiting approval', kind: 'info' },
  unconfirmed: {
    message: 'The store has not confirmed the purchase yet. Try Restore in a moment.',
    kind: 'error',
  },
  nothingToRestore: {
    message: 'Nothing to restore: this store account has no active subscription.',
    kind: 'info',
  },
  restored: { message: 'Pro is restored.', kind: 'success' },
} as const;
export type BillingNotice = (typeof BILLING_NOTICES)[keyof typeof BILLING_NOTICES];
