import { flatMapAsync } from 'es-toolkit/array/flatMapAsync';

import type { NetworkController } from '../../model/network-controller';
import type { UnifiApi } from './api';

export function createNetworkController(api: UnifiApi): NetworkController {
  return {
    async listDevices() {
      const sites = await api.listSites();
      return flatMapAsync(sites, async (site) => {
        const devices = await api.listSiteDevices(site.id);
        const siteName = sites.length > 1 ? site.name : undefined;
        return devices.map((device) => ({ ...device, id: `${site.id}/${device.id}`, siteName }));
      });
    },
  };
}
