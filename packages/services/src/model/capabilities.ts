import type { AlertRelay } from './alerts';
import type { Companion } from './companion';
import type { ContainerHost } from './container-host';
import type { DnsBlocker } from './dns-blocker';
import type { DownloadClient } from './download-client';
import type { HostMonitor } from './host-monitor';
import type { Hypervisor } from './hypervisor';
import type { LibraryManager } from './library-manager';
import type { MediaServer } from './media-server';
import type { MemberAccounts } from './member-accounts';
import type { NetworkController } from './network-controller';
import type { RemoteShell } from './remote-shell';
import type { RequestManager } from './request-manager';
import type { SmartHome } from './smart-home';
import type { StorageHost } from './storage-host';
import type { SyncStore } from './sync-store';
import type { UptimeMonitor } from './uptime-monitor';

export interface Capabilities {
  mediaServer: MediaServer;
  requestManager: RequestManager;
  memberAccounts: MemberAccounts;
  libraryManager: LibraryManager;
  downloadClient: DownloadClient;
  hostMonitor: HostMonitor;
  uptimeMonitor: UptimeMonitor;
  smartHome: SmartHome;
  containerHost: ContainerHost;
  companion: Companion;
  syncStore: SyncStore;
  hypervisor: Hypervisor;
  storageHost: StorageHost;
  dnsBlocker: DnsBlocker;
  networkController: NetworkController;
  alertRelay: AlertRelay;
  remoteShell: RemoteShell;
}

export type CapabilityName = keyof Capabilities;
