import { defineService } from '../../model/service-definition';
import { createPlexApi } from './api';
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
  capabilities: ['mediaServer'],
  pathSegments: ['web', 'library', 'identity'],

  async probeIdentity(http) {
    const { machineIdentifier } = await http.requestJson(identitySchema, { path: '/identity' });
    return { instanceId: machineIdentifier };
  },

  createAdapter(context) {
    const api = createPlexApi(context);
    return {
      // Unlike /identity, the root needs a token.
      async testConnection() {
        const { version } = await api.runAsViewer({}, (http) => http.requestJson(identitySchema, { path: '/' }));
        return { version };
      },
      imageHeaders: { 'X-Plex-Token': api.getOwnToken() },
      mediaServer: createMediaServer(context, api),
    };
  },
});
