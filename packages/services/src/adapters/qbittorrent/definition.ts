import { defineService } from '../../model/service-definition';
import { createQbittorrentApi } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const qbittorrentDefinition = defineService({
  type: 'qbittorrent',
  displayName: 'qBittorrent',
  category: 'downloadClient',
  defaultPort: 8080,
  authKinds: ['password', 'apiKey', 'none'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['magnetLinks', 'deleteFiles', 'categories', 'reannounce', 'recheck', 'retry'],
  pathSegments: ['api', 'index.html'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createQbittorrentApi(context);
    return {
      testConnection: async () => ({ version: await api.getVersion() }),
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
