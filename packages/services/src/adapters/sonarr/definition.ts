import { defineService } from '../../model/service-definition';
import { createServarrApi } from '../servarr/api';
import { probeServarrIdentity, SERVARR_PATH_SEGMENTS, testServarrConnection } from '../servarr/connection';
import { createSonarrLibraryManager } from './library-manager';

export const sonarrDefinition = defineService({
  type: 'sonarr',
  displayName: 'Sonarr',
  category: 'libraryManager',
  defaultPort: 8989,
  authKinds: ['apiKey'],
  capabilities: ['libraryManager', 'downloadTracker'],
  mediaType: 'tv',
  pathSegments: [...SERVARR_PATH_SEGMENTS, 'series', 'add', 'calendar', 'activity', 'wanted'],
  probeIdentity: probeServarrIdentity,
  createAdapter(context) {
    const api = createServarrApi(context, '/api/v3');
    const libraryManager = createSonarrLibraryManager(api);
    return {
      testConnection: () => testServarrConnection(api, 'Sonarr'),
      imageHeaders: api.authHeaders,
      libraryManager,
      downloadTracker: libraryManager,
    };
  },
});
