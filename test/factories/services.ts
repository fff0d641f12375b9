import type { ServiceType } from '@media-control/services/registry';

import type { Service } from '@/database/schema/services';

/** Its id is its type. */
export function createService(type: ServiceType): Service {
  return {
    id: type,
    profileId: 'profile-1',
    type,
    name: type,
    addresses: {},
    authKind: 'none',
    secretRef: 'secret-1',
    instanceId: null,
    viewerId: null,
    refusalsByRoute: {},
    lastOkAtMs: null,
    createdAtMs: 0,
  };
}
