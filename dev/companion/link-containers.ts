import { mapValues } from 'es-toolkit/object/mapValues';

import { listPublishedPorts } from '../fake-services/docker/container-creation';
import { type EngineState, findContainer } from '../fake-services/docker/engine-state';
import { writeContainerFile } from '../fake-services/docker/volumes';
import type { RunningFakeService } from '../fake-services/start-fake-services';

type LinkedService = Pick<RunningFakeService, 'type' | 'url' | 'credentials'>;

function createSettingsFile({ type, credentials }: LinkedService): { path: string; text: string } | undefined {
  const { apiKey = '' } = credentials;
  switch (type) {
    case 'radarr':
    case 'sonarr':
      return {
        path: '/config/config.xml',
        text: `<Config>\n  <ApiKey>${apiKey}</ApiKey>\n  <UrlBase></UrlBase>\n</Config>`,
      };
    case 'seerr':
      return { path: '/app/config/settings.json', text: JSON.stringify({ main: { apiKey } }) };
    default:
      return undefined;
  }
}

/** Makes each seeded container publish the address, and hold the API key, of the fake service with its name. */
export function linkContainers(engine: EngineState, services: LinkedService[]): void {
  for (const service of services) {
    const container = findContainer(engine, service.type);
    if (!container) {
      continue;
    }
    const { hostname, port } = new URL(service.url);
    const bindings = [{ HostIp: hostname, HostPort: port || '80' }];
    container.hostConfig.PortBindings = mapValues(container.hostConfig.PortBindings ?? {}, () => bindings);
    container.ports = listPublishedPorts(container.hostConfig.PortBindings);

    const settingsFile = createSettingsFile(service);
    if (settingsFile) {
      writeContainerFile(engine, container, settingsFile.path, settingsFile.text);
    }
  }
}
