import { defineService } from '../../model/service-definition';
import { createGlancesApi } from './api';
import { createHostMonitor } from './host-monitor';
import { detectVersion } from './identity';

export const glancesDefinition = defineService({
  type: 'glances',
  displayName: 'Glances',
  category: 'monitoring',
  defaultPort: 61208,
  authKinds: ['none', 'password'],
  capabilities: ['hostMonitor'],
  pathSegments: ['api', 'docs'],

  async probeIdentity(http) {
    await detectVersion(http);
    return {};
  },

  createAdapter(context) {
    const api = createGlancesApi(context);
    return {
      testConnection: async () => ({ version: (await api.fetchServerInfo()).version }),
      hostMonitor: createHostMonitor(api),
    };
  },
});
