import { type DockerApi, getContainerPath } from '@media-control/services/adapters/docker/api';
import type { HttpRequest } from '@media-control/services/http/http-request';
import { ServiceError } from '@media-control/services/http/service-error';
import { z } from '@media-control/tree-shaken/zod';

import { addEngineMessage, ignoreNotFound } from '../docker/engine-errors';
import { parseImageReference } from '../docker/image-reference';
import { streamJsonLines } from '../docker/json-lines';
import type { NetworkAttachment } from './restore-point';

const PULL_TIMEOUT_MS = 60 * 60_000;

const COMMAND_DEFAULTS: Omit<HttpRequest, 'path'> = {
  method: 'POST',
  // A stop lasts as long as the container's grace period, which can be minutes for a database.
  timeoutMs: 15 * 60_000,
  refineError: addEngineMessage,
  // Start and stop answer 304 when there is nothing to do.
  isExpectedResponse: ({ status }) => status === 304,
};

const pullProgressSchema = z.object({ errorDetail: z.object({ message: z.string() }).optional() });
const creationResultSchema = z.object({ Id: z.string() });

async function sendCommand(api: DockerApi, request: HttpRequest): Promise<void> {
  await api.sendRequest({ ...COMMAND_DEFAULTS, ...request });
}

export async function pullImage(api: DockerApi, reference: string, shutdownSignal: AbortSignal): Promise<void> {
  const signal = AbortSignal.any([shutdownSignal, AbortSignal.timeout(PULL_TIMEOUT_MS)]);
  const { repository, tag } = parseImageReference(reference);
  await streamJsonLines(api, pullProgressSchema, {
    ...COMMAND_DEFAULTS,
    path: '/images/create',
    // Without `tag` the Engine pulls every tag of the repository.
    query: { fromImage: repository, tag },
    signal,
    // A failure after the first byte arrives inside a response with status 200.
    onMessage({ errorDetail }) {
      if (errorDetail) {
        throw new ServiceError('rejected', errorDetail.message);
      }
    },
  });
  signal.throwIfAborted();
}

/** Returns the new container's id. */
export async function createContainer(api: DockerApi, name: string, creationRequest: object): Promise<string> {
  const { Id } = await api.requestJson(creationResultSchema, {
    ...COMMAND_DEFAULTS,
    path: '/containers/create',
    query: { name },
    json: creationRequest,
  });
  return Id;
}

export function startContainer(api: DockerApi, containerId: string): Promise<void> {
  return sendCommand(api, { path: `${getContainerPath(containerId)}/start` });
}

export function stopContainer(api: DockerApi, containerId: string): Promise<void> {
  return sendCommand(api, { path: `${getContainerPath(containerId)}/stop` });
}

export function renameContainer(api: DockerApi, containerId: string, name: string): Promise<void> {
  return sendCommand(api, { path: `${getContainerPath(containerId)}/rename`, query: { name } });
}

/** Keeps the container's volumes. Succeeds when the container does not exist. */
export async function deleteContainer(api: DockerApi, containerId: string): Promise<void> {
  await sendCommand(api, { method: 'DELETE', path: getContainerPath(containerId) }).catch(ignoreNotFound);
}

export async function connectNetworks(
  api: DockerApi,
  containerId: string,
  attachments: NetworkAttachment[],
): Promise<void> {
  for (const { networkName, settings } of attachments) {
    await sendCommand(api, {
      path: `/networks/${encodeURIComponent(networkName)}/connect`,
      json: { Container: containerId, EndpointConfig: settings },
    });
  }
}

export async function disconnectNetworks(
  api: DockerApi,
  containerId: string,
  attachments: NetworkAttachment[],
): Promise<void> {
  for (const { networkName } of attachments) {
    await sendCommand(api, {
      path: `/networks/${encodeURIComponent(networkName)}/disconnect`,
      json: { Container: containerId, Force: true },
    });
  }
}
