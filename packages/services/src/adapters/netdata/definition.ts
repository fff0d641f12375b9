import { defineService } from '../../model/service-definition';
import { createNetdataApi, fetchAgentInfo } from './api';
import { createHostMonitor, LATEST_WINDOW } from './host-monitor';

export const netdataDefinition = defineService({
  type: 'netdata',
  displayName: 'Netdata',
  category: 'monitoring',
  defaultPort: 19999,
  authKinds: ['none', 'token'],
  capabilities: ['hostMonitor'],
  pathSegments: ['api', 'spaces', 'v1', 'v2', 'v3'],
  probeIdentity: async (http) => ({ instanceId: (await fetchAgentInfo(http)).machineId }),

  createAdapter(context) {
    const api = createNetdataApi(context);
    return {
      async testConnection() {
        // The agent's info is public even when its data is protected.
        await api.readChart('system.uptime', LATEST_WINDOW);
        return { version: (await api.getAgentInfo()).version?.replace(/^v/, '') };
      },
      hostMonitor: createHostMonitor(api),
    };
  },
});
