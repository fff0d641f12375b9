import { noop } from 'es-toolkit/function/noop';

import type { Entitlement, EntitlementProvider, Offering } from '@/platform/entitlement/entitlement-provider';

/** Like a store, formats `price` for the device's region. */
function createOffering(kind: Offering['kind'], price: number): Offering {
  return { kind, price, displayPrice: price.toLocaleString(undefined, { style: 'currency', currency: 'EUR' }) };
}

const OFFERINGS = [createOffering('lifetime', 39.99), createOffering('annual', 14.99), createOffering('monthly', 1.99)];

/** The `store` URL parameter of the browser preview. */
function readStoreFailure(): string | null {
  return process.env.EXPO_OS === 'web' ? new URLSearchParams(location.search).get('store') : null;
}

/** Stands in for the app store. Without a simulated failure, a purchase succeeds and lasts until the app reloads. */
export function createDevEntitlementProvider(initialTier: Entitlement['tier']): EntitlementProvider {
  const failure = readStoreFailure();
  let entitlement: Entitlement =
    initialTier === 'pro' ? { tier: 'pro', source: 'lifetime', expiresAtMs: null } : { tier: 'free' };

  return {
    getOfferings: () =>
      failure === 'unreachable'
        ? Promise.reject(new Error('The development store is unreachable'))
        : Promise.resolve(OFFERINGS),
    getEntitlement: () => Promise.resolve(entitlement),
    restore: () => Promise.resolve(entitlement),
    subscribeToPurchases: () => noop,
    openSubscriptionManagement: () => Promise.reject(new Error('The development store has no subscription page')),
    purchase(kind) {
      if (failure === 'pending' || failure === 'refused') {
        return Promise.resolve({ status: failure });
      }
      entitlement = { tier: 'pro', source: kind, expiresAtMs: null };
      return Promise.resolve({ status: 'purchased', entitlement });
    },
  };
}
