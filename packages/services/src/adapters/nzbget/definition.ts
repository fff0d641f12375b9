import { defineService } from '../../model/service-definition';
import { createNzbgetApi } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const nzbgetDefinition = defineService({
  type: 'nzbget',
  displayName: 'NZBGet',
  category: 'downloadClient',
  defaultPort: 6789,
  authKinds: ['password', 'none'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['deleteFiles', 'categories', 'retry'],
  pathSegments: ['jsonrpc', 'xmlrpc', 'index.html'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createNzbgetApi(context);
    return {
      async testConnection() {
        // The add-only user may read the version, but not the status.
        await api.getStatus();
        return { version: await api.getVersion() };
      },
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
