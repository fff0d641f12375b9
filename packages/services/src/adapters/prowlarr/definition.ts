import { defineService } from '../../model/service-definition';
import { createServarrApi } from '../servarr/api';
import { probeServarrIdentity, SERVARR_PATH_SEGMENTS, testServarrConnection } from '../servarr/connection';
import { createIndexerManager } from './indexer-manager';

export const prowlarrDefinition = defineService({
  type: 'prowlarr',
  displayName: 'Prowlarr',
  category: 'mediaTool',
  defaultPort: 9696,
  authKinds: ['apiKey'],
  capabilities: ['indexerManager'],
  pathSegments: [...SERVARR_PATH_SEGMENTS, 'indexers', 'search', 'history'],
  probeIdentity: probeServarrIdentity,
  createAdapter(context) {
    const api = createServarrApi(context, '/api/v1');
    return { testConnection: () => testServarrConnection(api, 'Prowlarr'), indexerManager: createIndexerManager(api) };
  },
});
