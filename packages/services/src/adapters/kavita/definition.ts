import { z } from '@media-control/tree-shaken/zod';

import { refinePermissionError } from '../../http/refine-permission-error';
import { defineService } from '../../model/service-definition';
import { createBookLibrary } from './book-library';

export const kavitaDefinition = defineService({
  type: 'kavita',
  displayName: 'Kavita',
  category: 'bookLibrary',
  defaultPort: 5000,
  authKinds: ['apiKey'],
  capabilities: ['bookLibrary'],
  pathSegments: ['api', 'home', 'library', 'settings', 'login'],
  probeIdentity: async (http) => {
    await http.requestJson(z.literal('Ok'), { path: '/api/Health' });
    return {};
  },
  createAdapter: ({ http, serviceId, credentials: { apiKey = '' } }) => {
    const headers = { 'x-api-key': apiKey };
    const api = http.withDefaults({ headers, refineError: refinePermissionError });
    const bookLibrary = createBookLibrary(api, serviceId);
    return {
      // The version route takes the key in its query, which a proxy would log.
      testConnection: async () => {
        await bookLibrary.listLibraries();
        return {};
      },
      imageHeaders: headers,
      bookLibrary,
    };
  },
});
