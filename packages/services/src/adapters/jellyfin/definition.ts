import { defineService } from '../../model/service-definition';
import { createJellyfinApi } from './api';
import { createMediaServer } from './media-server';
import { publicSystemInfoSchema, systemInfoSchema } from './schemas';

export const jellyfinDefinition = defineService({
  type: 'jellyfin',
  displayName: 'Jellyfin',
  category: 'mediaServer',
  defaultPort: 8096,
  authKinds: ['password', 'apiKey'],
  allowsEmptyPassword: true,
  capabilities: ['mediaServer'],
  pathSegments: ['web', 'system', 'api-docs'],

  async probeIdentity(http) {
    const systemInfo = await http.requestJson(publicSystemInfoSchema, { path: '/System/Info/Public' });
    return { instanceId: systemInfo.Id };
  },

  createAdapter(context) {
    const api = createJellyfinApi(context);
    return {
      async testConnection() {
        const systemInfo = await api.requestJson(systemInfoSchema, { path: '/System/Info' });
        return { version: systemInfo.Version };
      },
      mediaServer: createMediaServer(context, api),
    };
  },
});
