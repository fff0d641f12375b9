import { defineService } from '../../model/service-definition';
import { createPiholeApi } from './api';
import { createDnsBlocker } from './dns-blocker';
import { loginInfoSchema } from './schemas';

export const piholeDefinition = defineService({
  type: 'pihole',
  displayName: 'Pi-hole',
  category: 'dnsBlocker',
  defaultPort: 80,
  authKinds: ['passwordOnly', 'none'],
  capabilities: ['dnsBlocker'],
  pathSegments: ['admin', 'api'],

  async probeIdentity(http) {
    await http.requestJson(loginInfoSchema, { path: '/api/info/login' });
    return {};
  },

  createAdapter(context) {
    const api = createPiholeApi(context);
    return { testConnection: async () => ({ version: await api.getVersion() }), dnsBlocker: createDnsBlocker(api) };
  },
});
