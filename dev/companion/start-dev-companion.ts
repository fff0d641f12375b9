import type { TlsMode } from '@media-control/companion/config';
import { IN_MEMORY_PATH, openDatabase } from '@media-control/companion/database/database';
import { startServer } from '@media-control/companion/server';
import { pino } from 'pino';

import type { RunningFakeServices } from '../fake-services/start-fake-services';
import { type CompanionControls, createCompanionControls } from './companion-controls';
import { linkContainers } from './link-containers';

const HOST = '127.0.0.1';

export interface LocalCompanionOptions {
  /** Defaults to a free port. */
  port?: number;
  /** Defaults to a free port. */
  webhookPort?: number;
  /** Defaults to `self-signed`. */
  tlsMode?: TlsMode;
  /** Defaults to a database in memory. */
  databasePath?: string;
  verificationDurationMs?: number;
}

/** Starts a companion on loopback for the Engine at `dockerHost`. */
export async function startLocalCompanion(
  dockerHost: string,
  options: LocalCompanionOptions = {},
): Promise<CompanionControls> {
  const {
    port = 0,
    webhookPort = 0,
    tlsMode = 'self-signed',
    databasePath = IN_MEMORY_PATH,
    verificationDurationMs = 1_000,
  } = options;
  const database = await openDatabase(databasePath);
  const server = await startServer(
    { dockerHost, tlsMode, verificationDurationMs, listenHost: HOST, listenPort: port, webhookPort, serviceHost: HOST },
    database,
    pino({ level: 'error' }),
  );
  const url = `${tlsMode === 'proxy' ? 'http' : 'https'}://${HOST}:${server.port}`;
  return createCompanionControls({ url, fingerprint: server.fingerprint }, database, server.stop);
}

/** Starts a companion on the fake Engine, where it discovers the other fake services. */
export function startDevCompanion({
  fakeServices: { dockerEngine, services },
  ...options
}: LocalCompanionOptions & {
  fakeServices: Pick<RunningFakeServices, 'dockerEngine' | 'services'>;
}): Promise<CompanionControls> {
  linkContainers(dockerEngine, Object.values(services));
  return startLocalCompanion(`tcp://${new URL(services.docker.url).host}`, options);
}
