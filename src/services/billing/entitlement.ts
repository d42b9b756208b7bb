import type { CachedEntitlement, Entitlement, EntitlementState } from '@/types/billing';

const TRUSTED_FOR_MS = 7 * 24 * 60 * 60 * 1000;

/** Access follows the state alone: neither a date nor a failed check closes Pro. */
export function grantsPro(state: EntitlementState): boolean {
  return state === 'trial' || state === 'active' || state === 'grace';
}

export function entitlementOf(state: EntitlementState, expiresAt?: number | null): Entitlement {
  return {
    isPro: grantsPro(state),
    state,
    expiresAt: expiresAt ? new Date(expiresAt).toISOString() : null,
  };
}

/** Whether Pro rests on a check that is over 7 days old, or dated in the future. */
export function isCheckOverdue({ state, checkedAt }: CachedEntitlement, now: number): boolean {
  const age = now - Date.parse(checkedAt);
  return grantsPro(state) && (age < 0 || age > TRUSTED_FOR_MS);
}
