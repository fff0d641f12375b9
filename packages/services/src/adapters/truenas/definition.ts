import { defineService } from '../../model/service-definition';
import { createTruenasApi } from './api';
import { createHostMonitor } from './host-monitor';
import { createHypervisor } from './hypervisor';
import { apiVersionListSchema, systemInfoSchema } from './schemas';
import { createStorageHost } from './storage-host';

export const truenasDefinition = defineService({
  type: 'truenas',
  displayName: 'TrueNAS',
  category: 'server',
  defaultPort: 443,
  tls: 'required',
  authKinds: ['usernameAndKey'],
  capabilities: ['storageHost', 'hypervisor', 'hostMonitor'],
  pathSegments: ['ui', 'api'],
  probeIdentity: async (http) => {
    await http.requestJson(apiVersionListSchema, { path: '/api/versions' });
    return {};
  },
  createAdapter: (context) => {
    const api = createTruenasApi(context);
    return {
      testConnection: async () => ({ version: (await api.callMethod(systemInfoSchema, 'system.info')).version }),
      closeSockets: () => api.closeSocket(),
      hypervisor: createHypervisor(api),
      storageHost: createStorageHost(api),
      hostMonitor: createHostMonitor(api),
    };
  },
});
