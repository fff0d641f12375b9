import { addPrerequisites, type Permission, PREREQUISITES } from '@media-control/companion-protocol/permissions';

/** Adds `permission` with its prerequisite, or removes it with the permissions that depend on it. */
export function togglePermission(permissions: Permission[], permission: Permission): Permission[] {
  return permissions.includes(permission)
    ? permissions.filter((candidate) => candidate !== permission && PREREQUISITES[candidate] !== permission)
    : addPrerequisites([...permissions, permission]);
}
