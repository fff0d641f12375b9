import type { Capabilities } from '@media-control/services/model/capabilities';
import type { Adapter } from '@media-control/services/model/service-definition';

import { createBookLibrary } from './capabilities/book-library';
import { createDownloadClient } from './capabilities/download-client';
import { createEmby } from './capabilities/emby';
import { createLibraryManager } from './capabilities/library-manager';
import { createMediaServer } from './capabilities/media-server';
import { createMemberAccounts } from './capabilities/member-accounts';
import { createPhotoLibrary } from './capabilities/photo-library';
import { createSeerr } from './capabilities/seerr';
import { createInitialState } from './create-initial-state';
import { createAlertRelay } from './infrastructure/alert-relay';
import { createCompanion } from './infrastructure/containers/companion';
import { createDnsBlocker, PRIMARY_DNS_STATS, SECONDARY_DNS_STATS } from './infrastructure/dns-blocker';
import { ATLAS, createHostMonitor } from './infrastructure/host-monitor';
import { CLUSTER_GUESTS, CLUSTER_NODES, createHypervisor, NAS_GUESTS } from './infrastructure/hypervisor';
import { createNetworkController } from './infrastructure/network-controller';
import { createRemoteShell } from './infrastructure/shell/remote-shell';
import { createSmartHome } from './infrastructure/smart-home';
import { CLUSTER_STORAGE, createStorageHost, NAS_HOST, NAS_STORAGE } from './infrastructure/storage-host';
import { createUptimeMonitor } from './infrastructure/uptime-monitor';
import { createIndexerManager } from './media-tools/indexer-manager';
import { createMusicManager } from './media-tools/music-manager';
import { createSubtitleManager } from './media-tools/subtitle-manager';
import { createWatchTracker } from './media-tools/watch-tracker';
import { advanceState } from './pipeline/advance-state';
import {
  ADGUARD_HOME,
  AUDIOBOOKSHELF,
  BAZARR,
  COMPANION,
  EMBY,
  HOME_ASSISTANT,
  IMMICH,
  JELLYFIN,
  KOMGA,
  LIDARR,
  NETDATA,
  PIHOLE,
  PROWLARR,
  PROXMOX,
  QBITTORRENT,
  SEERR,
  SSH,
  TAUTULLI,
  TRANSMISSION,
  TRUENAS,
  UNIFI,
  UPTIME_KUMA,
  type SampleService,
} from './sample-services';
import { MANAGERS } from './scene/managers';
import type { SampleState } from './state/state';

interface SampleContext {
  getNowMs: () => number;
  /** Returns a name only in family mode. */
  getMemberName?: () => string | undefined;
}

/** Creates the adapter of each sample service, by service id. They share one new state, and only an open stream has a timer. */
export function createSampleAdapters({ getNowMs, getMemberName }: SampleContext): Map<string, Adapter> {
  const state = createInitialState(getNowMs());
  const adapters = new Map<string, Adapter>();

  function getState(): SampleState {
    advanceState(state, getNowMs());
    return state;
  }

  function addAdapter(service: SampleService, capabilities: Partial<Capabilities>): void {
    adapters.set(service.id, { ...capabilities, testConnection: async () => ({}) });
  }

  const mediaServer = createMediaServer(getState);
  addAdapter(JELLYFIN, { mediaServer, memberAccounts: createMemberAccounts() });
  addAdapter(EMBY, createEmby(getState));
  addAdapter(SEERR, createSeerr(getState, getMemberName));
  for (const manager of MANAGERS) {
    const libraryManager = createLibraryManager(getState, manager);
    addAdapter(manager.service, { libraryManager, downloadTracker: libraryManager });
  }
  for (const client of [QBITTORRENT, TRANSMISSION]) {
    addAdapter(client, { downloadClient: createDownloadClient(getState, client.id) });
  }
  addAdapter(COMPANION, { ...createCompanion(getNowMs), alertRelay: createAlertRelay(getNowMs) });
  addAdapter(NETDATA, { hostMonitor: createHostMonitor(getNowMs, [ATLAS]) });
  addAdapter(HOME_ASSISTANT, { smartHome: createSmartHome(getNowMs) });
  addAdapter(UPTIME_KUMA, { uptimeMonitor: createUptimeMonitor(getNowMs) });
  addAdapter(PROXMOX, {
    hypervisor: createHypervisor(getNowMs, CLUSTER_GUESTS),
    storageHost: createStorageHost(getNowMs, CLUSTER_STORAGE),
    hostMonitor: createHostMonitor(getNowMs, CLUSTER_NODES),
  });
  addAdapter(TRUENAS, {
    hypervisor: createHypervisor(getNowMs, NAS_GUESTS),
    storageHost: createStorageHost(getNowMs, NAS_STORAGE),
    hostMonitor: createHostMonitor(getNowMs, [NAS_HOST]),
  });
  addAdapter(PIHOLE, { dnsBlocker: createDnsBlocker(getNowMs, PRIMARY_DNS_STATS) });
  addAdapter(ADGUARD_HOME, { dnsBlocker: createDnsBlocker(getNowMs, SECONDARY_DNS_STATS) });
  addAdapter(UNIFI, { networkController: createNetworkController(getNowMs) });
  addAdapter(LIDARR, createMusicManager(getNowMs));
  addAdapter(PROWLARR, { indexerManager: createIndexerManager(getNowMs) });
  addAdapter(BAZARR, { subtitleManager: createSubtitleManager() });
  addAdapter(TAUTULLI, { watchTracker: createWatchTracker(getNowMs, mediaServer) });
  addAdapter(SSH, { remoteShell: createRemoteShell() });
  addAdapter(AUDIOBOOKSHELF, { bookLibrary: createBookLibrary('audiobooks') });
  addAdapter(KOMGA, { bookLibrary: createBookLibrary('comics') });
  addAdapter(IMMICH, { photoLibrary: createPhotoLibrary(getNowMs) });
  return adapters;
}
