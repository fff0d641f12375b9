import { createExpiringCache } from '@media-control/services/adapters/container-host/expiring-cache';
import { LOCAL_ENVIRONMENT_ID } from '@media-control/services/adapters/docker/container-host';
import type { ContainerDetails } from '@media-control/services/adapters/docker/schemas';
import { findUpdateBlocker } from '@media-control/services/adapters/docker/update-blockers';
import type { ContainerUpdate } from '@media-control/services/model/container-host';

import type { Engine } from '../docker/engine';
import { getShortId, inspectImage } from '../docker/inspection';
import { ApiError } from '../http/api-error';

/** The companion's image has this label, and the owner may add it to any container that the companion depends on. */
export const CONNECTION_LABEL = 'media-control.carries-connection';
const UPDATE_LIST_LIFETIME_MS = 10 * 60_000;

export interface ConnectionHostnames {
  /** Inside a container this is its short id, unless the owner has set another. */
  ownHostname?: string;
  /** The host of a TCP `DOCKER_HOST`, which is usually a socket proxy's container or Compose service. */
  engineHostname?: string;
}

export interface UpdateChecker {
  listUpdates(): Promise<ContainerUpdate[]>;
  /** Throws `updateBlocked` when recreating the container is unsafe. */
  assertUpdatable(container: ContainerDetails): Promise<void>;
}

/** Stopping such a container would cut the companion off from the Engine in the middle of the update. */
function carriesConnection({ Id, Name, Config }: ContainerDetails, hostnames: ConnectionHostnames): boolean {
  const { ownHostname, engineHostname } = hostnames;
  const isEngineProxy =
    engineHostname !== undefined && [Name, Config.Labels['com.docker.compose.service']].includes(engineHostname);
  return Config.Labels[CONNECTION_LABEL] === 'true' || getShortId(Id) === ownHostname || isEngineProxy;
}

export function createUpdateChecker(engine: Engine, hostnames: ConnectionHostnames): UpdateChecker {
  const getCachedUpdates = createExpiringCache<ContainerUpdate[]>(UPDATE_LIST_LIFETIME_MS);

  async function detectUpdates(): Promise<ContainerUpdate[]> {
    const outdatedContainers = await engine.listOutdatedContainers();
    return outdatedContainers.map(({ details, blocker }) => ({
      environmentId: LOCAL_ENVIRONMENT_ID,
      containerId: details.Id,
      blocker: carriesConnection(details, hostnames) ? 'carriesConnection' : blocker,
    }));
  }

  return {
    async listUpdates() {
      // Detection takes two requests per container, so its result is reused while the set of containers is the same.
      const containerIds = (await engine.api.listContainers()).map(({ Id }) => getShortId(Id));
      return getCachedUpdates(containerIds.sort().join(), detectUpdates);
    },
    async assertUpdatable(container) {
      const { Name, Config } = container;
      const blocker = carriesConnection(container, hostnames)
        ? 'carriesConnection'
        : findUpdateBlocker(container, await engine.api.listContainers());
      if (blocker) {
        throw new ApiError('updateBlocked', `Container ${Name} has the update blocker ${blocker}`);
      }
      if (Config.Image.includes('sha256:')) {
        throw new ApiError('updateBlocked', `Image ${Config.Image} is pinned by digest`);
      }
      // Pulling the name of a local build would replace it with a third party's image of that name.
      const { RepoDigests } = await inspectImage(engine.api, container.Image);
      if (RepoDigests.length === 0) {
        throw new ApiError('updateBlocked', `Image ${Config.Image} was built locally`);
      }
    },
  };
}
