import type { HttpClient } from '../../http/http-client';
import { ServiceError } from '../../http/service-error';
import { defineService, type ServiceIdentity } from '../../model/service-definition';
import { createKomodoApi } from './api';
import { createContainerHost } from './container-host';
import { versionSchema } from './schemas';

async function probeIdentity(http: HttpClient): Promise<ServiceIdentity> {
  const { text, status } = await http.sendRequest({ path: '/version' });
  if (!/^v?\d+\.\d+\.\d+\S*$/.test(text.trim())) {
    throw new ServiceError('invalidResponse', 'The response to /version is not a version number', { status });
  }
  return {};
}

export const komodoDefinition = defineService({
  type: 'komodo',
  displayName: 'Komodo',
  category: 'containerHost',
  defaultPort: 9120,
  authKinds: ['keyAndSecret'],
  capabilities: ['containerHost'],
  pathSegments: ['servers', 'stacks', 'containers', 'deployments', 'settings', 'login'],
  probeIdentity,
  createAdapter: (context) => {
    const api = createKomodoApi(context);
    return {
      testConnection: () => api.readResource(versionSchema, 'GetVersion'),
      containerHost: createContainerHost(api),
    };
  },
});
