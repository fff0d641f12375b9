import { healthSchema } from '@media-control/companion-protocol/health';
import { API_PATHS } from '@media-control/companion-protocol/paths';

import { ServiceError } from '../../http/service-error';
import { defineService } from '../../model/service-definition';
import { createHttpSyncStore } from '../../sync/http-sync-store';
import { createAlertRelay } from './alert-relay';
import { createCompanion } from './companion';
import { createContainerHost } from './container-host';
import { refineCompanionError } from './errors';

export const companionDefinition = defineService({
  type: 'companion',
  displayName: 'Companion',
  category: 'containerHost',
  defaultPort: 9470,
  tls: 'default',
  authKinds: ['pairing'],
  capabilities: ['containerHost', 'companion', 'alertRelay', 'syncStore'],
  pathSegments: ['api', 'health'],
  async probeIdentity(http) {
    await http.requestJson(healthSchema, { path: API_PATHS.health });
    return {};
  },
  createAdapter({ http, credentials: { token = '' } }) {
    const api = http.withDefaults({ headers: { authorization: `Bearer ${token}` }, refineError: refineCompanionError });
    const companion = createCompanion(api);
    return {
      async testConnection() {
        if (http.isAuthorizationHeaderInUse) {
          const message = 'token needs the Authorization header, which the proxy uses';
          throw new ServiceError('rejected', message, { reason: 'authorizationHeaderInUse' });
        }
        await companion.listPermissions();
        return {};
      },
      companion,
      alertRelay: createAlertRelay(api),
      containerHost: createContainerHost(api),
      syncStore: createHttpSyncStore(api, API_PATHS.syncBlob),
    };
  },
});
