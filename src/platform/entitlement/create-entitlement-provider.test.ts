import { setImmediate as flushPromises } from 'node:timers/promises';

import type { Purchase } from 'expo-iap';

import {
  createFakeIapClient,
  createProduct,
  createPurchase,
  createSubscriptionOffer,
  type FakeIapClient,
} from '@test/store/fake-iap-client';

import { createEntitlementProvider } from './create-entitlement-provider';
import type { Entitlement, EntitlementProvider } from './entitlement-provider';
import { findProductKind, PRODUCT_IDS } from './products';
import type { Store } from './store';

const LIFETIME_PURCHASE = createPurchase({ productId: PRODUCT_IDS.lifetime });
const MONTHLY_PURCHASE = createPurchase({ productId: PRODUCT_IDS.monthly });
const LIFETIME_ENTITLEMENT = { tier: 'pro', source: 'lifetime', expiresAtMs: null };

let iapClient: FakeIapClient;
let store: jest.Mocked<Store>;
let provider: EntitlementProvider;

beforeEach(() => {
  iapClient = createFakeIapClient();
  store = {
    verifyPurchase: jest.fn(grantProduct),
    listUnfinishedPurchases: jest.fn().mockResolvedValue([]),
    openSubscriptionManagement: jest.fn(),
  };
  provider = createEntitlementProvider(iapClient, () => Promise.resolve(store));
});

function grantProduct({ productId }: Purchase): Entitlement {
  const source = findProductKind(productId);
  return source ? { tier: 'pro', source, expiresAtMs: null } : { tier: 'free' };
}

function createStoreError(code: string): Error {
  return Object.assign(new Error(code), { code });
}

describe('getOfferings', () => {
  test('lists the localised prices of the products on sale, longest duration first', async () => {
    iapClient.fetchProducts.mockResolvedValue([
      createProduct({ id: PRODUCT_IDS.monthly, displayPrice: '1,99 €' }),
      createProduct({ id: PRODUCT_IDS.annual, displayPrice: '14,99 €' }),
    ]);

    expect(await provider.getOfferings()).toEqual([
      { kind: 'annual', displayPrice: '14,99 €' },
      { kind: 'monthly', displayPrice: '1,99 €' },
    ]);
  });
});

describe('purchase', () => {
  test('grants the purchase that the request returns', async () => {
    iapClient.requestPurchase.mockResolvedValue(LIFETIME_PURCHASE);

    expect(await provider.purchase('lifetime')).toEqual({ status: 'purchased', entitlement: LIFETIME_ENTITLEMENT });
  });

  test('waits for the event of the requested product', async () => {
    const result = provider.purchase('lifetime');
    await flushPromises();

    iapClient.emitPurchase(MONTHLY_PURCHASE);
    iapClient.emitPurchase(LIFETIME_PURCHASE);

    expect(await result).toEqual({ status: 'purchased', entitlement: LIFETIME_ENTITLEMENT });
  });

  test('rejects on an error event without a code', async () => {
    const result = provider.purchase('lifetime');
    await flushPromises();

    iapClient.emitError(new Error('Connection lost'));

    await expect(result).rejects.toThrow('Connection lost');
  });

  test("requests a subscription with its base plan's offer token", async () => {
    const subscriptionOffers = [
      createSubscriptionOffer({ id: 'win-back', basePlanIdAndroid: 'p1m', offerTokenAndroid: 'win-back-token' }),
      createSubscriptionOffer({ id: 'p1m', basePlanIdAndroid: 'p1m', offerTokenAndroid: 'base-token' }),
    ];
    iapClient.fetchProducts.mockResolvedValue([createProduct({ id: PRODUCT_IDS.monthly, subscriptionOffers })]);
    iapClient.requestPurchase.mockResolvedValue([MONTHLY_PURCHASE]);

    await provider.purchase('monthly');

    expect(iapClient.requestPurchase.mock.lastCall).toMatchObject([
      { type: 'subs', request: { google: { subscriptionOffers: [{ offerToken: 'base-token' }] } } },
    ]);
  });

  test.each([
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['billing-unavailable', 'refused'],
    ['purchase-error', 'refused'],
  ])('reports the error code %s as %s', async (code, status) => {
    iapClient.requestPurchase.mockRejectedValue(createStoreError(code));

    expect(await provider.purchase('lifetime')).toEqual({ status });
  });

  test('rejects when the store cannot be reached', async () => {
    iapClient.requestPurchase.mockRejectedValue(createStoreError('network-error'));

    await expect(provider.purchase('lifetime')).rejects.toThrow('network-error');
  });

  test('does not grant a purchase whose payment is pending', async () => {
    iapClient.requestPurchase.mockResolvedValue([{ ...LIFETIME_PURCHASE, purchaseState: 'pending' }]);

    expect(await provider.purchase('lifetime')).toEqual({ status: 'pending' });
  });

  test('refuses a purchase that fails verification', async () => {
    iapClient.requestPurchase.mockResolvedValue(LIFETIME_PURCHASE);
    store.verifyPurchase.mockReturnValue({ tier: 'free' });

    expect(await provider.purchase('lifetime')).toEqual({ status: 'refused' });
  });

  test('grants a product that the account already owns', async () => {
    iapClient.requestPurchase.mockRejectedValue(createStoreError('already-owned'));
    iapClient.getAvailablePurchases.mockResolvedValue([LIFETIME_PURCHASE]);

    expect(await provider.purchase('lifetime')).toEqual({ status: 'purchased', entitlement: LIFETIME_ENTITLEMENT });
  });
});

