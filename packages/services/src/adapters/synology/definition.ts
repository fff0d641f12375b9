import { defineService } from '../../model/service-definition';
import { createSynologyApi } from './api';
import { createHostMonitor } from './host-monitor';
import { systemInfoSchema } from './schemas';
import { createStorageHost } from './storage-host';
import { fetchApiDirectory } from './web-api';

export const synologyDefinition = defineService({
  type: 'synology',
  displayName: 'Synology',
  category: 'server',
  defaultPort: 5001,
  tls: 'default',
  plainHttpPort: 5000,
  authKinds: ['passwordAndCode'],
  capabilities: ['storageHost', 'hostMonitor'],
  pathSegments: ['webapi', 'webman'],
  probeIdentity: async (http) => {
    await fetchApiDirectory(http);
    return {};
  },
  createAdapter: (context) => {
    const api = createSynologyApi(context);
    return {
      testConnection: async () => ({ version: (await api.readData(systemInfoSchema, 'systemInfo')).version_string }),
      storageHost: createStorageHost(api),
      hostMonitor: createHostMonitor(api),
    };
  },
});
