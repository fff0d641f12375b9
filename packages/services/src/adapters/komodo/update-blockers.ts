import type { UpdateBlocker } from '../../model/container-host';
import { isAnonymousVolume, usesNetworkOf } from '../container-host/update-safety';
import type { ManagedContainer } from './managed-containers';
import type { KomodoContainer } from './schemas';

/** The agent that runs Komodo's commands on a server. */
const PERIPHERY_IMAGE_PATTERN = /(^|\/)komodo-periphery\b/;

export async function findUpdateBlocker(
  managedContainer: ManagedContainer,
  serverContainers: KomodoContainer[],
): Promise<UpdateBlocker | undefined> {
  const container = serverContainers.find(({ name }) => name === managedContainer.containerId);
  if (!container) {
    return undefined;
  }
  if (PERIPHERY_IMAGE_PATTERN.test(container.image)) {
    return 'carriesConnection';
  }
  if (container.volumes.some(isAnonymousVolume) && !(await managedContainer.keepsAnonymousVolumes())) {
    return 'anonymousVolumes';
  }
  const owner = { id: container.id, names: [container.name] };
  return serverContainers.some((other) => usesNetworkOf(other.network_mode, owner)) ? 'sharedNetwork' : undefined;
}
