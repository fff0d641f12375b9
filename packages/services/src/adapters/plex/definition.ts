import { defineService } from '../../model/service-definition';
import { createAccessControl } from './access-control';
import { createPlexApi } from './api';
import { listSections } from './item-queries';
import { createMediaServer } from './media-server';
import { pinSignIn } from './pin-sign-in';
import { identitySchema } from './schemas';

export const plexDefinition = defineService({
  type: 'plex',
  displayName: 'Plex',
  category: 'mediaServer',
  defaultPort: 32400,
  authKinds: ['code', 'token'],
  codeSignIn: pinSignIn,
  capabilities: ['mediaServer', 'accessControl'],
  pathSegments: ['web', 'library', 'identity'],

  async probeIdentity(http) {
    const { machineIdentifier } = await http.requestJson(identitySchema, { path: '/identity' });
    return { instanceId: machineIdentifier };
  },

  createAdapter(context) {
    const api = createPlexApi(context);
    return {
      async testConnection() {
        await api.runAsViewer({}, listSections);
        return {};
      },
      imageHeaders: { 'X-Plex-Token': api.getOwnToken() },
      mediaServer: createMediaServer(context, api),
      accessControl: createAccessControl(api),
    };
  },
});
