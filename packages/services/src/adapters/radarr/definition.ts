import { defineService } from '../../model/service-definition';
import { createServarrApi } from '../servarr/api';
import { probeServarrIdentity, SERVARR_PATH_SEGMENTS, testServarrConnection } from '../servarr/connection';
import { createRadarrLibraryManager } from './library-manager';

export const radarrDefinition = defineService({
  type: 'radarr',
  displayName: 'Radarr',
  category: 'libraryManager',
  defaultPort: 7878,
  authKinds: ['apiKey'],
  capabilities: ['libraryManager', 'downloadTracker'],
  mediaType: 'movie',
  pathSegments: [...SERVARR_PATH_SEGMENTS, 'movie', 'add', 'collections', 'calendar', 'activity', 'wanted'],
  probeIdentity: probeServarrIdentity,
  createAdapter(context) {
    const api = createServarrApi(context, '/api/v3');
    const libraryManager = createRadarrLibraryManager(api);
    return {
      testConnection: () => testServarrConnection(api, 'Radarr'),
      imageHeaders: api.authHeaders,
      libraryManager,
      downloadTracker: libraryManager,
    };
  },
});
