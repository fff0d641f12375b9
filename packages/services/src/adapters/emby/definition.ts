import { defineService } from '../../model/service-definition';
import { createMediaBrowserApi } from '../media-browser/api';
import { createAccessControl } from './access-control';
import { embyDialect } from './dialect';
import { createMediaServer } from './media-server';
import { publicSystemInfoSchema } from './schemas';

export const embyDefinition = defineService({
  type: 'emby',
  displayName: 'Emby',
  category: 'mediaServer',
  defaultPort: 8096,
  authKinds: ['password', 'apiKey'],
  allowsEmptyPassword: true,
  capabilities: ['mediaServer', 'accessControl'],
  pathSegments: ['web', 'emby'],

  async probeIdentity(http) {
    const systemInfo = await http.requestJson(publicSystemInfoSchema, { path: '/emby/System/Info/Public' });
    return { instanceId: systemInfo.Id };
  },

  createAdapter(context) {
    const api = createMediaBrowserApi(embyDialect, context);
    return {
      testConnection: () => api.testConnection(),
      mediaServer: createMediaServer(context, api),
      accessControl: createAccessControl(api),
    };
  },
});
