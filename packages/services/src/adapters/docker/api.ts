import { clamp } from 'es-toolkit/math/clamp';

import type { HttpClient } from '../../http/http-client';
import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { createExpiringCache } from '../container-host/expiring-cache';
import {
  type ContainerDetails,
  containerDetailsSchema,
  containerSummariesSchema,
  type ContainerSummary,
  type EngineVersion,
  versionSchema,
} from './schemas';

const PREFERRED_MINOR_VERSION = 44;
// An upgraded Engine may refuse the version that was negotiated before.
const NEGOTIATION_LIFETIME_MS = 5 * 60_000;
const SOCKET_PROXY_REFUSAL = 'forbidden by administrative rules';

/** The request methods add the negotiated `/v1.xx` prefix to the path. */
export interface DockerApi extends Pick<HttpClient, 'sendRequest' | 'requestJson' | 'streamBody'> {
  listContainers(): Promise<ContainerSummary[]>;
  inspectContainer(containerId: string): Promise<ContainerDetails>;
}

/** The Engine has no credential, so 403 comes from a socket proxy, an authorisation plugin or Portainer's access control. */
export function refineForbiddenError(error: ServiceError, { path, status, text }: HttpResponse): ServiceError {
  return status === 403 && (error.kind === 'unauthorised' || text.includes(SOCKET_PROXY_REFUSAL))
    ? new ServiceError('forbidden', `${path} is not allowed`, { status })
    : error;
}

/**
 * A rejection handler that turns an error status or an unusable body into undefined.
 * A connection failure or a proxy's sign-in page is thrown again.
 */
export function ignoreErrorStatus(error: unknown): undefined {
  if (error instanceof ServiceError && (error.kind === 'invalidResponse' || (error.details.status ?? 0) >= 400)) {
    return undefined;
  }
  throw error;
}

export function getContainerPath(containerId: string): string {
  return `/containers/${encodeURIComponent(containerId)}`;
}

export function fetchEngineVersion(http: HttpClient): Promise<EngineVersion> {
  return http.requestJson(versionSchema, { path: '/version', refineError: refineForbiddenError });
}

export function createDockerApi(http: HttpClient): DockerApi {
  const getCachedClient = createExpiringCache<HttpClient>(NEGOTIATION_LIFETIME_MS);

  function getVersionedClient(): Promise<HttpClient> {
    return getCachedClient(http.baseUrl, async () => {
      const { minMinorVersion, maxMinorVersion } = await fetchEngineVersion(http);
      const minorVersion = clamp(PREFERRED_MINOR_VERSION, minMinorVersion, maxMinorVersion);
      return http.withPathPrefix(`/v1.${minorVersion}`).withDefaults({ refineError: refineForbiddenError });
    });
  }

  const requestJson: DockerApi['requestJson'] = async (schema, request) =>
    (await getVersionedClient()).requestJson(schema, request);

  return {
    requestJson,
    sendRequest: async (request) => (await getVersionedClient()).sendRequest(request),
    streamBody: async (request) => (await getVersionedClient()).streamBody(request),
    listContainers: () => requestJson(containerSummariesSchema, { path: '/containers/json', query: { all: true } }),
    inspectContainer: (containerId) =>
      requestJson(containerDetailsSchema, { path: `${getContainerPath(containerId)}/json` }),
  };
}
