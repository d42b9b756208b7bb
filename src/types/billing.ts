import { z } from 'zod/v3';

/** The last answer of the store, kept on the device. Dates are ISO 8601. */
export const cachedEntitlementSchema = z.object({
  isPro: z.boolean(),
  state: z.enum(['none', 'trial', 'active', 'grace', 'expired']),
  expiresAt: z.string().datetime().nullable(),
  checkedAt: z.string().datetime(),
});
export type CachedEntitlement = z.infer<typeof cachedEntitlementSchema>;
export type Entitlement = Omit<CachedEntitlement, 'checkedAt'>;
export type EntitlementState = Entitlement['state'];

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Plan {
  id: string;
  /** As the store prints it, in the buyer's currency. */
  price: string;
  period: Period;
  /** The free trial that this buyer would get with the plan. */
  trial: Period | null;
}

export interface Offers {
  plans: Plan[];
  trialEligible: boolean;
}

export type PurchaseOutcome = 'purchased' | 'cancelled' | 'pending' | 'failed';

/** Each of the four calls rejects when the store cannot be reached. */
export interface BillingService {
  getOffers(): Promise<Offers>;
  purchase(planId: string): Promise<PurchaseOutcome>;
  /** May ask the user to sign in, so call it on a tap only. */
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Reports renewals and late approvals. Returns the function that stops listening. */
  onChange(listener: () => void): () => void;
}
