import type { DownloadClient } from './download-client';
import type { LibraryManager } from './library-manager';
import type { MediaServer } from './media-server';
import type { RequestManager } from './request-manager';

export interface Capabilities {
  mediaServer: MediaServer;
  requestManager: RequestManager;
  libraryManager: LibraryManager;
  downloadClient: DownloadClient;
}

export type CapabilityName = keyof Capabilities;
