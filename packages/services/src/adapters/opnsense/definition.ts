import { defineService } from '../../model/service-definition';
import { createOpnsenseApi } from './api';
import { mapDevices } from './mapping';
import { refusalSchema } from './schemas';

export const opnsenseDefinition = defineService({
  type: 'opnsense',
  displayName: 'OPNsense',
  category: 'network',
  defaultPort: 443,
  tls: 'default',
  authKinds: ['keyAndSecret'],
  capabilities: ['networkController'],
  pathSegments: ['api', 'ui', 'index.php'],

  async probeIdentity(http) {
    // Without an Authorization header OPNsense redirects to its login page, as a proxy would.
    // A header without a key gets a JSON refusal, and is not logged as a failed login.
    await http.requestJson(refusalSchema, {
      path: '/api/diagnostics/interface/get_arp',
      headers: { authorization: 'Basic' },
      isExpectedResponse: ({ status, text }) => status === 401 && text.includes('"Authentication Failed"'),
    });
    return {};
  },

  createAdapter(context) {
    const api = createOpnsenseApi(context);
    return {
      async testConnection() {
        // The ARP table is the only privilege that the key must have.
        await api.listArpEntries();
        return { version: await api.getVersion() };
      },
      networkController: {
        async listDevices() {
          const [arpEntries, leases] = await Promise.all([api.listArpEntries(), api.listLeases()]);
          return mapDevices(arpEntries, leases);
        },
      },
    };
  },
});
