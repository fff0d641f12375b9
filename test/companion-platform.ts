import { type Permission, PERMISSIONS } from '@media-control/companion-protocol/permissions';

import { pairCompanion } from '@/features/scanner/pairing/pair-companion';
import type { Entitlement } from '@/platform/entitlement/entitlement-provider';
import { createInProcessCompanion, type InProcessCompanion } from '@dev/companion/in-process-companion';
import { getContainer } from '@dev/fake-services/docker/engine-state';
import type { FakeServiceType } from '@dev/fake-services/fake-stack';

import { decodePairingCode } from './companion/decode-pairing-code';
import { createConnectedPlatform, runEarlierLaunch } from './connected-platform';
import { createFakeEntitlementProvider } from './fakes/create-fake-platform';

export const COMPANION_URL = 'http://192.168.1.20:9470';

const startedCompanions: InProcessCompanion[] = [];

afterEach(() => Promise.all(startedCompanions.splice(0).map((companion) => companion.stop())));

export interface CompanionPlatformOptions {
  savedTypes?: FakeServiceType[];
  tier?: Entitlement['tier'];
  permissions?: Permission[];
}

/** A device that can reach the fake stack and a companion on its Engine, but has not paired. */
export async function createCompanionPlatform({ savedTypes = [], tier = 'pro' }: CompanionPlatformOptions = {}) {
  const app = { fetch: (request: Request): Promise<Response> => companion.fetch(request) };
  const { platform, stack, ...network } = await createConnectedPlatform(savedTypes, {
    extraServers: { [COMPANION_URL]: { app } },
  });
  const companion = await createInProcessCompanion({ stack, url: COMPANION_URL });
  startedCompanions.push(companion);
  if (tier === 'free') {
    platform.entitlementProvider = createFakeEntitlementProvider();
  }

  async function revokeDevices() {
    await Promise.all((await companion.listDevices()).map(({ id }) => companion.revokeDevice(id)));
  }

  return {
    platform,
    stack,
    companion,
    getContainer: (name: string) => getContainer(stack.dockerEngine, name),
    revokeDevices,
    ...network,
  };
}

export async function createPairedPlatform({
  permissions = [...PERMISSIONS],
  ...options
}: CompanionPlatformOptions = {}) {
  const context = await createCompanionPlatform(options);
  const code = decodePairingCode(await context.companion.createPairingCode({ permissions }));
  await runEarlierLaunch(context.platform, (runtime) => pairCompanion(runtime, code, permissions));
  return context;
}
