import { type CompanionOptions, createCompanion } from '@media-control/companion/companion';
import { IN_MEMORY_PATH, openDatabase } from '@media-control/companion/database/database';
import { connectEngine } from '@media-control/companion/docker/engine';
import type { HttpTransport } from '@media-control/services/http/http-transport';
import type { Hono } from 'hono';
import { pino } from 'pino';

import type { FakeStack } from '../fake-services/fake-stack';
import { type CompanionControls, createCompanionControls } from './companion-controls';
import { linkContainers } from './link-containers';

export interface InProcessCompanionOptions extends Partial<CompanionOptions> {
  stack: Pick<FakeStack, 'dockerEngine' | 'services'>;
  url?: string;
}

export interface InProcessCompanion extends CompanionControls {
  fetch: (request: Request) => Promise<Response>;
}

/** Aborting a request also ends its response body, as closing a connection would. */
export function createInProcessTransport(app: Pick<Hono, 'fetch'>): HttpTransport {
  return async ({ url, method, headers, body, signal }) => {
    const response = await app.fetch(new Request(url, { method, headers, body }));
    const reader = response.body?.getReader();
    signal.addEventListener('abort', () => void reader?.cancel());
    const abortableBody = new ReadableStream<Uint8Array>({
      async pull(controller) {
        const result = await reader?.read();
        if (result?.value) {
          controller.enqueue(result.value);
        } else {
          controller.close();
        }
      },
    });
    return { status: response.status, headers: response.headers, body: abortableBody };
  };
}

/** Reaches only `services`. */
function createServiceTransport(services: { url: string; app: Pick<Hono, 'fetch'> }[]): HttpTransport {
  return async (request) => {
    const { origin } = new URL(request.url);
    const service = services.find(({ url }) => url === origin);
    if (!service) {
      throw new TypeError(`Connection to origin ${origin} failed`);
    }
    return createInProcessTransport(service.app)(request);
  };
}

/** Creates a companion without sockets. It discovers each service of `stack` at `http://<type>.test`. */
export async function createInProcessCompanion(options: InProcessCompanionOptions): Promise<InProcessCompanion> {
  const { stack, url = 'http://companion.test', ...overrides } = options;
  const services = Object.values(stack.services).map((service) => ({ ...service, url: `http://${service.type}.test` }));
  linkContainers(stack.dockerEngine, services);

  const database = overrides.database ?? (await openDatabase(IN_MEMORY_PATH));
  const { handleRequest, stop } = await createCompanion({
    database,
    engine: connectEngine(createInProcessTransport(stack.services.docker.app)),
    logger: pino({ level: 'error' }, process.stderr),
    serviceHost: new URL(url).hostname,
    createTransports: () => ({ transport: createServiceTransport(services) }),
    webhookBaseUrl: url,
    verificationDurationMs: 0,
    ...overrides,
  });
  return {
    ...createCompanionControls({ url }, database, stop),
    fetch: (request) => handleRequest(request, { clientAddress: '127.0.0.1' }),
  };
}
