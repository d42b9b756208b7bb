import type {
  PricingPhaseAndroid,
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

/** Replies of the two stores, in the shapes of expo-iap's types. */

export const DAY = 24 * 60 * 60 * 1000;
export const PRODUCT_IDS = ['pro.yearly', 'pro.monthly'];

const priceOf = (id: string) => (id === 'pro.yearly' ? '24,99 €' : '3,49 €');
const productBasics = (id: string) =>
  ({
    id,
    type: 'subs',
    title: 'Pro',
    description: 'Every topic and tool',
    currency: 'EUR',
    displayPrice: priceOf(id),
  }) as const;
const purchaseBasics = () =>
  ({
    productId: 'pro.monthly',
    purchaseState: 'purchased',
    isAutoRenewing: true,
    quantity: 1,
    transactionDate: Date.now(),
  }) as const;

export const appleProduct = (id: string): ProductSubscriptionIOS => ({
  ...productBasics(id),
  platform: 'ios',
  displayNameIOS: 'Pro',
  isFamilyShareableIOS: false,
  jsonRepresentationIOS: '{}',
  typeIOS: 'auto-renewable-subscription',
  introductoryPricePaymentModeIOS: 'free-trial',
  subscriptionGroupIdIOS: '2100',
  subscriptionPeriodNumberIOS: '1',
  subscriptionPeriodUnitIOS: id === 'pro.yearly' ? 'year' : 'month',
  subscriptionOffers: [
    {
      id: '',
      type: 'introductory',
      paymentMode: 'free-trial',
      displayPrice: '0,00 €',
      price: 0,
      period: { unit: 'week', value: 1 },
      periodCount: 1,
    },
  ],
});

let transactions = 0;

export function applePurchase(fields: Partial<PurchaseIOS> = {}): PurchaseIOS {
  const id = String(++transactions);
  const expirationDateIOS = Date.now() + 30 * DAY;
  return {
    ...purchaseBasics(),
    id,
    transactionId: id,
    store: 'apple',
    expirationDateIOS,
    ...fields,
  };
}

export function googlePurchase(fields: Partial<PurchaseAndroid> = {}): PurchaseAndroid {
  const id = `GPA.${++transactions}`;
  const purchaseToken = `token-${id}`;
  return {
    ...purchaseBasics(),
    id,
    purchaseToken,
    store: 'google',
    isAcknowledgedAndroid: false,
    ...fields,
  };
}

export const phase = (
  billingPeriod: string,
  formattedPrice: string,
  recurrenceMode: number
): PricingPhaseAndroid => ({
  billingPeriod,
  formattedPrice,
  recurrenceMode,
  billingCycleCount: recurrenceMode === 1 ? 0 : 1,
  priceAmountMicros: formattedPrice === 'Free' ? '0' : '3490000',
  priceCurrencyCode: 'EUR',
});

export const googleOffer = (token: string, phases: PricingPhaseAndroid[]): SubscriptionOffer => ({
  id: token,
  type: 'introductory',
  displayPrice: phases[0]?.formattedPrice ?? '',
  price: 0,
  offerTokenAndroid: token,
  pricingPhasesAndroid: { pricingPhaseList: phases },
});

export function googleProduct(id: string, withTrial: boolean): ProductSubscriptionAndroid {
  const paid = phase(id === 'pro.yearly' ? 'P1Y' : 'P1M', priceOf(id), 1);
  const trial = googleOffer('trial', [phase('P1W', 'Free', 2), paid]);
  return {
    ...productBasics(id),
    platform: 'android',
    nameAndroid: 'Pro',
    subscriptionOffers: [googleOffer('base', [paid]), ...(withTrial ? [trial] : [])],
  };
}
