import {
  fetchProducts,
  initConnection,
  isUserCancelledError,
  purchaseUpdatedListener,
  restorePurchases,
  type ProductSubscription,
} from 'expo-iap';
import { Platform } from 'react-native';

import type { BillingService } from '@/types/billing';

import { createListeners } from '../listeners';
import { apple } from './apple';
import { checkOut } from './checkout';
import { google } from './google';

/** Billing through the App Store or Google Play. Where neither exists, every call rejects. */
export function createAppStoreBilling(productIds: readonly string[]): BillingService {
  const storefront = Platform.OS === 'ios' ? apple : google;
  const listeners = createListeners();
  let updates: { remove(): void } | undefined;

  /** Runs before every call, because Play drops idle connections. */
  async function connect() {
    updates ??= purchaseUpdatedListener(listeners.notify);
    if (!(await initConnection())) throw new Error('The store refused the connection');
  }

  async function fetchListings() {
    await connect();
    const products = await fetchProducts({ skus: [...productIds], type: 'subs' });
    const listings = await Promise.all(
      ((products ?? []) as ProductSubscription[]).map(storefront.listingFor)
    );
    const onSale = productIds.flatMap((id) => listings.find((it) => it?.plan.id === id) ?? []);
    if (onSale.length === 0) throw new Error(`The store sells none of ${productIds.join(', ')}`);
    return onSale;
  }

  async function getEntitlement() {
    await connect();
    const entitlement = await storefront.readEntitlement(productIds);
    // Offline, both stores answer from a local copy that misses renewals. So "not Pro" counts only
    // if the store can also be reached for its prices.
    if (!entitlement.isPro) await fetchListings();
    return entitlement;
  }

  return {
    getEntitlement,
    onChange: listeners.add,

    async getOffers() {
      const plans = (await fetchListings()).map(({ plan }) => plan);
      return { plans, trialEligible: plans.some(({ trial }) => trial) };
    },

    async purchase(planId) {
      const listing = (await fetchListings()).find(({ plan }) => plan.id === planId);
      if (!listing) return 'failed';
      // Noted first, since the app may be closed before the store answers.
      await storefront.noteOrder?.(listing.plan);
      const outcome = await checkOut(listing);
      if (outcome === 'cancelled' || outcome === 'failed') await storefront.noteOrder?.(null);
      return outcome;
    },

    async restore() {
      await connect();
      await restorePurchases().catch((error: unknown) => {
        if (!isUserCancelledError(error)) throw error;
      });
      return getEntitlement();
    },
  };
}
