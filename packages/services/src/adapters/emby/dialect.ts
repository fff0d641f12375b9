import type { HttpClient } from '../../http/http-client';
import type { Device } from '../../model/device';
import { formatAuthorizationParameters } from '../media-browser/authentication';
import type { Dialect } from '../media-browser/dialect';
import { userSchema } from '../media-browser/schemas';
import { getUserPath } from '../media-browser/users';
import { userPageSchema } from './schemas';

const USER_PATH = '/Users/{userId}';

/** Jellyfin sends these with every row of a list; Emby only on request. */
const EXTRA_FIELDS = 'CommunityRating,OfficialRating,ProductionYear,UserDataLastPlayedDate';

function createDeviceClient(http: HttpClient, device: Device): HttpClient {
  return http.withDefaults({ headers: { 'x-emby-authorization': `Emby ${formatAuthorizationParameters(device)}` } });
}

export const embyDialect: Dialect = {
  pathPrefix: '/emby',
  tokenParameterName: 'api_key',
  viewerPaths: {
    items: `${USER_PATH}/Items`,
    userItems: `${USER_PATH}/Items`,
    playedItems: `${USER_PATH}/PlayedItems`,
  },
  returnsSavedUserData: false,
  fragmentedMp4Container: 'm4s',
  manifestSubtitleOptions: { ManifestSubtitles: 'vtt' },
  createDeviceClient,

  createTokenClient: (http, device, token) =>
    createDeviceClient(http, device).withDefaults({ headers: { 'x-emby-token': token } }),

  createViewerRequest({ path, query, ...request }, userId) {
    const fields = query?.fields === undefined ? undefined : [query.fields, EXTRA_FIELDS].join(',');
    return { ...request, path: path.replace(USER_PATH, getUserPath(userId)), query: { userId, ...query, fields } };
  },

  // Only an administrator or an API key may list the users.
  async listUsers(http, ownUserId) {
    const ownUser =
      ownUserId === undefined ? undefined : await http.requestJson(userSchema, { path: getUserPath(ownUserId) });
    if (ownUser && !ownUser.Policy?.IsAdministrator) {
      return [ownUser];
    }
    const page = await http.requestJson(userPageSchema, { path: '/Users/Query' });
    return page.Items;
  },
};
