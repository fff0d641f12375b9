import { type Container, type ContainerAction, type ContainerStats, getReferenceKey } from '../../model/container-host';
import { parseStatsText } from '../container-host/stats-text';
import { mapContainerState, parseStatusText } from '../container-host/status-text';
import type { ManagedContainer } from './managed-containers';
import type { KomodoContainer, Permission } from './schemas';

interface ServerContext {
  environmentId: string;
  permission: Permission;
  managedContainersByKey: Record<string, ManagedContainer>;
}

/** Komodo addresses a container by its name, so that is its id. */
export function mapContainer(
  { name, image, state, status, ports, compose_project }: KomodoContainer,
  { environmentId, permission, managedContainersByKey }: ServerContext,
): Container {
  const managedContainer = managedContainersByKey[getReferenceKey({ environmentId, containerId: name })];
  const lifecycleActions: ContainerAction[] = permission.canExecute ? ['start', 'stop', 'restart'] : [];
  return {
    id: name,
    environmentId,
    name,
    image,
    stackName: managedContainer?.stackName ?? compose_project,
    state: mapContainerState(state),
    ...parseStatusText(status),
    ports,
    allowedActions: managedContainer?.canUpdate ? [...lifecycleActions, 'update'] : lifecycleActions,
    isLogRestricted: !permission.canReadLogs,
  };
}

export function mapStats({ name, stats }: KomodoContainer, environmentId: string): ContainerStats | undefined {
  const usage = stats && parseStatsText({ cpuText: stats.cpu_perc, memoryText: stats.mem_usage });
  return usage && { environmentId, containerId: name, ...usage };
}
