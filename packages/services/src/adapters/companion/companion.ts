import { discoverySchema } from '@media-control/companion-protocol/discovery';
import { liveEventSchema } from '@media-control/companion-protocol/events';
import { deviceSchema } from '@media-control/companion-protocol/pairing';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import { updateJobListSchema } from '@media-control/companion-protocol/updates';
import { volumeListSchema, volumeSizeListSchema } from '@media-control/companion-protocol/volumes';

import { type HttpClient, LONG_TIMEOUT_MS } from '../../http/http-client';
import type { Companion, LiveEventStreamOptions } from '../../model/companion';
import { streamEvents } from './event-stream';

export function streamLiveEvents(http: HttpClient, { signal, onOpen, onEvent }: LiveEventStreamOptions): Promise<void> {
  return streamEvents(http, liveEventSchema, { path: API_PATHS.events, signal, onOpen, onEvent });
}

export function createCompanion(http: HttpClient): Companion {
  return {
    listPermissions: async () => (await http.requestJson(deviceSchema, { path: API_PATHS.device })).permissions,
    discoverServices: async () => (await http.requestJson(discoverySchema, { path: API_PATHS.services })).services,
    listVolumes: async () => (await http.requestJson(volumeListSchema, { path: API_PATHS.volumes })).volumes,
    listVolumeSizes: async () =>
      (await http.requestJson(volumeSizeListSchema, { path: API_PATHS.volumeSizes, timeoutMs: LONG_TIMEOUT_MS })).sizes,
    listUpdateJobs: async () => (await http.requestJson(updateJobListSchema, { path: API_PATHS.updateJobs })).jobs,
    streamEvents: (options) => streamLiveEvents(http, options),
    async revokeDevice() {
      await http.sendRequest({ method: 'DELETE', path: API_PATHS.device });
    },
  };
}
