import { defineService } from '../../model/service-definition';
import { createDelugeApi } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const delugeDefinition = defineService({
  type: 'deluge',
  displayName: 'Deluge',
  category: 'downloadClient',
  defaultPort: 8112,
  authKinds: ['passwordOnly'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['magnetLinks', 'deleteFiles', 'categories', 'reannounce', 'recheck', 'retry'],
  sendsFullDownloadList: true,
  pathSegments: ['json'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createDelugeApi(context);
    return {
      testConnection: async () => ({ version: await api.getVersion() }),
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