describe('getEntitlement', () => {
  test('returns the free tier without a purchase', async () => {
    expect(await provider.getEntitlement()).toEqual({ tier: 'free' });
  });

  test('prefers a lifetime purchase to a subscription', async () => {
    iapClient.getAvailablePurchases.mockResolvedValue([MONTHLY_PURCHASE, LIFETIME_PURCHASE]);

    expect(await provider.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
  });

  test('rejects instead of returning the free tier when the store is unavailable', async () => {
    iapClient.initConnection.mockResolvedValue(false);

    await expect(provider.getEntitlement()).rejects.toThrow('unavailable');
  });

  test('connects again after a failed connection', async () => {
    iapClient.initConnection.mockRejectedValueOnce(createStoreError('init-connection'));
    await Promise.allSettled([provider.getEntitlement()]);

    expect(await provider.getEntitlement()).toEqual({ tier: 'free' });
  });
});

describe('restore', () => {
  test('returns the purchases that synchronising with the store finds', async () => {
    iapClient.restorePurchases.mockImplementation(() => {
      iapClient.getAvailablePurchases.mockResolvedValue([LIFETIME_PURCHASE]);
      return Promise.resolve();
    });

    expect(await provider.restore()).toEqual(LIFETIME_ENTITLEMENT);
  });
});

describe('finishing transactions', () => {
  test('finishes a purchase that completed while the app was closed', async () => {
    store.listUnfinishedPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

    await provider.getEntitlement();

    expect(iapClient.finishTransaction).toHaveBeenCalledWith({ purchase: LIFETIME_PURCHASE });
  });

  test('finishes a purchase made in the app', async () => {
    iapClient.requestPurchase.mockResolvedValue(LIFETIME_PURCHASE);
    store.listUnfinishedPurchases.mockResolvedValue([LIFETIME_PURCHASE]);

    await provider.purchase('lifetime');

    expect(iapClient.finishTransaction).toHaveBeenCalledWith({ purchase: LIFETIME_PURCHASE });
  });

  test('finishes a renewal that arrives while the app is open', async () => {
    await provider.getEntitlement();
    store.listUnfinishedPurchases.mockResolvedValue([MONTHLY_PURCHASE]);

    iapClient.emitPurchase(MONTHLY_PURCHASE);
    await flushPromises();

    expect(iapClient.finishTransaction).toHaveBeenCalledWith({ purchase: MONTHLY_PURCHASE });
  });

  test('grants a purchase that cannot be finished yet', async () => {
    iapClient.getAvailablePurchases.mockResolvedValue([LIFETIME_PURCHASE]);
    store.listUnfinishedPurchases.mockResolvedValue([LIFETIME_PURCHASE]);
    iapClient.finishTransaction.mockRejectedValue(createStoreError('network-error'));

    expect(await provider.getEntitlement()).toEqual(LIFETIME_ENTITLEMENT);
  });
});

test('subscribeToPurchases reports the verified entitlement of a purchase event', async () => {
  const listener = jest.fn();
  provider.subscribeToPurchases(listener);
  await provider.getEntitlement();

  iapClient.emitPurchase(LIFETIME_PURCHASE);

  expect(listener.mock.calls).toEqual([[LIFETIME_ENTITLEMENT]]);
});

test('openSubscriptionManagement passes the product id to the store', async () => {
  await provider.openSubscriptionManagement('annual');

  expect(store.openSubscriptionManagement.mock.calls).toEqual([[PRODUCT_IDS.annual]]);
});
