import { defineService, type ServiceDefinition } from '../../model/service-definition';
import { createSeerrApi, fetchPublicSettings, fetchVersion } from './api';
import { createMemberAccounts } from './member-accounts';
import { createRequestManager } from './request-manager';
import { type AvailabilityTable, OVERSEERR_AVAILABILITIES, SEERR_AVAILABILITIES } from './statuses';

function defineSeerrService<Type extends string>(
  type: Type,
  displayName: string,
  availabilities: AvailabilityTable,
): ServiceDefinition<Type> {
  return defineService({
    type,
    displayName,
    category: 'requestManager',
    defaultPort: 5055,
    authKinds: ['apiKey', 'password'],
    isUsernameEmail: true,
    capabilities: ['requestManager', 'memberAccounts'],
    pathSegments: [
      'api',
      'collection',
      'discover',
      'issues',
      'login',
      'movie',
      'person',
      'profile',
      'requests',
      'search',
      'settings',
      'tv',
      'users',
    ],

    async probeIdentity(http) {
      const settings = await fetchPublicSettings(http);
      return { instanceId: settings.plexClientIdentifier ?? settings.vapidPublic };
    },

    createAdapter(context) {
      const api = createSeerrApi(context);
      return {
        async testConnection() {
          const [version] = await Promise.all([fetchVersion(context.http), api.fetchCurrentUser()]);
          return { version };
        },
        requestManager: createRequestManager({ serviceId: context.serviceId, availabilities }, api),
        memberAccounts: createMemberAccounts(api),
      };
    },
  });
}

export const seerrDefinition = defineSeerrService('seerr', 'Seerr', SEERR_AVAILABILITIES);
export const overseerrDefinition = defineSeerrService('overseerr', 'Overseerr', OVERSEERR_AVAILABILITIES);
export const jellyseerrDefinition = defineSeerrService('jellyseerr', 'Jellyseerr', SEERR_AVAILABILITIES);
