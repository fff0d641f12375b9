import type { Inventory } from '@media-control/companion-protocol/containers';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { LOCAL_ENVIRONMENT_ID } from '@media-control/services/adapters/docker/container-host';
import { hasErrorKind } from '@media-control/services/http/service-error';
import type { ContainerAction } from '@media-control/services/model/container-host';

import type { Engine } from '../docker/engine';

const ACTIONS_BY_PERMISSION: Partial<Record<Permission, ContainerAction[]>> = {
  control: ['start', 'stop', 'restart'],
  updates: ['update'],
};

/** An unreachable Engine is part of the result, so that the app can tell it from an unreachable companion. */
export async function fetchInventory(engine: Engine): Promise<Inventory> {
  try {
    const containers = await engine.listContainers([]);
    return { environments: [{ id: LOCAL_ENVIRONMENT_ID, isReachable: true }], containers };
  } catch (error) {
    if (!hasErrorKind(error, 'unreachable', 'timeout')) {
      throw error;
    }
    return { environments: [{ id: LOCAL_ENVIRONMENT_ID, isReachable: false }], containers: [] };
  }
}

export function applyPermissions(inventory: Inventory, permissions: Permission[]): Inventory {
  const allowedActions = permissions.flatMap((permission) => ACTIONS_BY_PERMISSION[permission] ?? []);
  const isLogRestricted = !permissions.includes('logs');
  return {
    ...inventory,
    containers: inventory.containers.map((container) => ({ ...container, allowedActions, isLogRestricted })),
  };
}
