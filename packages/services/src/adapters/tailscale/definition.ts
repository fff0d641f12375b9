import type { NetworkDevice } from '../../model/network-controller';
import { defineService } from '../../model/service-definition';
import { mapDevice } from './mapping';
import { deviceListSchema } from './schemas';

/** The tailnet "-" is the one that owns the token. */
const DEVICES_PATH = '/api/v2/tailnet/-/devices';

export const tailscaleDefinition = defineService({
  type: 'tailscale',
  displayName: 'Tailscale',
  category: 'network',
  fixedUrl: 'https://api.tailscale.com',
  defaultPort: 443,
  authKinds: ['token'],
  capabilities: ['networkController'],
  pathSegments: ['api'],

  async probeIdentity(http) {
    // The certificate identifies the fixed host, so a refusal is enough to show that it is reachable.
    await http.sendRequest({ path: DEVICES_PATH, isExpectedResponse: ({ status }) => status >= 400 && status < 500 });
    return {};
  },

  createAdapter({ http, credentials: { token = '' } }) {
    async function listDevices(): Promise<NetworkDevice[]> {
      const headers = { authorization: `Bearer ${token}` };
      const { devices } = await http.requestJson(deviceListSchema, { path: DEVICES_PATH, headers });
      return devices.map(mapDevice);
    }

    return {
      async testConnection() {
        await listDevices();
        return {};
      },
      networkController: { listDevices },
    };
  },
});
