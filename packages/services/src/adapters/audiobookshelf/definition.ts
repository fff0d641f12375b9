import { refinePermissionError } from '../../http/refine-permission-error';
import { ServiceError } from '../../http/service-error';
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
        if (http.isAuthorizationHeaderInUse) {
          const message = 'apiKey needs the Authorization header, which the proxy uses';
          throw new ServiceError('rejected', message, { reason: 'authorizationHeaderInUse' });
        }
        await api.requestJson(userSchema, { path: '/api/me' });
        const { serverVersion } = await http.requestJson(statusSchema, { path: '/status' });
        return { version: serverVersion };
      },
      bookLibrary: createBookLibrary(api, serviceId),
    };
  },
});
