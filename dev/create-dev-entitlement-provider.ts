import { noop } from 'es-toolkit/function/noop';

import type { Entitlement, EntitlementProvider, Offering } from '@/platform/entitlement/entitlement-provider';

const OFFERINGS: Offering[] = [
  { kind: 'lifetime', displayPrice: '€39.99', price: 39.99 },
  { kind: 'annual', displayPrice: '€14.99', price: 14.99 },
  { kind: 'monthly', displayPrice: '€1.99', price: 1.99 },
];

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
