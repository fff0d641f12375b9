import { z } from '@media-control/tree-shaken/zod';

import { defineService } from '../../model/service-definition';
import { createStorageHost, fetchSummaries } from './storage-host';

export const scrutinyDefinition = defineService({
  type: 'scrutiny',
  displayName: 'Scrutiny',
  category: 'server',
  defaultPort: 8080,
  authKinds: ['none'],
  capabilities: ['storageHost'],
  pathSegments: ['web', 'api'],
  // The summary can take longer than a probe may, so it confirms the product in testConnection instead.
  probeIdentity: async (http) => {
    await http.requestJson(z.object({ success: z.literal(true) }), { path: '/api/health' });
    return {};
  },
  createAdapter: ({ http }) => ({
    testConnection: async () => {
      await fetchSummaries(http);
      return {};
    },
    storageHost: createStorageHost(http),
  }),
});
