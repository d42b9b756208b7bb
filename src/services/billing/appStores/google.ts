import { getAvailablePurchases, type PurchaseAndroid, type SubscriptionOffer } from 'expo-iap';
import { z } from 'zod/v3';

import { storedValue } from '@/services/storage';

import { entitlementOf } from '../entitlement';
import { addPeriod, parsePeriod } from '../period';
import { acknowledge } from './acknowledge';
import type { Listing, Storefront } from './storefront';

const RENEWS_UNTIL_CANCELLED = 1;

// Play tells the device neither when a trial ends nor that a subscription has ended.
const trialEnd = storedValue('play-trial-end', z.number().nullable(), null);
const hasSubscribed = storedValue('play-has-subscribed', z.boolean(), false);

/** Takes a base plan, alone or after a free phase. The Paywall has no words for other offers. */
function listingOf(id: string, offer: SubscriptionOffer): Listing | null {
  const phases = offer.pricingPhasesAndroid?.pricingPhaseList ?? [];
  const free = Number(phases[0]?.priceAmountMicros) === 0 ? phases[0] : undefined;
  const paid = phases[free ? 1 : 0];
  const offerToken = offer.offerTokenAndroid;
  if (paid?.recurrenceMode !== RENEWS_UNTIL_CANCELLED || !offerToken) return null;

  const period = parsePeriod(paid.billingPeriod);
  if (!period) return null;
  const trial = free ? parsePeriod(free.billingPeriod) : null;
  return {
    plan: { id, price: paid.formattedPrice, period, trial },
    request: { google: { skus: [id], subscriptionOffers: [{ sku: id, offerToken }] } },
  };
}

export const google: Storefront = {
  async listingFor(product) {
    // Play lists only the offers that this buyer may take.
    const listings = (product.subscriptionOffers ?? []).flatMap(
      (offer) => listingOf(product.id, offer) ?? []
    );
    return listings.find(({ plan }) => plan.trial) ?? listings[0] ?? null;
  },

  async readEntitlement(productIds) {
    const purchases = await getAvailablePurchases({ includeSuspendedAndroid: true });
    const paid = (purchases as PurchaseAndroid[]).filter(
      ({ productId, purchaseState }) =>
        productIds.includes(productId) && purchaseState === 'purchased'
    );
    await acknowledge(paid);
    if (paid.length === 0) return entitlementOf((await hasSubscribed.load()) ? 'expired' : 'none');

    await hasSubscribed.save(true);
    if (paid.every((purchase) => purchase.isSuspendedAndroid)) return entitlementOf('expired');
    const end = await trialEnd.load();
    return end && end > Date.now() ? entitlementOf('trial', end) : entitlementOf('active');
  },

  noteOrder: (plan) => trialEnd.save(plan?.trial ? addPeriod(Date.now(), plan.trial) : null),
};
