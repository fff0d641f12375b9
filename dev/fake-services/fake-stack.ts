import { Hono } from 'hono';

import { createDockerApp } from './docker/docker-app';
import { createEngineState, type EngineState } from './docker/engine-state';
import { seedContainers, seedExtraContainers } from './docker/seed-containers';
import { JELLYFIN_API_KEY } from './jellyfin/auth-routes';
import { createJellyfinApp } from './jellyfin/jellyfin-app';
import { QBITTORRENT_CREDENTIALS } from './qbittorrent/auth-routes';
import { createQbittorrentApp } from './qbittorrent/qbittorrent-app';
import { createRadarrApp } from './radarr/radarr-app';
import { RADARR } from './radarr/radarr-product';
import { createInitialState } from './seed/initial-state';
import { seedExtraMovies, seedExtraTorrents } from './seed/seed-extras';
import { SEERR_API_KEY } from './seerr/auth-routes';
import { createSeerrApp } from './seerr/seerr-app';
import { createSonarrApp } from './sonarr/sonarr-app';
import { SONARR } from './sonarr/sonarr-product';
import { advancePipeline } from './state/pipeline';
import type { StackState } from './state/stack-state';

export type FakeServiceType = 'seerr' | 'radarr' | 'sonarr' | 'qbittorrent' | 'jellyfin' | 'docker';

export interface FakeService {
  type: FakeServiceType;
  name: string;
  app: Hono;
  credentials: Record<string, string>;
}

export interface FakeStackOptions {
  getNowMs?: () => number;
  /** The time from an approved request to the imported file: 12% search, 72% download, 16% import. Default 25 s. */
  pipelineDurationMs?: number;
  /** The number of generated films in the library, in addition to the catalogue's. */
  extraMovieCount?: number;
  /** The number of idle torrents, in addition to the five active ones, the stalled one and the import-blocked one. */
  extraTorrentCount?: number;
  /** The number of generated containers, in addition to the seven that the Engine starts with. */
  extraContainerCount?: number;
}

export interface FakeStack {
  services: Record<FakeServiceType, FakeService>;
  /** The state as of the latest request to any service. */
  state: StackState;
  dockerEngine: EngineState;
}

/** Creates the services over one state. There are no timers: each request first advances the state to `getNowMs()`. */
export function createFakeStack({
  getNowMs = () => Date.now(),
  pipelineDurationMs = 25_000,
  extraMovieCount = 0,
  extraTorrentCount = 0,
  extraContainerCount = 0,
}: FakeStackOptions = {}): FakeStack {
  const state = createInitialState(getNowMs(), pipelineDurationMs);
  seedExtraMovies(state, extraMovieCount);
  seedExtraTorrents(state, extraTorrentCount);
  const dockerEngine = createEngineState(getNowMs);
  seedContainers(dockerEngine);
  seedExtraContainers(dockerEngine, extraContainerCount);

  function createService(
    type: FakeServiceType,
    name: string,
    routes: Hono,
    credentials: FakeService['credentials'],
  ): FakeService {
    const app = new Hono();
    app.use((_context, next) => {
      advancePipeline(state, getNowMs());
      return next();
    });
    app.route('/', routes);
    return { type, name, app, credentials };
  }

  return {
    state,
    dockerEngine,
    services: {
      seerr: createService('seerr', 'Seerr', createSeerrApp(state), { apiKey: SEERR_API_KEY }),
      radarr: createService('radarr', 'Radarr', createRadarrApp(state), { apiKey: RADARR.apiKey }),
      sonarr: createService('sonarr', 'Sonarr', createSonarrApp(state), { apiKey: SONARR.apiKey }),
      qbittorrent: createService('qbittorrent', 'qBittorrent', createQbittorrentApp(state), QBITTORRENT_CREDENTIALS),
      jellyfin: createService('jellyfin', 'Jellyfin', createJellyfinApp(state), { apiKey: JELLYFIN_API_KEY }),
      docker: createService('docker', 'Docker', createDockerApp(dockerEngine), {}),
    },
  };
}
