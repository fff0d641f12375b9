import type { Username } from '@dev/fake-services/state/stack-state';

import { createConnectedPlatform, createServiceDraft, storeServices } from './connected-platform';

/** A device whose only service is the fake Seerr, signed in as `username` instead of with the admin's API key. */
export async function createSeerrUserPlatform(username: Username) {
  const device = await createConnectedPlatform([]);
  const credentials = { username: `${username}@example.com`, password: `${username}-password` };
  await storeServices(device.platform, [
    createServiceDraft('seerr', { name: 'Seerr', authKind: 'password', secrets: { credentials } }),
  ]);
  return device;
}
