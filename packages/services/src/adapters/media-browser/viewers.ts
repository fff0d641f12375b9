import type { Viewer } from '../../model/media-server';
import type { Credentials } from '../../model/service-definition';
import type { MediaBrowserApi } from './api';
import { listEnabledUsers, selectDefaultViewer } from './authentication';

/** Also replaces the session's default viewer when that user has been deleted or disabled. */
export function listViewers(api: MediaBrowserApi, credentials: Credentials): Promise<Viewer[]> {
  return api.runAuthenticated(async (http, session) => {
    const isApiKey = credentials.apiKey !== undefined;
    const users = await listEnabledUsers(api.dialect, http, isApiKey ? undefined : session.defaultViewerId);
    const defaultUser = users.find((user) => user.Id === session.defaultViewerId) ?? selectDefaultViewer(users);
    if (defaultUser.Id !== session.defaultViewerId) {
      api.saveSession({ ...session, defaultViewerId: defaultUser.Id });
    }

    // On Jellyfin every user may list the others, but only an admin or an API key may read their watch state.
    const isAdministrator = isApiKey || defaultUser.Policy?.IsAdministrator;
    const readableUsers = isAdministrator ? users : [defaultUser];
    return readableUsers.map((user) => ({ id: user.Id, name: user.Name, isDefault: user === defaultUser }));
  });
}
