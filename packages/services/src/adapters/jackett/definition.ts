import { ServiceError } from '../../http/service-error';
import { defineService } from '../../model/service-definition';
import { fetchConfiguredIndexers } from './api';
import { createIndexerManager } from './indexer-manager';

// Accepts the status as plain text or as JSON.
const HEALTH_PATTERN = /^OK$|"status":\s*"OK"/;

export const jackettDefinition = defineService({
  type: 'jackett',
  displayName: 'Jackett',
  category: 'mediaTool',
  defaultPort: 9117,
  authKinds: ['apiKey'],
  capabilities: ['indexerManager'],
  pathSegments: ['ui', 'api', 'health'],
  async probeIdentity(http) {
    const { text } = await http.sendRequest({ path: '/health' });
    if (!HEALTH_PATTERN.test(text)) {
      throw new ServiceError('invalidResponse', '/health did not return the status OK');
    }
    return {};
  },
  createAdapter({ http, credentials }) {
    const client = http.withDefaults({ query: { apikey: credentials.apiKey } });
    return {
      async testConnection() {
        await fetchConfiguredIndexers(client);
        return {};
      },
      indexerManager: createIndexerManager(client),
    };
  },
});
