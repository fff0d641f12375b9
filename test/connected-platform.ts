import type { ServiceType } from '@media-control/services/registry';

import { enterSampleMode } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { saveService, type ServiceDraft } from '@/connections/service-actions';
import { startRuntime } from '@/connections/start-runtime';
import type { Platform } from '@/platform/platform';
import { getAuthKind } from '@dev/fake-services/auth-kind';
import { createFakeStack, type FakeServiceType, type FakeStackOptions } from '@dev/fake-services/fake-stack';

import { createFakeEntitlementProvider, createFakePlatform, PRO_ENTITLEMENT } from './fakes/create-fake-platform';
import { createFakeStackTransport, type FakeServer, mapServicesByOrigin } from './fakes/fake-stack-transport';

/** Runs `work` in an earlier launch of the app, which leaves its database and secure store behind on `platform`. */
export async function runEarlierLaunch<Result>(platform: Platform, work: (runtime: Runtime) => Promise<Result>) {
  const runtime = await startRuntime(platform);
  try {
    return await work(runtime);
  } finally {
    runtime.stop();
  }
}

export function createServiceDraft(type: ServiceType, overrides: Partial<ServiceDraft> = {}): ServiceDraft {
  return {
    type,
    name: type,
    addresses: { local: { url: `http://${type}.test` } },
    authKind: 'apiKey',
    instanceId: null,
    secrets: { credentials: {} },
    isLocalAddressVerified: true,
    ...overrides,
  };
}

/** Saves `drafts` without contacting a server, whatever the tier. */
export function storeServices(platform: Platform, drafts: ServiceDraft[]) {
  const { httpTransport } = createFakePlatform();
  return runEarlierLaunch({ ...platform, httpTransport }, async (runtime) => {
    for (const draft of drafts) {
      runtime.store.setState({ entitlement: PRO_ENTITLEMENT });
      await saveService(runtime, draft);
    }
  });
}

export async function createSamplePlatform() {
  const platform = createFakePlatform();
  await runEarlierLaunch(platform, enterSampleMode);
  return platform;
}

interface ConnectedPlatformOptions extends FakeStackOptions {
  /** More origins for the transport, or replacements for the fake stack's. */
  extraServers?: Record<string, FakeServer>;
}

/** A device on the paid tier with the fake stack's services of `types` saved, each at `http://<type>.test`. */
export async function createConnectedPlatform(types: FakeServiceType[], options: ConnectedPlatformOptions = {}) {
  const stack = createFakeStack(options);
  const { transport, ...network } = createFakeStackTransport({
    ...mapServicesByOrigin(stack.services),
    ...options.extraServers,
  });
  const platform = createFakePlatform({
    httpTransport: transport,
    entitlementProvider: createFakeEntitlementProvider(PRO_ENTITLEMENT),
  });

  const drafts = types.map((type) => {
    const { name, credentials } = stack.services[type];
    return createServiceDraft(type, {
      name,
      authKind: getAuthKind(credentials),
      secrets: { credentials },
    });
  });
  await storeServices(platform, drafts);
  return { platform, stack, ...network };
}
