/** Each comment gives the method, the required permission, and the schemas of the request and the response. */
export const API_PATHS = {
  /** GET, public: `healthSchema`. */
  health: '/health',
  /** POST, public: `pairingPreviewRequestSchema` to `pairingPreviewSchema`. */
  pairingPreview: '/api/v1/pairing/preview',
  /** POST, public: `pairingRequestSchema` to `pairingResultSchema`. */
  pairing: '/api/v1/pairing',
  /** GET, any device: `deviceSchema`. DELETE revokes the calling device. */
  device: '/api/v1/device',
  /** GET, `discovery`: `discoverySchema`. */
  services: '/api/v1/services',
  /** GET, `view`: `inventorySchema`. */
  containers: '/api/v1/containers',
  /** POST, `view`: `statsRequestSchema` to `statsListSchema`. */
  containerStats: '/api/v1/container-stats',
  /** GET, `view`: `volumeListSchema`. */
  volumes: '/api/v1/volumes',
  /** GET, `view`: `volumeSizeListSchema`. */
  volumeSizes: '/api/v1/volume-sizes',
  /** GET, `view`: `updateListSchema`. */
  updates: '/api/v1/updates',
  /** GET, `view`: `updateJobListSchema`. */
  updateJobs: '/api/v1/update-jobs',
  /** GET, `view`: a stream of `liveEventSchema`. */
  events: '/api/v1/events',
  /** GET, `sync`: the opaque blob and its ETag. PUT replaces it, and requires `If-Match` or `If-None-Match: *`. */
  syncBlob: '/api/v1/sync',
} as const;

/**
 * - `start`, `stop`, `restart`: POST, `control`: status 204 when the Engine has finished.
 * - `update`: POST, `updates`: status 202 with `updateJobSchema`.
 * - `logs`: GET, `logs`: `logQuerySchema` to a stream of `logEventSchema`.
 */
export type ContainerEndpoint = 'start' | 'stop' | 'restart' | 'update' | 'logs';

export function getContainerEndpointPath(containerId: string, endpoint: ContainerEndpoint): string {
  return `${API_PATHS.containers}/${encodeURIComponent(containerId)}/${endpoint}`;
}

/** GET, `view`: `updateJobSchema`. */
export function getUpdateJobPath(jobId: string): string {
  return `${API_PATHS.updateJobs}/${encodeURIComponent(jobId)}`;
}
