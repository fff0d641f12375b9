import type * as ExpoIap from 'expo-iap';

import type { Entitlement } from './entitlement-provider';

/** The functions of expo-iap that the app calls. */
export type IapClient = Pick<
  typeof ExpoIap,
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'getAvailablePurchases'
  | 'getPendingTransactionsIOS'
  | 'finishTransaction'
  | 'restorePurchases'
  | 'deepLinkToSubscriptions'
>;

/** The behaviour that differs between the App Store and the Play Store. */
export interface Store {
  /** Returns what the purchase's signed receipt grants now: the free tier unless every check passes. */
  verifyPurchase(purchase: ExpoIap.Purchase): Entitlement;
  /** Lists the purchases that must be passed to `finishTransaction`. */
  listUnfinishedPurchases(): Promise<ExpoIap.Purchase[]>;
  openSubscriptionManagement(productId: string): Promise<void>;
}
