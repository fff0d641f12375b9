import { mapValues } from 'es-toolkit/object/mapValues';

import type { EngineState } from './docker/engine-state';
import { createFakeStack, type FakeService, type FakeServiceType, type FakeStackOptions } from './fake-stack';
import { createServiceServer, type Availability, type RequestLogEntry } from './service-server';
import type { StackState } from './state/stack-state';

export const DEV_PORTS: Record<FakeServiceType, number> = {
  seerr: 15055,
  radarr: 17878,
  sonarr: 18989,
  qbittorrent: 18080,
  jellyfin: 18096,
  docker: 12375,
};

export interface FakeServicesOptions extends FakeStackOptions {
  /** Defaults to free ports. */
  ports?: Record<FakeServiceType, number>;
  /** The delay before every response. */
  latencyMs?: number;
}

export type RunningFakeService = Omit<FakeService, 'app'> & { url: string };

export interface RunningFakeServices {
  services: Record<FakeServiceType, RunningFakeService>;
  state: StackState;
  dockerEngine: EngineState;
  /** Every request in order of arrival. */
  requestLog: RequestLogEntry[];
  setAvailability: (type: FakeServiceType, availability: Availability) => void;
  stop: () => Promise<void>;
}

/** Serves a new fake stack on 127.0.0.1, one port per service. */
export async function startFakeServices({
  ports,
  latencyMs = 0,
  ...stackOptions
}: FakeServicesOptions = {}): Promise<RunningFakeServices> {
  const { services, state, dockerEngine } = createFakeStack(stackOptions);
  const requestLog: RequestLogEntry[] = [];
  const servers = mapValues(services, (service) => createServiceServer(service, latencyMs, requestLog));

  async function stopServers(): Promise<void> {
    await Promise.all(Object.values(servers).map((server) => server.close()));
  }

  try {
    for (const { type } of Object.values(services)) {
      await servers[type].listen(ports?.[type] ?? 0);
    }
  } catch (error) {
    await stopServers();
    throw error;
  }

  return {
    services: mapValues(services, ({ type, name, credentials }) => ({
      type,
      name,
      credentials,
      url: servers[type].getUrl(),
    })),
    state,
    dockerEngine,
    requestLog,
    setAvailability: (type, availability) => {
      servers[type].setAvailability(availability);
    },
    stop: stopServers,
  };
}
