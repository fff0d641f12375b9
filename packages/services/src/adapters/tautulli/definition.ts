import { z } from '@media-control/tree-shaken/zod';

import { defineService } from '../../model/service-definition';
import { createCommandRunner } from './api';
import { infoSchema } from './schemas';
import { createWatchTracker } from './watch-tracker';

export const tautulliDefinition = defineService({
  type: 'tautulli',
  displayName: 'Tautulli',
  category: 'mediaTool',
  defaultPort: 8181,
  authKinds: ['apiKey'],
  capabilities: ['watchTracker'],
  pathSegments: ['api', 'auth', 'home', 'history', 'libraries', 'users', 'graphs', 'settings', 'status'],
  async probeIdentity(http) {
    await http.requestJson(z.object({ result: z.literal('success') }), { path: '/status' });
    return {};
  },
  createAdapter(context) {
    const runCommand = createCommandRunner(context);
    return {
      async testConnection() {
        const info = await runCommand('get_tautulli_info', infoSchema);
        return { version: info.tautulli_version.replace(/^v/, '') };
      },
      // An image's path is cached, so it cannot contain the key.
      imageHeaders: { 'x-api-key': context.credentials.apiKey ?? '' },
      watchTracker: createWatchTracker(context.serviceId, runCommand),
    };
  },
});
