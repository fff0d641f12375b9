import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import type { ContainerAction, ContainerHost } from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { createDockerApi } from './api';
import { createDockerEngine, createEngineOperations } from './engine';
import { listAllowedActions } from './lifecycle';

export const LOCAL_ENVIRONMENT_ID = 'local';
const PERMISSION_LIFETIME_MS = 10 * 60_000;

/** A bare Engine. It reports updates but applies none: a phone can be suspended between the steps of a recreation. */
export function createContainerHost(http: HttpClient): ContainerHost {
  const environmentId = LOCAL_ENVIRONMENT_ID;
  const engine = createDockerEngine({ api: createDockerApi(http), environmentId });
  const getCachedActions = createExpiringCache<ContainerAction[]>(PERMISSION_LIFETIME_MS);

  return {
    ...createEngineOperations(() => engine),
    async listContainers() {
      const allowedActions = await getCachedActions(environmentId, () => listAllowedActions(engine.api));
      return {
        environments: [{ id: environmentId, isReachable: true }],
        containers: await engine.listContainers(allowedActions),
      };
    },
    async listContainerUpdates() {
      const outdatedContainers = await engine.listOutdatedContainers();
      return outdatedContainers.map(({ details, blocker = 'noManager' }) => ({
        environmentId,
        containerId: details.Id,
        blocker,
      }));
    },
    updateContainer: ({ containerId }) =>
      Promise.reject(new ServiceError('forbidden', `A bare Engine cannot update container ${containerId}`)),
  };
}
