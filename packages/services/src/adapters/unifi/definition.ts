import { defineService } from '../../model/service-definition';
import { createAccountApi } from './account-api';
import { detectInstallation } from './identity';
import { createIntegrationApi } from './integration-api';
import { createNetworkController } from './network-controller';

export const unifiDefinition = defineService({
  type: 'unifi',
  displayName: 'UniFi',
  category: 'network',
  defaultPort: 443,
  tls: 'default',
  authKinds: ['apiKey', 'password'],
  capabilities: ['networkController'],
  pathSegments: ['api', 'login', 'manage', 'network', 'proxy'],

  async probeIdentity(http) {
    await detectInstallation(http);
    return {};
  },

  createAdapter(context) {
    const api = context.credentials.apiKey === undefined ? createAccountApi(context) : createIntegrationApi(context);
    return {
      testConnection: async () => ({ version: await api.getVersion() }),
      networkController: createNetworkController(api),
    };
  },
});
