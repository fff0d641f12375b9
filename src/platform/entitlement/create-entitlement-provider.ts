import { minBy } from 'es-toolkit/array/minBy';
import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';

import type { Entitlement, EntitlementProvider, PurchaseListener, PurchaseResult } from './entitlement-provider';
import { PRODUCT_IDS, PRODUCT_KINDS } from './products';
import { requestPurchase } from './request-purchase';
import type { IapClient, Store } from './store';

export function createEntitlementProvider(iapClient: IapClient, loadStore: () => Promise<Store>): EntitlementProvider {
  const purchaseListeners = new Set<PurchaseListener>();
  const initialiseStore = once(async () => {
    const store = await loadStore();
    // Renewals and approved pending purchases arrive as events too.
    iapClient.purchaseUpdatedListener((purchase) => {
      void finishPurchases(store);
      purchaseListeners.forEach((listener) => listener(store.verifyPurchase(purchase)));
    });
    return store;
  });

  // `initConnection` returns at once while connected, and reconnects after the Play Store has disconnected.
  async function connectToStore(): Promise<Store> {
    const store = await initialiseStore();
    if (!(await iapClient.initConnection())) {
      throw new Error('The store is unavailable: initConnection returned false');
    }
    return store;
  }

  // A failure must not withhold a paid entitlement. The purchase stays unfinished, so the next call retries it.
  function finishPurchases(store: Store): Promise<unknown> {
    return store
      .listUnfinishedPurchases()
      .then((purchases) => Promise.all(purchases.map((purchase) => iapClient.finishTransaction({ purchase }))))
      .catch(noop);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const store = await connectToStore();
    const purchases = await iapClient.getAvailablePurchases();
    await finishPurchases(store);
    return selectLongestEntitlement(purchases.map((purchase) => store.verifyPurchase(purchase)));
  }

  return {
    getEntitlement,

    subscribeToPurchases(listener) {
      purchaseListeners.add(listener);
      return () => purchaseListeners.delete(listener);
    },

    async getOfferings() {
      await connectToStore();
      const products = (await iapClient.fetchProducts({ skus: Object.values(PRODUCT_IDS), type: 'all' })) ?? [];
      return PRODUCT_KINDS.flatMap((kind) => {
        const product = products.find(({ id }) => id === PRODUCT_IDS[kind]);
        return product?.displayPrice
          ? [{ kind, displayPrice: product.displayPrice, price: product.price ?? undefined }]
          : [];
      });
    },

    async purchase(kind) {
      const store = await connectToStore();
      const outcome = await requestPurchase(iapClient, kind);
      if (outcome.status === 'completed') {
        await finishPurchases(store);
        return toPurchaseResult(store.verifyPurchase(outcome.purchase));
      }
      if (outcome.status === 'alreadyOwned') {
        return toPurchaseResult(await getEntitlement());
      }
      return { status: outcome.status };
    },

    async restore() {
      await connectToStore();
      await iapClient.restorePurchases();
      return getEntitlement();
    },

    async openSubscriptionManagement(kind) {
      const store = await connectToStore();
      await store.openSubscriptionManagement(PRODUCT_IDS[kind]);
    },
  };
}

function selectLongestEntitlement(entitlements: Entitlement[]): Entitlement {
  const proEntitlements = entitlements.filter((entitlement) => entitlement.tier === 'pro');
  return minBy(proEntitlements, ({ source }) => PRODUCT_KINDS.indexOf(source)) ?? { tier: 'free' };
}

function toPurchaseResult(entitlement: Entitlement): PurchaseResult {
  return entitlement.tier === 'pro' ? { status: 'purchased', entitlement } : { status: 'refused' };
}
