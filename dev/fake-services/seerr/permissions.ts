import type { User } from '../state/stack-state';

const PERMISSIONS = { admin: 2, manageUsers: 8, request: 32, autoApprove: 128, requestAdvanced: 8192 };

export function getPermissionBits(user: User): number {
  return user.seerrPermissions ?? (user.isAdmin ? PERMISSIONS.admin : PERMISSIONS.request);
}

export function hasPermission(user: User, permission: keyof typeof PERMISSIONS): boolean {
  return (getPermissionBits(user) & (PERMISSIONS.admin | PERMISSIONS[permission])) !== 0;
}
