import { z } from '@media-control/tree-shaken/zod';

import { refinePermissionError } from '../../http/refine-permission-error';
import { defineService } from '../../model/service-definition';
import { createPhotoLibrary, fetchVersion } from './photo-library';

export const immichDefinition = defineService({
  type: 'immich',
  displayName: 'Immich',
  category: 'photoLibrary',
  defaultPort: 2283,
  authKinds: ['apiKey'],
  capabilities: ['photoLibrary'],
  pathSegments: ['api', 'photos', 'albums', 'auth', 'user-settings'],
  probeIdentity: async (http) => {
    await http.requestJson(z.object({ res: z.literal('pong') }), { path: '/api/server/ping' });
    return {};
  },
  createAdapter: ({ http, serviceId, credentials: { apiKey = '' } }) => {
    const headers = { 'x-api-key': apiKey };
    const api = http.withDefaults({ headers, refineError: refinePermissionError });
    return {
      testConnection: async () => {
        await api.requestJson(z.object({ id: z.string() }), { path: '/api/api-keys/me' });
        const { major, minor, patch } = await fetchVersion(api);
        return { version: `${major}.${minor}.${patch}` };
      },
      imageHeaders: headers,
      photoLibrary: createPhotoLibrary(api, serviceId),
    };
  },
});
