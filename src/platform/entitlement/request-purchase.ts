import { z } from '@media-control/tree-shaken/zod';
import type { ErrorCode, Purchase, RequestPurchaseProps } from 'expo-iap';

import type { ProductKind } from './entitlement-provider';
import { PRODUCT_IDS } from './products';
import type { IapClient } from './store';

type FailureStatus = 'cancelled' | 'pending' | 'refused' | 'alreadyOwned';

export type PurchaseOutcome = { status: 'completed'; purchase: Purchase } | { status: FailureStatus };

/** Any other error code is a refusal. */
const STATUS_BY_ERROR_CODE: Record<string, FailureStatus | 'unreachable'> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'alreadyOwned',
  'network-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
} satisfies Partial<Record<ErrorCode, FailureStatus | 'unreachable'>>;

const storeErrorSchema = z.object({ code: z.string() });

/** Shows the store's payment sheet and resolves when it closes. Rejects when the store cannot be reached. */
export async function requestPurchase(iapClient: IapClient, kind: ProductKind): Promise<PurchaseOutcome> {
  const request = await buildPurchaseRequest(iapClient, kind);
  try {
    const purchase = await sendPurchaseRequest(iapClient, request, PRODUCT_IDS[kind]);
    return purchase.purchaseState === 'pending' ? { status: 'pending' } : { status: 'completed', purchase };
  } catch (error) {
    const storeError = storeErrorSchema.safeParse(error);
    const status = storeError.success ? (STATUS_BY_ERROR_CODE[storeError.data.code] ?? 'refused') : 'unreachable';
    if (status === 'unreachable') {
      throw error;
    }
    return { status };
  }
}

async function buildPurchaseRequest(iapClient: IapClient, kind: ProductKind): Promise<RequestPurchaseProps> {
  const sku = PRODUCT_IDS[kind];
  if (kind === 'lifetime') {
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };
  }
  const offerToken = await fetchBasePlanToken(iapClient, sku);
  const subscriptionOffers = offerToken ? [{ sku, offerToken }] : [];
  return { type: 'subs', request: { apple: { sku }, google: { skus: [sku], subscriptionOffers } } };
}

// The Play Store sells a subscription through an offer token. The base plan's has the price that the app displays.
async function fetchBasePlanToken(iapClient: IapClient, sku: string): Promise<string | null> {
  const [product] = (await iapClient.fetchProducts({ skus: [sku], type: 'subs' })) ?? [];
  const basePlan = product?.subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid);
  return basePlan?.offerTokenAndroid ?? null;
}

async function sendPurchaseRequest(
  iapClient: IapClient,
  request: RequestPurchaseProps,
  productId: string,
): Promise<Purchase> {
  const subscriptions: { remove: () => void }[] = [];
  try {
    return await new Promise<Purchase>((resolve, reject) => {
      function handlePurchase(purchase: Purchase | null): void {
        if (purchase?.productId === productId) {
          resolve(purchase);
        }
      }
      subscriptions.push(iapClient.purchaseUpdatedListener(handlePurchase), iapClient.purchaseErrorListener(reject));
      // On iOS, a transaction that was already delivered once is only returned, with no second event.
      iapClient.requestPurchase(request).then((result) => {
        [result].flat().forEach(handlePurchase);
      }, reject);
    });
  } finally {
    for (const subscription of subscriptions) {
      subscription.remove();
    }
  }
}
