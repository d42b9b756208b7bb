import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';

import type { PurchaseOutcome } from '@/types/billing';

import type { Listing } from './storefront';

const OUTCOME_OF_STATE: Record<Purchase['purchaseState'], PurchaseOutcome> = {
  purchased: 'purchased',
  pending: 'pending',
  unknown: 'failed',
};

const OUTCOME_OF_ERROR: Partial<Record<ErrorCode, PurchaseOutcome | 'unreachable'>> = {
  [ErrorCode.UserCancelled]: 'cancelled',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.AlreadyOwned]: 'purchased',
  [ErrorCode.NetworkError]: 'unreachable',
  [ErrorCode.ServiceError]: 'unreachable',
  [ErrorCode.ServiceDisconnected]: 'unreachable',
  [ErrorCode.ServiceTimeout]: 'unreachable',
  [ErrorCode.ConnectionClosed]: 'unreachable',
  [ErrorCode.NotPrepared]: 'unreachable',
};

/** Shows the store's payment sheet. The answer is an event, the request's own result, or both. */
export async function checkOut({ plan, request }: Listing): Promise<PurchaseOutcome> {
  const subscriptions: { remove(): void }[] = [];
  try {
    return await new Promise((resolve, reject) => {
      const onPurchase = (purchase: Purchase | null | undefined) => {
        if (purchase?.productId === plan.id) resolve(OUTCOME_OF_STATE[purchase.purchaseState]);
      };
      const onError = (error: { code?: ErrorCode }) => {
        const outcome = OUTCOME_OF_ERROR[error.code ?? ErrorCode.Unknown] ?? 'failed';
        if (outcome === 'unreachable') reject(error);
        else resolve(outcome);
      };
      subscriptions.push(purchaseUpdatedListener(onPurchase), purchaseErrorListener(onError));
      requestPurchase({ type: 'subs', request }).then(
        (result) => [result].flat().forEach(onPurchase),
        onError
      );
    });
  } finally {
    subscriptions.forEach((subscription) => subscription.remove());
  }
}
