import { noop } from 'es-toolkit/function/noop';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import {
  readDeviceValue,
  type VerifiedEntitlement,
  writeDeviceValue,
} from '@/database/repositories/device-value-repository';
import type { Entitlement } from '@/platform/entitlement/entitlement-provider';

import { selectRole } from './role';
import type { Runtime, RuntimeState } from './runtime';

const ENTITLEMENT_CACHE_DURATION_MS = 7 * 24 * 60 * 60_000;
const FREE_SERVICE_LIMIT = 1;

/** The entitlement that holds while the store has not answered. */
export function getCachedEntitlement(cache: VerifiedEntitlement | undefined, nowMs: number): Entitlement {
  const isValid = cache !== undefined && Math.abs(nowMs - cache.verifiedAtMs) <= ENTITLEMENT_CACHE_DURATION_MS;
  return isValid ? cache.entitlement : { tier: 'free' };
}

export function canAddService({ entitlement, ownServiceIds }: RuntimeState): boolean {
  return entitlement.tier === 'pro' || ownServiceIds.length < FREE_SERVICE_LIMIT;
}

export function canUsePaidFeatures({ entitlement, activeProfile }: RuntimeState): boolean {
  return entitlement.tier === 'pro' || activeProfile?.isSample === true;
}

/** A member's rules come from the owner, who has paid for them. */
export function canUseRoutingRules(state: RuntimeState): boolean {
  return canUsePaidFeatures(state) || selectRole(state) === 'member';
}

/** Records what the store has just answered. */
export async function saveEntitlement({ database, store }: Runtime, entitlement: Entitlement): Promise<void> {
  store.setState({ entitlement });
  await writeDeviceValue(database, 'verifiedEntitlement', { entitlement, verifiedAtMs: Date.now() });
}

export async function loadCachedEntitlement({ database, store }: Runtime): Promise<void> {
  const cache = await readDeviceValue(database, 'verifiedEntitlement');
  store.setState({ entitlement: getCachedEntitlement(cache, Date.now()) });
}

export async function refreshEntitlement(runtime: Runtime): Promise<void> {
  const previousEntitlement = runtime.store.getState().entitlement;
  const [, entitlement] = await attemptAsync(() => runtime.platform.entitlementProvider.getEntitlement());
  // Closing Android's payment sheet starts a refresh, whose answer can predate the purchase.
  if (previousEntitlement.tier === 'free' && runtime.store.getState().entitlement.tier === 'pro') {
    return;
  }
  await (entitlement ? saveEntitlement(runtime, entitlement) : loadCachedEntitlement(runtime));
}

/** Unlocks Pro as soon as the store approves a pending purchase. Returns the function that ends this. */
export function startPurchaseMonitoring(runtime: Runtime): () => void {
  return runtime.platform.entitlementProvider.subscribeToPurchases((entitlement) => {
    // An event describes one purchase, so it must not replace the entitlement that another has granted.
    if (entitlement.tier === 'pro' && runtime.store.getState().entitlement.tier === 'free') {
      saveEntitlement(runtime, entitlement).catch(noop);
    }
  });
}
