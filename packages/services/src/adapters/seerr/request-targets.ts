import { hasErrorKind } from '../../http/service-error';
import type { QualityProfile } from '../../model/library-manager';
import type { RequestTarget } from '../../model/request-manager';
import type { MediaType } from '../../model/title';
import type { SeerrApi } from './api';
import { serverDetailSchema, serverListSchema } from './schemas';

const PROFILES_TIMEOUT_MS = 5000;

const SERVER_LIST_PATHS: Record<MediaType, string> = { movie: '/api/v1/service/radarr', tv: '/api/v1/service/sonarr' };

/** Seerr asks the library manager for its profiles, and answers 500 or not at all when that server is down. */
async function listProfiles(api: SeerrApi, path: string): Promise<QualityProfile[]> {
  try {
    const { profiles } = await api.requestJson(serverDetailSchema, { path, timeoutMs: PROFILES_TIMEOUT_MS });
    return profiles;
  } catch (error) {
    if (hasErrorKind(error, 'rejected', 'timeout', 'unreachable')) {
      return [];
    }
    throw error;
  }
}

export async function listRequestTargets(api: SeerrApi, mediaType: MediaType): Promise<RequestTarget[]> {
  const path = SERVER_LIST_PATHS[mediaType];
  const servers = await api.requestJson(serverListSchema, { path });
  return Promise.all(
    servers.map(async (server) => ({
      serverId: server.id,
      name: server.name,
      is4k: server.is4k,
      isDefault: server.isDefault,
      defaultProfileId: server.activeProfileId,
      profiles: await listProfiles(api, `${path}/${server.id}`),
    })),
  );
}
