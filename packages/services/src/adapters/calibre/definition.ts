import { z } from '@media-control/tree-shaken/zod';

import { defineService } from '../../model/service-definition';
import { createCalibreApi } from './api';
import { createBookLibrary } from './book-library';

export const calibreDefinition = defineService({
  type: 'calibre',
  displayName: 'Calibre',
  category: 'bookLibrary',
  defaultPort: 8080,
  authKinds: ['password', 'none'],
  capabilities: ['bookLibrary'],
  pathSegments: ['ajax', 'opds', 'mobile'],
  probeIdentity: async (http) => {
    await http.requestJson(z.object({ ajax_timeout: z.number() }), { path: '/ajax-setup' });
    return {};
  },
  createAdapter: (context) => {
    const api = createCalibreApi(context);
    const bookLibrary = createBookLibrary(api, context.serviceId);
    return {
      testConnection: async () => {
        await bookLibrary.listLibraries();
        return {};
      },
      getImageAuthorization: api.getImageAuthorization,
      bookLibrary,
    };
  },
});
