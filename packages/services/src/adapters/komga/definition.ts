import { z } from '@media-control/tree-shaken/zod';

import { refineOwnChallengeError } from '../../http/refine-permission-error';
import { defineService } from '../../model/service-definition';
import { createBookLibrary } from './book-library';

export const komgaDefinition = defineService({
  type: 'komga',
  displayName: 'Komga',
  category: 'bookLibrary',
  defaultPort: 25600,
  authKinds: ['apiKey'],
  capabilities: ['bookLibrary'],
  pathSegments: ['api', 'dashboard', 'libraries', 'series', 'book', 'account', 'login'],
  probeIdentity: async (http) => {
    await http.requestJson(z.object({ isClaimed: z.boolean() }), { path: '/api/v1/claim' });
    return {};
  },
  createAdapter: ({ http, serviceId, credentials: { apiKey = '' } }) => {
    const headers = { 'x-api-key': apiKey };
    const api = http.withDefaults({ headers, refineError: refineOwnChallengeError });
    return {
      // Only an administrator can read the version.
      testConnection: async () => {
        await api.requestJson(z.object({ id: z.string() }), { path: '/api/v2/users/me' });
        return {};
      },
      imageHeaders: headers,
      bookLibrary: createBookLibrary(api, serviceId),
    };
  },
});
