import { defineService } from '../../model/service-definition';
import { createUnraidApi, sendOperation } from './api';
import { createContainerHost } from './container-host';
import { createHostMonitor } from './host-monitor';
import { createHypervisor } from './hypervisor';
import { identitySchema, versionsSchema } from './schemas';
import { createStorageHost } from './storage-host';

export const unraidDefinition = defineService({
  type: 'unraid',
  displayName: 'Unraid',
  category: 'server',
  defaultPort: 80,
  authKinds: ['apiKey'],
  capabilities: ['containerHost', 'hypervisor', 'storageHost', 'hostMonitor'],
  pathSegments: ['graphql', 'login', 'dashboard', 'main', 'shares', 'settings', 'docker', 'vms', 'apps', 'tools'],
  probeIdentity: async (http) => {
    await sendOperation(http, identitySchema, { name: 'identity' });
    return {};
  },
  createAdapter: (context) => {
    const api = createUnraidApi(context);
    return {
      testConnection: async () => ({ version: (await api.runQuery(versionsSchema, 'versions')).unraid }),
      containerHost: createContainerHost(api, context),
      hypervisor: createHypervisor(api),
      storageHost: createStorageHost(api),
      hostMonitor: createHostMonitor(api),
    };
  },
});
