import { createFakeStack } from '@dev/fake-services/fake-stack';

import { createConnectedPlatform, createServiceDraft, storeServices } from './connected-platform';
import { createFakeEmby } from './fakes/fake-emby';

export const EMBY_URL = 'http://emby.test';

/** A device on the paid tier that is connected to Emby with an API key. */
export async function createEmbyPlatform() {
  const { state } = createFakeStack();
  const emby = createFakeEmby(state);
  const { platform, setReachable } = await createConnectedPlatform([], { extraServers: { [EMBY_URL]: emby } });
  const addresses = { remote: { url: EMBY_URL } };
  await storeServices(platform, [
    createServiceDraft('emby', { name: 'Emby', addresses, secrets: { credentials: emby.credentials } }),
  ]);

  function listDisabledUserNames() {
    return Object.values(state.users)
      .filter(({ jellyfinPolicy }) => jellyfinPolicy?.IsDisabled === true)
      .map(({ name }) => name);
  }

  return { platform, setReachable, users: state.users, listDisabledUserNames };
}
