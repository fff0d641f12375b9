import { isServiceType } from '@media-control/services/registry';
import { z } from 'zod';

import { enterSampleMode } from '@/connections/profile-actions';
import type { Runtime } from '@/connections/runtime';
import { saveService } from '@/connections/service-actions';
import { startRuntime } from '@/connections/start-runtime';
import type { Platform } from '@/platform/platform';

import { getAuthKind } from '../fake-services/auth-kind';
import { callBridge } from './platform/call-bridge';

const fakeServiceSchema = z.object({
  type: z.string(),
  name: z.string(),
  url: z.string(),
  credentials: z.record(z.string(), z.string()),
});

async function saveFakeServices(runtime: Runtime, seed: string): Promise<void> {
  const response = await callBridge('/fake-services', {});
  const services = z.array(fakeServiceSchema).parse(await response.json());
  const seededServices = services.filter(({ type }) => seed === 'all' || seed.split(',').includes(type));

  for (const { type, name, url, credentials } of seededServices) {
    // A static export can be older than the fake services.
    if (!isServiceType(type)) {
      continue;
    }
    await saveService(runtime, {
      type,
      name,
      addresses: { local: { url } },
      authKind: getAuthKind(credentials),
      instanceId: null,
      secrets: { credentials },
      isLocalAddressVerified: true,
    });
  }
}

/** Skips Onboarding in a preview without a profile. `seed` is `sample`, `all` or fake services such as `radarr,seerr`. */
export async function seedProfile(platform: Platform, seed: string): Promise<void> {
  const runtime = await startRuntime(platform);
  if (runtime.store.getState().activeProfile === undefined) {
    await (seed === 'sample' ? enterSampleMode(runtime) : saveFakeServices(runtime, seed));
  }
  runtime.stop();
}
