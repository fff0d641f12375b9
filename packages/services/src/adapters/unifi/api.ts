import type { NetworkDevice } from '../../model/network-controller';

export interface Site {
  /** The site's segment in the paths of the API that listed it. */
  id: string;
  name?: string;
}

/** UniFi has one API for keys and an unrelated one for accounts. */
export interface UnifiApi {
  getVersion(): Promise<string | undefined>;
  listSites(): Promise<Site[]>;
  /** The ids are unique only within the site. */
  listSiteDevices(siteId: string): Promise<NetworkDevice[]>;
}
