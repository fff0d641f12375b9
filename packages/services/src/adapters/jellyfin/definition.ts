import { defineService } from '../../model/service-definition';
import { createMediaBrowserApi } from '../media-browser/api';
import { jellyfinDialect } from './dialect';
import { createMediaServer } from './media-server';
import { createMemberAccounts } from './member-accounts';
import { quickConnect } from './quick-connect';
import { publicSystemInfoSchema } from './schemas';

export const jellyfinDefinition = defineService({
  type: 'jellyfin',
  displayName: 'Jellyfin',
  category: 'mediaServer',
  defaultPort: 8096,
  authKinds: ['password', 'code', 'apiKey'],
  codeSignIn: quickConnect,
  allowsEmptyPassword: true,
  capabilities: ['mediaServer', 'memberAccounts'],
  pathSegments: ['web', 'system', 'api-docs'],

  async probeIdentity(http) {
    const systemInfo = await http.requestJson(publicSystemInfoSchema, { path: '/System/Info/Public' });
    return { instanceId: systemInfo.Id };
  },

  createAdapter(context) {
    const api = createMediaBrowserApi(jellyfinDialect, context);
    return {
      testConnection: () => api.testConnection(),
      mediaServer: createMediaServer(context, api),
      memberAccounts: createMemberAccounts(context, api),
    };
  },
});
