import {
  getAvailablePurchases,
  getPendingTransactionsIOS,
  isEligibleForIntroOfferIOS,
  type ProductSubscriptionIOS,
  type PurchaseIOS,
  type SubscriptionPeriodIOS,
} from 'expo-iap';

import type { Entitlement, Period } from '@/types/billing';

import { entitlementOf } from '../entitlement';
import { acknowledge } from './acknowledge';
import type { Storefront } from './storefront';

function periodOf(count: number, unit?: SubscriptionPeriodIOS | null): Period | null {
  return count > 0 && unit && unit !== 'empty' ? { count, unit } : null;
}

async function trialOf(product: ProductSubscriptionIOS): Promise<Period | null> {
  const offer = product.subscriptionOffers?.find(
    ({ type, paymentMode }) => type === 'introductory' && paymentMode === 'free-trial'
  );
  const group = product.subscriptionGroupIdIOS;
  if (!offer?.period || offer.period.unit === 'unknown' || !group) return null;
  if (!(await isEligibleForIntroOfferIOS(group))) return null;
  return periodOf(offer.period.value * (offer.periodCount ?? 1), offer.period.unit);
}

/** When a transaction stops giving access: a refund cuts it short. */
const endOf = (purchase: PurchaseIOS) =>
  purchase.revocationDateIOS ?? purchase.expirationDateIOS ?? 0;

function entitlementFrom(history: PurchaseIOS[], now: number): Entitlement {
  const [latest] = history
    .filter((purchase) => !purchase.isUpgradedIOS)
    .sort((a, b) => endOf(b) - endOf(a));
  if (!latest) return entitlementOf('none');

  const end = endOf(latest);
  if (latest.revocationDateIOS) return entitlementOf('expired', end);
  if (end > now) {
    return entitlementOf(latest.offerIOS?.paymentMode === 'free-trial' ? 'trial' : 'active', end);
  }
  const graceEnd = latest.renewalInfoIOS?.gracePeriodExpirationDate ?? end;
  return entitlementOf(graceEnd > now ? 'grace' : 'expired', Math.max(end, graceEnd));
}

export const apple: Storefront = {
  async listingFor(product) {
    if (product.platform !== 'ios') return null;
    const { id, displayPrice, subscriptionPeriodNumberIOS, subscriptionPeriodUnitIOS } = product;
    const period = periodOf(Number(subscriptionPeriodNumberIOS), subscriptionPeriodUnitIOS);
    if (!period) return null;
    return {
      plan: { id, price: displayPrice, period, trial: await trialOf(product) },
      request: { apple: { sku: id } },
    };
  },

  async readEntitlement(productIds) {
    await acknowledge(await getPendingTransactionsIOS());
    // The "active items" leave out a subscriber in grace, so read the whole history.
    const history = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: false });
    const ours = history.filter(({ productId }) => productIds.includes(productId));
    return entitlementFrom(ours as PurchaseIOS[], Date.now());
  },
};
