import type { HttpClient } from '../../http/http-client';
import type { ContainerEnvironment, ContainerReference } from '../../model/container-host';
import type { AdapterContext } from '../../model/service-definition';
import {
  createDockerApi,
  type DockerApi,
  getContainerPath,
  ignoreErrorStatus,
  refineForbiddenError,
} from '../docker/api';
import { endpointsSchema, type PortainerUser, statusSchema, userSchema } from './schemas';

/** A local Engine, an agent and an Edge agent. The other types are Azure and Kubernetes. */
const DOCKER_ENDPOINT_TYPES = [1, 2, 4];
const ENDPOINT_STATUS_DOWN = 2;
// The response follows the image pull.
const RECREATE_TIMEOUT_MS = 15 * 60_000;

export interface PortainerApi {
  listEnvironments(): Promise<ContainerEnvironment[]>;
  /** Undefined on a version that lacks the route. */
  fetchCurrentUser(): Promise<PortainerUser | undefined>;
  createDockerApi(environmentId: string): DockerApi;
  recreateContainer(container: ContainerReference): Promise<void>;
}

export async function fetchStatus(http: HttpClient): Promise<{ version: string; instanceId: string }> {
  const { Version, InstanceID } = await http.requestJson(statusSchema, { path: '/api/system/status' });
  return { version: Version, instanceId: InstanceID };
}

export function createPortainerApi(context: AdapterContext): PortainerApi {
  const http = context.http.withDefaults({
    headers: { 'x-api-key': context.credentials.apiKey ?? '' },
    refineError: refineForbiddenError,
  });

  return {
    async listEnvironments() {
      // Without "limit" the list is not paged.
      const endpoints = await http.requestJson(endpointsSchema, {
        path: '/api/endpoints',
        query: { excludeSnapshots: true },
      });
      return endpoints
        .filter(({ Type }) => DOCKER_ENDPOINT_TYPES.includes(Type))
        .map(({ Id, Name, Status }) => ({ id: String(Id), name: Name, isReachable: Status !== ENDPOINT_STATUS_DOWN }));
    },
    fetchCurrentUser: () => http.requestJson(userSchema, { path: '/api/users/me' }).catch(ignoreErrorStatus),
    createDockerApi: (environmentId) =>
      createDockerApi(http.withPathPrefix(`/api/endpoints/${encodeURIComponent(environmentId)}/docker`)),
    async recreateContainer({ environmentId, containerId }) {
      await http.sendRequest({
        method: 'POST',
        path: `/api/docker/${encodeURIComponent(environmentId)}${getContainerPath(containerId)}/recreate`,
        json: { PullImage: true },
        requiresResponseBody: true,
        timeoutMs: RECREATE_TIMEOUT_MS,
      });
    },
  };
}
