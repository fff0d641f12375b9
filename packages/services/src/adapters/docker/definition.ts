import { defineService, type ServiceDefinition } from '../../model/service-definition';
import { createDockerApi, fetchEngineVersion } from './api';
import { createContainerHost } from './container-host';

function defineEngine<Type extends string>(type: Type, displayName: string): ServiceDefinition<Type> {
  return defineService({
    type,
    displayName,
    category: 'containerHost',
    defaultPort: 2375,
    authKinds: ['none'],
    capabilities: ['containerHost'],
    pathSegments: ['_ping', 'version', 'containers'],
    async probeIdentity(http) {
      await fetchEngineVersion(http);
      return {};
    },
    createAdapter: ({ http }) => ({
      async testConnection() {
        // A socket proxy serves the version by default, but not the containers.
        const [{ version }] = await Promise.all([fetchEngineVersion(http), createDockerApi(http).listContainers()]);
        return { version };
      },
      containerHost: createContainerHost(http),
    }),
  });
}

export const dockerDefinition = defineEngine('docker', 'Docker');
export const podmanDefinition = defineEngine('podman', 'Podman');
