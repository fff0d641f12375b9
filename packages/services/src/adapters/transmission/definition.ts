import { defineService } from '../../model/service-definition';
import { createTransmissionApi } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const transmissionDefinition = defineService({
  type: 'transmission',
  displayName: 'Transmission',
  category: 'downloadClient',
  defaultPort: 9091,
  authKinds: ['password', 'none'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['magnetLinks', 'deleteFiles', 'categories', 'reannounce', 'recheck', 'retry'],
  pathSegments: ['transmission', 'web', 'rpc'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createTransmissionApi(context);
    return {
      testConnection: async () => ({ version: await api.getVersion() }),
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
