import type { Capabilities } from '@media-control/services/model/capabilities';
import type { Adapter } from '@media-control/services/model/service-definition';

import { createDownloadClient } from './capabilities/download-client';
import { createLibraryManager } from './capabilities/library-manager';
import { createMediaServer } from './capabilities/media-server';
import { createRequestManager } from './capabilities/request-manager';
import { createInitialState } from './create-initial-state';
import { advanceState } from './pipeline/advance-state';
import { JELLYFIN, QBITTORRENT, SEERR, TRANSMISSION, type SampleService } from './sample-services';
import { MANAGERS } from './scene/managers';
import type { SampleState } from './state/state';

/** Creates the adapter of each sample service, by service id. They share one new state and start no timer. */
export function createSampleAdapters({ getNowMs }: { getNowMs: () => number }): Map<string, Adapter> {
  const state = createInitialState(getNowMs());
  const adapters = new Map<string, Adapter>();

  function getState(): SampleState {
    advanceState(state, getNowMs());
    return state;
  }

  function addAdapter(service: SampleService, capabilities: Partial<Capabilities>): void {
    adapters.set(service.id, { ...capabilities, testConnection: async () => ({}) });
  }

  addAdapter(JELLYFIN, { mediaServer: createMediaServer(getState) });
  addAdapter(SEERR, { requestManager: createRequestManager(getState) });
  for (const manager of MANAGERS) {
    addAdapter(manager.service, { libraryManager: createLibraryManager(getState, manager) });
  }
  for (const client of [QBITTORRENT, TRANSMISSION]) {
    addAdapter(client, { downloadClient: createDownloadClient(getState, client.id) });
  }
  return adapters;
}
