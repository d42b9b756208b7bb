import { format } from 'date-fns/format';

import type { Entitlement, EntitlementState, Period, Plan } from '@/types/billing';

const PLAN_NAMES: Record<Period['unit'], string> = {
  day: 'Daily',
  week: 'Weekly',
  month: 'Monthly',
  year: 'Yearly',
};

const STATUS: Record<EntitlementState, (date: string | null) => [title: string, detail: string]> = {
  none: () => ['Free', 'See what Pro adds'],
  trial: (date) => ['Trial', date ? `Ends ${date}` : 'Everything is unlocked'],
  active: (date) => ['Active', date ? `Paid until ${date}` : 'Everything is unlocked'],
  grace: (date) => [
    'Payment problem',
    `Update your payment method in the store${date ? ` by ${date}` : ''} to keep Pro`,
  ],
  expired: (date) => ['Expired', date ? `Ended ${date}` : 'Subscribe to unlock Pro again'],
};

export function describeEntitlement({ state, expiresAt }: Entitlement) {
  const [title, detail] = STATUS[state](expiresAt && format(expiresAt, 'd MMMM yyyy'));
  return { title, detail };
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
