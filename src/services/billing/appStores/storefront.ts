import type { ProductSubscription, RequestSubscriptionPropsByPlatforms } from 'expo-iap';

import type { Entitlement, Plan } from '@/types/billing';

export interface Listing {
  plan: Plan;
  /** What to send to the store to buy the plan on these terms. */
  request: RequestSubscriptionPropsByPlatforms;
}

/** The part of billing that differs between the App Store and Google Play. */
export interface Storefront {
  /** Null for a product that cannot be sold as a renewing plan. */
  listingFor(product: ProductSubscription): Promise<Listing | null>;
  /** Also finishes purchases that completed while the app was closed. */
  readEntitlement(productIds: readonly string[]): Promise<Entitlement>;
  /** Told which plan is being bought, and null if it was not bought after all. */
  noteOrder?(plan: Plan | null): Promise<void>;
}
