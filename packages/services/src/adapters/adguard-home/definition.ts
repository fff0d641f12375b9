import { defineService } from '../../model/service-definition';
import { createAdguardApi } from './api';
import { createDnsBlocker } from './dns-blocker';
import { probeIdentity } from './identity';
import { statusSchema } from './schemas';

export const adguardHomeDefinition = defineService({
  type: 'adguard-home',
  displayName: 'AdGuard Home',
  category: 'dnsBlocker',
  defaultPort: 80,
  authKinds: ['password', 'none'],
  capabilities: ['dnsBlocker'],
  pathSegments: ['control', 'login.html'],
  probeIdentity,
  createAdapter(context) {
    const api = createAdguardApi(context);
    return {
      async testConnection() {
        const { version } = await api.requestJson(statusSchema, { path: '/control/status' });
        return { version };
      },
      dnsBlocker: createDnsBlocker(api),
    };
  },
});
