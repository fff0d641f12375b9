import type { HttpResponse } from '../../http/response-failure';
import { ServiceError } from '../../http/service-error';
import { defineService } from '../../model/service-definition';
import { configSchema, manifestSchema } from './schemas';
import { createSmartHome } from './smart-home';
import { runSocketSession } from './socket-session';

/** A public route answers 403 only to an address that is banned after failed logins. */
function refineProbeError(error: ServiceError, { status }: HttpResponse): ServiceError {
  return status === 403 && error.kind === 'unauthorised'
    ? new ServiceError('forbidden', error.message, { status, reason: 'addressBanned' })
    : error;
}

export const homeAssistantDefinition = defineService({
  type: 'home-assistant',
  displayName: 'Home Assistant',
  category: 'smartHome',
  defaultPort: 8123,
  authKinds: ['token'],
  capabilities: ['smartHome'],
  pathSegments: ['api', 'auth', 'config', 'energy', 'history', 'home', 'logbook', 'lovelace', 'profile'],

  async probeIdentity(http) {
    await http.requestJson(manifestSchema, { path: '/manifest.json', refineError: refineProbeError });
    return {};
  },

  createAdapter: (context) => ({
    // The test uses the WebSocket because every other call does, and a reverse proxy may not forward it.
    async testConnection() {
      const { version } = await runSocketSession(context, (channel) =>
        channel.requestResult(configSchema, { type: 'get_config' }),
      );
      return { version };
    },
    smartHome: createSmartHome(context),
  }),
});
