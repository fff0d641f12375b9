import type { DockerApi } from '@media-control/services/adapters/docker/api';
import { optionalTextSchema } from '@media-control/services/parsing/tolerant-schemas';

import { readContainerFile } from '../docker/container-file';
import type { KnownService } from './known-services';
import { optionalPortSchema, type ServiceSettings, type SettingsFile } from './settings-formats';

export async function readSettingsFile(
  api: DockerApi,
  containerId: string,
  { paths, parseSettings }: SettingsFile,
): Promise<ServiceSettings> {
  for (const path of paths) {
    const text = await readContainerFile(api, containerId, path);
    if (text !== undefined) {
      return parseSettings(text);
    }
  }
  return {};
}

/** `environment` has entries of the form `NAME=value`. */
export function applyEnvironment(
  fileSettings: ServiceSettings,
  environment: string[],
  { variableNames = {} }: KnownService,
): ServiceSettings {
  function readVariable(name: string | undefined): string | undefined {
    return name && environment.find((entry) => entry.toUpperCase().startsWith(`${name}=`))?.slice(name.length + 1);
  }

  return {
    apiKey: optionalTextSchema.parse(readVariable(variableNames.apiKey)) ?? fileSettings.apiKey,
    urlBase: optionalTextSchema.parse(readVariable(variableNames.urlBase)) ?? fileSettings.urlBase,
    port: optionalPortSchema.parse(readVariable(variableNames.port)) ?? fileSettings.port,
  };
}
