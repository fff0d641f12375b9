import { isEmptyObject } from 'es-toolkit/predicate/isEmptyObject';

import { ServiceError } from '../../http/service-error';
import { defineService } from '../../model/service-definition';
import { createProxmoxApi, type ProxmoxApi, sendApiRequest } from './api';
import { createHostMonitor } from './host-monitor';
import { createHypervisor } from './hypervisor';
import { realmListSchema, versionSchema } from './schemas';
import { createStorageHost } from './storage-host';

async function testConnection(api: ProxmoxApi): Promise<{ version: string }> {
  const { version } = await api.requestData(versionSchema, { path: '/version' });
  // A new token has no privileges, and receives empty lists rather than refusals.
  if (Object.values(await api.fetchPermissions()).every(isEmptyObject)) {
    throw new ServiceError('forbidden', 'The API token has no privileges', { reason: 'noPermissions' });
  }
  return { version };
}

export const proxmoxDefinition = defineService({
  type: 'proxmox',
  displayName: 'Proxmox',
  category: 'server',
  defaultPort: 8006,
  tls: 'default',
  authKinds: ['tokenAndSecret'],
  capabilities: ['hypervisor', 'storageHost', 'hostMonitor'],
  pathSegments: ['api2'],
  probeIdentity: async (http) => {
    await sendApiRequest(http, realmListSchema, { path: '/access/domains' });
    return {};
  },
  createAdapter: (context) => {
    const api = createProxmoxApi(context);
    return {
      testConnection: () => testConnection(api),
      hypervisor: createHypervisor(api),
      storageHost: createStorageHost(api),
      hostMonitor: createHostMonitor(api),
    };
  },
});
