import { refinePermissionError } from '../../http/refine-permission-error';
import { defineService } from '../../model/service-definition';
import { createBookLibrary } from './book-library';
import { statusSchema, userSchema } from './schemas';

export const audiobookshelfDefinition = defineService({
  type: 'audiobookshelf',
  displayName: 'Audiobookshelf',
  category: 'bookLibrary',
  defaultPort: 13378,
  authKinds: ['apiKey'],
  capabilities: ['bookLibrary'],
  pathSegments: ['api', 'library', 'item', 'config', 'login'],
  probeIdentity: async (http) => {
    await http.requestJson(statusSchema, { path: '/status' });
    return {};
  },
  createAdapter: ({ http, serviceId, credentials: { apiKey = '' } }) => {
    const headers = { authorization: `Bearer ${apiKey}` };
    const api = http.withDefaults({ headers, refineError: refinePermissionError });
    return {
      testConnection: async () => {
        await api.requestJson(userSchema, { path: '/api/me' });
        const { serverVersion } = await http.requestJson(statusSchema, { path: '/status' });
        return { version: serverVersion };
      },
      bookLibrary: createBookLibrary(api, serviceId),
    };
  },
});
