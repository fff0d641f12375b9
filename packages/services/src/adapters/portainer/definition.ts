import { defineService } from '../../model/service-definition';
import { createPortainerApi, fetchStatus } from './api';
import { createContainerHost } from './container-host';

export const portainerDefinition = defineService({
  type: 'portainer',
  displayName: 'Portainer',
  category: 'containerHost',
  defaultPort: 9443,
  tls: 'default',
  plainHttpPort: 9000,
  authKinds: ['apiKey'],
  capabilities: ['containerHost'],
  pathSegments: ['api'],
  probeIdentity: async (http) => ({ instanceId: (await fetchStatus(http)).instanceId }),
  createAdapter: (context) => {
    const api = createPortainerApi(context);
    return {
      async testConnection() {
        // The status is public, so only the environments prove the key.
        const [{ version }] = await Promise.all([fetchStatus(context.http), api.listEnvironments()]);
        return { version };
      },
      containerHost: createContainerHost(api),
    };
  },
});
