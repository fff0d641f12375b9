import { z } from '@media-control/tree-shaken/zod';

import { createBasicAuthClient } from '../../http/basic-auth-client';
import { ServiceError } from '../../http/service-error';
import { defineService } from '../../model/service-definition';
import { mapMonitors } from './mapping';
import { isMetricsDocument, type MetricSample, parseMetrics } from './parse-metrics';

const entryPageSchema = z.object({ type: z.enum(['entryPage', 'statusPageMatchedDomain']) });

export const uptimeKumaDefinition = defineService({
  type: 'uptime-kuma',
  displayName: 'Uptime Kuma',
  category: 'monitoring',
  defaultPort: 3001,
  authKinds: ['apiKey', 'password', 'none'],
  capabilities: ['uptimeMonitor'],
  pathSegments: ['api', 'dashboard', 'metrics', 'settings', 'status'],

  async probeIdentity(http) {
    await http.requestJson(entryPageSchema, { path: '/api/entry-page' });
    return {};
  },

  createAdapter({ http, credentials: { apiKey, username, password } }) {
    const authenticatedHttp = createBasicAuthClient(http, { username, password: apiKey ?? password });

    // The Prometheus route is the only one that reports every monitor's status in all versions.
    async function fetchMetrics(): Promise<MetricSample[]> {
      const { path, status, text } = await authenticatedHttp.sendRequest({ path: '/metrics' });
      if (!isMetricsDocument(text)) {
        throw new ServiceError('invalidResponse', `The response to ${path} declares no metric`, { status });
      }
      return parseMetrics(text);
    }

    return {
      testConnection: async () => ({
        version: (await fetchMetrics()).find(({ name }) => name === 'app_version')?.labels.version,
      }),
      uptimeMonitor: { listMonitors: async () => mapMonitors(await fetchMetrics()) },
    };
  },
});
