import type { ContainerHost } from './container-host';
import type { DownloadClient } from './download-client';
import type { HostMonitor } from './host-monitor';
import type { LibraryManager } from './library-manager';
import type { MediaServer } from './media-server';
import type { RequestManager } from './request-manager';

export interface Capabilities {
  mediaServer: MediaServer;
  requestManager: RequestManager;
  libraryManager: LibraryManager;
  downloadClient: DownloadClient;
  hostMonitor: HostMonitor;
  containerHost: ContainerHost;
}

export type CapabilityName = keyof Capabilities;
