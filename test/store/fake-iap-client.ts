import type { ProductSubscriptionAndroid, Purchase, PurchaseAndroid, SubscriptionOffer } from 'expo-iap';

import type { IapClient } from '@/platform/entitlement/store';

type ErrorListener = Parameters<IapClient['purchaseErrorListener']>[0];

export interface FakeIapClient extends jest.Mocked<IapClient> {
  emitPurchase: (purchase: Purchase) => void;
  emitError: ErrorListener;
}

/** A connected store with no products and no purchases. */
export function createFakeIapClient(): FakeIapClient {
  const purchaseListeners = new Set<(purchase: Purchase) => void>();
  const errorListeners = new Set<ErrorListener>();

  return {
    initConnection: jest.fn().mockResolvedValue(true),
    fetchProducts: jest.fn().mockResolvedValue([]),
    requestPurchase: jest.fn().mockResolvedValue(null),
    getAvailablePurchases: jest.fn().mockResolvedValue([]),
    getPendingTransactionsIOS: jest.fn().mockResolvedValue([]),
    finishTransaction: jest.fn().mockResolvedValue(undefined),
    restorePurchases: jest.fn().mockResolvedValue(undefined),
    deepLinkToSubscriptions: jest.fn().mockResolvedValue(undefined),
    purchaseUpdatedListener: jest.fn((listener) => addListener(purchaseListeners, listener)),
    purchaseErrorListener: jest.fn((listener) => addListener(errorListeners, listener)),
    emitPurchase: (purchase) => {
      emitEvent(purchaseListeners, purchase);
    },
    emitError: (error) => {
      emitEvent(errorListeners, error);
    },
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): { remove: () => void } {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function emitEvent<Event>(listeners: Set<(event: Event) => void>, event: Event): void {
  for (const listener of listeners) {
    listener(event);
  }
}

export function createPurchase(overrides: Partial<PurchaseAndroid> = {}): Purchase {
  return {
    id: '2000000001',
    productId: 'mediacontrol.pro.lifetime',
    purchaseState: 'purchased',
    store: 'google',
    isAutoRenewing: false,
    quantity: 1,
    transactionDate: Date.parse('2027-01-01'),
    ...overrides,
  };
}

export function createProduct(overrides: Partial<ProductSubscriptionAndroid> = {}): ProductSubscriptionAndroid {
  return {
    id: 'mediacontrol.pro.annual',
    type: 'subs',
    platform: 'android',
    title: 'Pro',
    nameAndroid: 'Pro',
    description: 'Unlimited services',
    currency: 'EUR',
    displayPrice: '14,99 €',
    subscriptionOffers: [],
    ...overrides,
  };
}

export function createSubscriptionOffer(overrides: Partial<SubscriptionOffer> = {}): SubscriptionOffer {
  return { id: 'yearly', type: 'introductory', price: 14.99, displayPrice: '14,99 €', ...overrides };
}
