import type {
  Container,
  ContainerInventory,
  ContainerUpdate,
  UpdateBlocker,
} from '@media-control/services/model/container-host';

export interface ContainerEntry {
  /** Made of the name, so it survives an update, which replaces the container's id. */
  key: string;
  container: Container;
  environmentName?: string;
  update?: ContainerUpdate;
}

export function getContainerKey({ environmentId, name }: Container): string {
  return `${environmentId}:${name}`;
}

export function createContainerEntries(
  { environments, containers }: ContainerInventory,
  updates: ContainerUpdate[] = [],
): ContainerEntry[] {
  const updatesByContainer = new Map(
    updates.map((update) => [`${update.environmentId}:${update.containerId}`, update]),
  );
  return containers.map((container) => ({
    key: getContainerKey(container),
    container,
    environmentName: environments.find(({ id }) => id === container.environmentId)?.name,
    update: updatesByContainer.get(`${container.environmentId}:${container.id}`),
  }));
}

export function getUpdateAvailability({ container, update }: ContainerEntry): UpdateBlocker | 'ready' | 'forbidden' {
  return update?.blocker ?? (container.allowedActions.includes('update') ? 'ready' : 'forbidden');
}

export function countEntries(entries: ContainerEntry[]): {
  runningCount: number;
  updateCount: number;
  totalCount: number;
} {
  return {
    runningCount: entries.filter(({ container }) => container.state === 'running').length,
    updateCount: entries.filter(({ update }) => update).length,
    totalCount: entries.length,
  };
}
