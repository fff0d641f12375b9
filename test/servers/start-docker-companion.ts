import type { CompanionControls } from '@dev/companion/companion-controls';
import { startLocalCompanion } from '@dev/companion/start-dev-companion';
import type { RunningFakeService } from '@dev/fake-services/start-fake-services';

import { runRadarrContainer } from '../companion/run-container';
import { createServerGroup } from './server-group';
import { type RegistryEngine, startRegistryEngine } from './start-registry-engine';

export interface DockerCompanion extends CompanionControls {
  engine: RegistryEngine;
}

/** Starts a companion on a real Engine, whose one container, "radarr", is discovered with the port and key of `radarr`. */
export async function startDockerCompanion(radarr: RunningFakeService): Promise<DockerCompanion> {
  const { addServer, stopServers } = createServerGroup();
  try {
    const engine = await addServer(startRegistryEngine());
    await runRadarrContainer(engine, {
      port: Number(new URL(radarr.url).port),
      apiKey: radarr.credentials.apiKey ?? '',
    });
    const companion = await addServer(startLocalCompanion(engine.dockerHost));
    return { ...companion, engine, stop: stopServers };
  } catch (error) {
    await stopServers();
    throw error;
  }
}
