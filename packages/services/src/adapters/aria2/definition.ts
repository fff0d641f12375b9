import { defineService } from '../../model/service-definition';
import { createAria2Api } from './api';
import { createDownloadClient } from './download-client';
import { probeIdentity } from './identity';

export const aria2Definition = defineService({
  type: 'aria2',
  displayName: 'aria2',
  category: 'downloadClient',
  defaultPort: 6800,
  authKinds: ['token', 'none'],
  capabilities: ['downloadClient'],
  downloadFeatures: ['magnetLinks'],
  sendsFullDownloadList: true,
  pathSegments: ['jsonrpc', 'rpc'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createAria2Api(context);
    return {
      testConnection: async () => ({ version: await api.getVersion() }),
      downloadClient: createDownloadClient(api, context.serviceId),
    };
  },
});
