import { defineService } from '../../model/service-definition';
import { parseJson } from '../../parsing/parse-json';
import { createApiCaller } from './api';
import { createDnsBlocker } from './dns-blocker';
import { envelopeSchema, sessionSchema } from './schemas';

export const technitiumDefinition = defineService({
  type: 'technitium',
  displayName: 'Technitium',
  category: 'dnsBlocker',
  defaultPort: 5380,
  authKinds: ['token'],
  capabilities: ['dnsBlocker'],
  pathSegments: ['api'],

  async probeIdentity(http) {
    // A version before 15.3 lacks this route and answers "invalid-token" in the same envelope.
    await http.requestJson(envelopeSchema, { path: '/api/status' });
    return {};
  },

  createAdapter(context) {
    const callApi = createApiCaller(context);
    return {
      async testConnection() {
        const { info } = parseJson(sessionSchema, await callApi('/api/user/session/get'));
        return { version: info?.version };
      },
      dnsBlocker: createDnsBlocker(callApi),
    };
  },
});
