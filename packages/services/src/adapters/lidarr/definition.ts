import { defineService } from '../../model/service-definition';
import { createServarrApi } from '../servarr/api';
import { probeServarrIdentity, SERVARR_PATH_SEGMENTS, testServarrConnection } from '../servarr/connection';
import { createDownloadTracker } from './download-tracker';
import { createMusicManager } from './music-manager';

export const lidarrDefinition = defineService({
  type: 'lidarr',
  displayName: 'Lidarr',
  category: 'libraryManager',
  defaultPort: 8686,
  authKinds: ['apiKey'],
  capabilities: ['musicManager', 'downloadTracker'],
  pathSegments: [...SERVARR_PATH_SEGMENTS, 'artist', 'album', 'add', 'calendar', 'activity', 'wanted'],
  probeIdentity: probeServarrIdentity,
  createAdapter(context) {
    const api = createServarrApi(context, '/api/v1');
    return {
      testConnection: () => testServarrConnection(api, 'Lidarr'),
      imageHeaders: api.authHeaders,
      musicManager: createMusicManager(api),
      downloadTracker: createDownloadTracker(api),
    };
  },
});
