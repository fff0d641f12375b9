import type { CompanionOptions } from '@media-control/companion/companion';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { createHttpClient, type HttpClient } from '@media-control/services/http/http-client';

import {
  createInProcessCompanion,
  createInProcessTransport,
  type InProcessCompanion,
} from '@dev/companion/in-process-companion';
import type { EngineState } from '@dev/fake-services/docker/engine-state';
import { createFakeStack, type FakeStack } from '@dev/fake-services/fake-stack';

import { createServerGroup } from '../servers/server-group';
import { type PairedClient, pairDevice } from './companion-client';

export interface CompanionFixture {
  companion: InProcessCompanion;
  engineState: EngineState;
  /** Sends no device token. */
  anonymousHttp: HttpClient;
  /** Pairs a device, by default with every permission. */
  addDevice: (permissions?: Permission[]) => Promise<PairedClient>;
}

const { addServer, stopServers } = createServerGroup();

afterEach(stopServers);

/** Creates a companion on the seeded fake Engine, without sockets. It stops after the test. */
export async function createCompanionFixture({
  stack = createFakeStack(),
  ...overrides
}: Partial<CompanionOptions> & { stack?: FakeStack } = {}): Promise<CompanionFixture> {
  const companion = await addServer(createInProcessCompanion({ stack, ...overrides }));
  const anonymousHttp = createHttpClient({ baseUrl: companion.url, transport: createInProcessTransport(companion) });
  return {
    companion,
    engineState: stack.dockerEngine,
    anonymousHttp,
    addDevice: async (permissions) => pairDevice(await companion.createPairingCode({ permissions }), anonymousHttp),
  };
}
