import { memoize } from 'es-toolkit/function/memoize';

import { ServiceError } from '../../http/service-error';
import type { ContainerHost, UpdateBlocker } from '../../model/container-host';
import { createExpiringCache } from '../container-host/expiring-cache';
import { readEnvironments } from '../container-host/read-environments';
import { createDockerEngine, createEngineOperations } from '../docker/engine';
import type { ContainerDetails } from '../docker/schemas';
import { findUpdateBlocker, hasAnonymousVolumes } from '../docker/update-blockers';
import type { PortainerApi } from './api';
import { getAllowedActions } from './permissions';
import type { PortainerUser } from './schemas';

const USER_LIFETIME_MS = 10 * 60_000;
const PORTAINER_IMAGE_PATTERN = /(^|\/)portainer\/(portainer|agent)/;

/** Portainer copies the configuration unchanged, and stops the old container before it creates the new one. */
function findRecreateBlocker(details: ContainerDetails): UpdateBlocker | undefined {
  if (PORTAINER_IMAGE_PATTERN.test(details.Config.Image)) {
    return 'carriesConnection';
  }
  return hasAnonymousVolumes(details) ? 'anonymousVolumes' : undefined;
}

export function createContainerHost(api: PortainerApi): ContainerHost {
  const getEngine = memoize((environmentId: string) =>
    createDockerEngine({ api: api.createDockerApi(environmentId), environmentId }),
  );
  const getCachedUser = createExpiringCache<PortainerUser | undefined>(USER_LIFETIME_MS);

  return {
    ...createEngineOperations(getEngine),
    async listContainers() {
      const listedEnvironments = await api.listEnvironments();
      const user = await getCachedUser('currentUser', () => api.fetchCurrentUser());
      const { environments, rows } = await readEnvironments(listedEnvironments, (environmentId) =>
        getEngine(environmentId).listContainers(getAllowedActions(user, environmentId)),
      );
      return { environments, containers: rows };
    },
    async listContainerUpdates() {
      const { rows } = await readEnvironments(await api.listEnvironments(), async (environmentId) => {
        const outdatedContainers = await getEngine(environmentId).listOutdatedContainers();
        return outdatedContainers.map(({ details, blocker }) => ({
          environmentId,
          containerId: details.Id,
          blocker: blocker ?? findRecreateBlocker(details),
        }));
      });
      return rows;
    },
    async updateContainer(container) {
      const dockerApi = getEngine(container.environmentId).api;
      const details = await dockerApi.inspectContainer(container.containerId);
      const blocker = findUpdateBlocker(details, await dockerApi.listContainers()) ?? findRecreateBlocker(details);
      if (blocker) {
        throw new ServiceError('rejected', `Container ${container.containerId} has the update blocker ${blocker}`);
      }
      await api.recreateContainer(container);
    },
  };
}
