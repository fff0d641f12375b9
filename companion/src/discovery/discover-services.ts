import type { DiscoveredService } from '@media-control/companion-protocol/discovery';
import { mapConcurrently } from '@media-control/services/http/map-concurrently';
import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import type { Logger } from 'pino';

import type { Engine } from '../docker/engine';
import { ignoreNotFound } from '../docker/engine-errors';
import { inspectContainer } from '../docker/inspection';
import { findKnownService, type KnownService } from './known-services';
import { findServiceAddress } from './service-address';
import { applyEnvironment, readSettingsFile } from './service-settings';
import type { ServiceSettings } from './settings-formats';
import { fetchTopology, type NetworkedContainer } from './topology';

const MAX_CONCURRENT_INSPECTIONS = 4;

export interface DiscoveryDependencies {
  engine: Engine;
  logger: Logger;
  serviceHost: string;
}

/** The list shows an image id instead of the reference once the tag has moved to a newer image. */
function isCandidate({ image }: NetworkedContainer): boolean {
  return image.startsWith('sha256:') || findKnownService(image) !== undefined;
}

/** The result includes API keys. */
export async function discoverServices({
  engine,
  logger,
  serviceHost,
}: DiscoveryDependencies): Promise<DiscoveredService[]> {
  const topology = await fetchTopology(engine.api);

  async function readFileSettings(containerId: string, { settingsFile }: KnownService): Promise<ServiceSettings> {
    try {
      return settingsFile ? await readSettingsFile(engine.api, containerId, settingsFile) : {};
    } catch {
      // The error is not logged, because a parser quotes the file.
      logger.warn({ containerId, paths: settingsFile?.paths }, 'Settings file is unreadable');
      return {};
    }
  }

  async function describeService(container: NetworkedContainer): Promise<DiscoveredService | undefined> {
    const { Name, Config } = await inspectContainer(engine.api, container.id);
    const service = findKnownService(Config.Image);
    if (!service) {
      return undefined;
    }
    const { type, defaultPort, usesTls } = service;
    const fileSettings = await readFileSettings(container.id, service);
    const { apiKey, urlBase, port = defaultPort } = applyEnvironment(fileSettings, Config.Env, service);
    return {
      type,
      containerId: container.id,
      containerName: Name,
      image: Config.Image,
      ...findServiceAddress({ container, topology, serviceHost, containerPort: port, usesTls, urlBase }),
      apiKey,
    };
  }

  const services = await mapConcurrently(
    topology.containers.filter(isCandidate),
    (container) => describeService(container).catch(ignoreNotFound),
    MAX_CONCURRENT_INSPECTIONS,
  );
  return sortBy(compact(services), ['containerName']);
}
