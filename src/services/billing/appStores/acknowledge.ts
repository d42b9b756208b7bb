import { finishTransaction, type Purchase } from 'expo-iap';

/**
 * Tells the store that paid purchases were delivered; Google Play refunds them after 3 days
 * otherwise. A failure must not lock out the buyer, and the next check tries again.
 */
export async function acknowledge(purchases: Purchase[]): Promise<void> {
  const unfinished = purchases.filter(
    (purchase) =>
      purchase.purchaseState === 'purchased' &&
      !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid)
  );
  await Promise.allSettled(
    unfinished.map((purchase) => finishTransaction({ purchase, isConsumable: false }))
  );
}
