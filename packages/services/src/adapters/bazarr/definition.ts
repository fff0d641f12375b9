import { z } from '@media-control/tree-shaken/zod';

import { defineService } from '../../model/service-definition';
import { statusSchema } from './schemas';
import { createSubtitleManager } from './subtitle-manager';

export const bazarrDefinition = defineService({
  type: 'bazarr',
  displayName: 'Bazarr',
  category: 'mediaTool',
  defaultPort: 6767,
  authKinds: ['apiKey'],
  capabilities: ['subtitleManager'],
  pathSegments: ['api', 'login', 'series', 'movies', 'wanted', 'history', 'settings', 'system'],
  async probeIdentity(http) {
    await http.requestJson(z.object({ status: z.string() }), { path: '/api/system/ping' });
    return {};
  },
  createAdapter({ http, credentials }) {
    const client = http.withDefaults({ headers: { 'x-api-key': credentials.apiKey ?? '' } });
    return {
      async testConnection() {
        const { data } = await client.requestJson(statusSchema, { path: '/api/system/status' });
        // An installation from source reports "unknown".
        return { version: data.bazarr_version === 'unknown' ? undefined : data.bazarr_version };
      },
      subtitleManager: createSubtitleManager(client),
    };
  },
});
