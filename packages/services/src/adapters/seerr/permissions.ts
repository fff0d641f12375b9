import type { MemberPermissions } from '../../model/member-accounts';
import type { RequestPermissions } from '../../model/request-manager';
import type { CurrentUser, PublicSettings } from './schemas';

const PERMISSION_BITS = {
  admin: 2,
  manageRequests: 16,
  request: 32,
  autoApprove: 128,
  request4k: 1024,
  request4kMovie: 2048,
  request4kSeries: 4096,
  requestAdvanced: 8192,
  requestMovie: 262_144,
  requestSeries: 524_288,
};

type Permission = keyof typeof PERMISSION_BITS;

/** An admin has every permission. */
function hasAnyPermission(user: CurrentUser, ...permissions: Permission[]): boolean {
  return permissions.some(
    (permission) => (user.permissions & (PERMISSION_BITS[permission] | PERMISSION_BITS.admin)) !== 0,
  );
}

export function isAdministrator(user: CurrentUser): boolean {
  return hasAnyPermission(user, 'admin');
}

export function canManageRequests(user: CurrentUser): boolean {
  return hasAnyPermission(user, 'manageRequests');
}

export function getMemberPermissionBits({ requiresApproval, canSelectTarget }: MemberPermissions): number {
  const { request, autoApprove, requestAdvanced } = PERMISSION_BITS;
  return request | (requiresApproval ? 0 : autoApprove) | (canSelectTarget ? requestAdvanced : 0);
}

export function mapPermissions(user: CurrentUser, settings: PublicSettings): RequestPermissions {
  return {
    userId: String(user.id),
    canRequest: {
      movie: hasAnyPermission(user, 'request', 'requestMovie'),
      tv: hasAnyPermission(user, 'request', 'requestSeries'),
    },
    canRequest4k: {
      movie: settings.movie4kEnabled && hasAnyPermission(user, 'request4k', 'request4kMovie'),
      tv: settings.series4kEnabled && hasAnyPermission(user, 'request4k', 'request4kSeries'),
    },
    canSelectTarget: hasAnyPermission(user, 'requestAdvanced', 'manageRequests'),
    canManageRequests: canManageRequests(user),
  };
}
