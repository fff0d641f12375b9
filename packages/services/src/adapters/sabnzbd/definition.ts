import { defineService } from '../../model/service-definition';
import { createSabnzbdApi, HISTORY_SLOT_LIMIT } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const sabnzbdDefinition = defineService({
  type: 'sabnzbd',
  displayName: 'SABnzbd',
  category: 'downloadClient',
  defaultPort: 8080,
  authKinds: ['apiKey'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['deleteFiles', 'categories', 'retry'],
  downloadHistoryLimit: HISTORY_SLOT_LIMIT,
  pathSegments: ['api', 'config', 'login', 'wizard'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createSabnzbdApi(context);
    return {
      // The mode "version" ignores the key.
      testConnection: async () => ({ version: (await api.getQueue(1)).version }),
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
