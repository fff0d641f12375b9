import type { ClientType } from './clients';

/** Maps a glob pattern of "METHOD /path" to the real server's response. */
type ResponsesByRequest = Record<string, string>;

const SEERR: ResponsesByRequest = {
  'DELETE /api/v1/request/*': '204',
  'POST /api/v1/user/*/settings/password': '204',
};

const DOCKER_ENGINE: ResponsesByRequest = { 'POST /v*/containers/*/{start,stop,restart}': '204' };

/** The writes whose real response reports no result in its body. An empty 2xx response confirms these and no others. */
export const STATUS_ONLY_WRITES: Partial<Record<ClientType, ResponsesByRequest>> = {
  jellyfin: {
    'POST /Sessions/Playing/Stopped': '204',
    'DELETE /Videos/ActiveEncodings': '204',
    'POST /Users/*/Policy': '204',
    'DELETE /Users/*': '204',
  },
  emby: {
    'POST /emby/Sessions/Playing/Stopped': 'empty 200',
    'DELETE /emby/Videos/ActiveEncodings': '200 with an undocumented body',
    'POST /emby/Users/*/Items/*/UserData': 'empty 200',
    'POST /emby/Users/*/Policy': 'empty 200',
  },
  plex: { 'PUT /:/scrobble': 'empty 200', 'DELETE /api/servers/*/shared_servers/*': 'empty 200' },
  seerr: SEERR,
  overseerr: SEERR,
  jellyseerr: SEERR,
  radarr: { 'DELETE /api/v3/{movie,queue}/*': 'empty 200' },
  sonarr: { 'DELETE /api/v3/{series,queue}/*': 'empty 200' },
  lidarr: { 'DELETE /api/v1/queue/*': 'empty 200' },
  prowlarr: { 'POST /api/v1/indexer/test': '200 with "{}", which Radarr 7 has changed to 204 in the same code' },
  bazarr: { 'PATCH /api/episodes/subtitles': '204' },
  qbittorrent: {
    'POST /api/v2/auth/login': '204 from version 5.2',
    'POST /api/v2/torrents/{stop,start,delete,setCategory,reannounce,recheck}': 'empty 200 or 204',
    'POST /api/v2/transfer/setDownloadLimit': 'empty 200 or 204',
  },
  audiobookshelf: { 'PATCH /api/me/progress/*': '200 with the status text' },
  komga: { 'PATCH /api/v1/books/*/read-progress': '204' },
  kavita: { 'POST /api/Reader/mark-read': 'empty 200' },
  docker: DOCKER_ENGINE,
  podman: DOCKER_ENGINE,
  portainer: { 'POST /api/endpoints/*/docker/v*/containers/*/{start,stop,restart}': '204' },
  'adguard-home': { 'POST /control/{login,protection}': '200 with an undocumented "OK"' },
  companion: {
    'POST /api/v1/containers/*/{start,stop,restart}': '204',
    'DELETE /api/v1/device': '204',
    'POST /api/v1/alerts/test': '204',
    'DELETE /api/v1/alerts/subscription': '204',
    'PUT /api/v1/sync': '204',
  },
  webdav: { 'PUT /*.json': '200, 201 or 204' },
};
