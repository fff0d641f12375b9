import type { SocketTransport } from '@media-control/services/http/socket-transport';
import type { Credentials } from '@media-control/services/model/service-definition';
import { getServiceDefinition, type ServiceType } from '@media-control/services/registry';

import { createServiceDraft, storeServices } from './connected-platform';
import { createFakePlatform } from './fakes/create-fake-platform';
import { createFakeStackTransport, type FakeServer } from './fakes/fake-stack-transport';

/** A device whose only saved service is `server`, which is not part of the fake stack. */
export async function createSingleServicePlatform(
  type: ServiceType,
  server: FakeServer & { credentials: Credentials; socketTransport?: SocketTransport },
  origin = `http://${type}.test`,
) {
  const { displayName, authKinds } = getServiceDefinition(type);
  const { transport, setReachable } = createFakeStackTransport({ [origin]: server });
  const platform = createFakePlatform({ httpTransport: transport });
  await storeServices(platform, [
    createServiceDraft(type, {
      name: displayName,
      addresses: { local: { url: origin } },
      authKind: authKinds[0],
      secrets: { credentials: server.credentials },
    }),
  ]);

  return {
    platform: { ...platform, socketTransport: server.socketTransport ?? platform.socketTransport },
    disconnectServer: () => setReachable(origin, false),
  };
}
