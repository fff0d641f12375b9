import { ServiceError } from '../../http/service-error';
import { formatAuthorizationParameters } from '../media-browser/authentication';
import type { Dialect } from '../media-browser/dialect';
import { userListSchema } from '../media-browser/schemas';

export const jellyfinDialect: Dialect = {
  pathPrefix: '',
  tokenParameterName: 'ApiKey',
  viewerPaths: { items: '/Items', userItems: '/UserItems', playedItems: '/UserPlayedItems' },
  returnsSavedUserData: true,
  fragmentedMp4Container: 'mp4',
  manifestSubtitleOptions: { EnableSubtitlesInManifest: true },

  createDeviceClient(http, device) {
    // Jellyfin 12 reads the device fields from no other header.
    if (http.isAuthorizationHeaderInUse) {
      throw new ServiceError('rejected', 'A login needs the Authorization header, which a proxy uses', {
        reason: 'authorizationHeaderInUse',
      });
    }
    return http.withDefaults({ headers: { authorization: `MediaBrowser ${formatAuthorizationParameters(device)}` } });
  },

  createTokenClient(http, device, token) {
    const authorization = `MediaBrowser ${formatAuthorizationParameters(device, token)}`;
    return http.withDefaults(
      http.isAuthorizationHeaderInUse ? { query: { ApiKey: token } } : { headers: { authorization } },
    );
  },

  createViewerRequest: (request, userId) => ({ ...request, query: { userId, ...request.query } }),

  listUsers: (http) => http.requestJson(userListSchema, { path: '/Users' }),
};
