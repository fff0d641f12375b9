import { noop } from 'es-toolkit';

import type { Entitlement, EntitlementProvider, Offering } from '@/platform/entitlement/entitlement-provider';

const OFFERINGS: Offering[] = [
  { kind: 'lifetime', displayPrice: '€39.99', price: 39.99 },
  { kind: 'annual', displayPrice: '€14.99', price: 14.99 },
  { kind: 'monthly', displayPrice: '€1.99', price: 1.99 },
];

/** Stands in for the app store. Every purchase succeeds and lasts until the app reloads. */
export function createDevEntitlementProvider(initialTier: Entitlement['tier']): EntitlementProvider {
  let entitlement: Entitlement =
    initialTier === 'pro' ? { tier: 'pro', source: 'lifetime', expiresAtMs: null } : { tier: 'free' };

  return {
    getOfferings: () => Promise.resolve(OFFERINGS),
    getEntitlement: () => Promise.resolve(entitlement),
    restore: () => Promise.resolve(entitlement),
    subscribeToPurchases: () => noop,
    openSubscriptionManagement: () => Promise.reject(new Error('The development store has no subscription page')),
    purchase(kind) {
      entitlement = { tier: 'pro', source: kind, expiresAtMs: null };
      return Promise.resolve({ status: 'purchased', entitlement });
    },
  };
}
