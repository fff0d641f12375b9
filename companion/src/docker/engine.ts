import { createDockerApi, fetchEngineVersion } from '@media-control/services/adapters/docker/api';
import { LOCAL_ENVIRONMENT_ID } from '@media-control/services/adapters/docker/container-host';
import { createDockerEngine, type DockerEngine } from '@media-control/services/adapters/docker/engine';
import type { EngineVersion } from '@media-control/services/adapters/docker/schemas';
import { createHttpClient } from '@media-control/services/http/http-client';
import type { HttpTransport } from '@media-control/services/http/http-transport';

const PING_TIMEOUT_MS = 2_000;

export interface Engine extends DockerEngine {
  fetchVersion(): Promise<EngineVersion>;
  isReachable(): Promise<boolean>;
}

export function connectEngine(transport: HttpTransport): Engine {
  const http = createHttpClient({ transport, baseUrl: 'http://docker' });
  return {
    ...createDockerEngine({ api: createDockerApi(http), environmentId: LOCAL_ENVIRONMENT_ID }),
    fetchVersion: () => fetchEngineVersion(http),
    isReachable: () =>
      http.sendRequest({ path: '/_ping', timeoutMs: PING_TIMEOUT_MS }).then(
        () => true,
        () => false,
      ),
  };
}
