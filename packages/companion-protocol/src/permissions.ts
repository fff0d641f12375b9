import { z } from '@media-control/tree-shaken/zod';

/**
 * What a paired device may do, in display order.
 * - `discovery`: list the recognised services and their addresses.
 * - `apiKeys`: also receive the API keys of those services.
 * - `view`: read containers, stacks, resource usage, volumes and available updates.
 * - `logs`: read container logs, which can contain secrets.
 * - `control`: start, stop and restart containers.
 * - `updates`: pull images and recreate containers.
 * - `alerts`: receive alerts, and have the companion store the credentials of services and watch them.
 * - `sync`: read and replace the encrypted sync blob.
 */
export const PERMISSIONS = ['discovery', 'apiKeys', 'view', 'logs', 'control', 'updates', 'alerts', 'sync'] as const;

export type Permission = (typeof PERMISSIONS)[number];

export const DEFAULT_PERMISSIONS: Permission[] = ['discovery', 'view'];

/** The permission without which another one is of no use. */
export const PREREQUISITES: Partial<Record<Permission, Permission>> = {
  apiKeys: 'discovery',
  logs: 'view',
  control: 'view',
  updates: 'view',
};

export const permissionSchema = z.enum(PERMISSIONS);

/** Drops the names that this version does not know, so that a newer peer may add permissions. */
export const permissionListSchema = z
  .array(z.string())
  .transform((names) => PERMISSIONS.filter((permission) => names.includes(permission)));

/** Returns `permissions` and their prerequisites, without duplicates and in display order. */
export function addPrerequisites(permissions: readonly Permission[]): Permission[] {
  return PERMISSIONS.filter((candidate) =>
    permissions.some((permission) => permission === candidate || PREREQUISITES[permission] === candidate),
  );
}
