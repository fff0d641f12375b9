import { millisecondsInDay } from 'date-fns/constants';

import type { Entitlement, PurchaseListener } from '@/platform/entitlement/entitlement-provider';
import { createFakeEntitlementProvider, createFakePlatform, PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { startTestRuntime } from '@test/start-test-runtime';

import { getCachedEntitlement, refreshEntitlement, saveEntitlement } from './entitlement';

test.each([
  [7, 'pro'],
  [8, 'free'],
  [-8, 'free'],
])('%d days after the store last confirmed pro, the tier is %s', (dayCount, expectedTier) => {
  const cache = { entitlement: PRO_ENTITLEMENT, verifiedAtMs: 0 };

  expect(getCachedEntitlement(cache, dayCount * millisecondsInDay).tier).toBe(expectedTier);
});

test('a refresh that started before a purchase does not undo it', async () => {
  const runtime = await startTestRuntime(createFakePlatform());

  await Promise.all([refreshEntitlement(runtime), saveEntitlement(runtime, PRO_ENTITLEMENT)]);

  expect(runtime.store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
});

describe('a purchase event', () => {
  async function startWithEntitlement(initialEntitlement: Entitlement) {
    const listeners = new Set<PurchaseListener>();
    const entitlementProvider = {
      ...createFakeEntitlementProvider(initialEntitlement),
      subscribeToPurchases(listener: PurchaseListener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
    const runtime = await startTestRuntime(createFakePlatform({ entitlementProvider }));
    await refreshEntitlement(runtime);
    const emitPurchase = (entitlement: Entitlement) => listeners.forEach((listener) => listener(entitlement));
    return { store: runtime.store, emitPurchase };
  }

  test('unlocks Pro at once', async () => {
    const { store, emitPurchase } = await startWithEntitlement({ tier: 'free' });

    emitPurchase(PRO_ENTITLEMENT);

    expect(store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
  });

  test.each<[string, Entitlement]>([
    ['an expired subscription', { tier: 'free' }],
    ['a renewal', { tier: 'pro', source: 'monthly', expiresAtMs: null }],
  ])('for %s does not replace a lifetime purchase', async (_description, entitlement) => {
    const { store, emitPurchase } = await startWithEntitlement(PRO_ENTITLEMENT);

    emitPurchase(entitlement);

    expect(store.getState().entitlement).toEqual(PRO_ENTITLEMENT);
  });
});
