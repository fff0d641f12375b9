import type { Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';
import { Hono } from 'hono';

import { measureMessage } from '@test/fakes/traffic-meter';
import { getDownloadClient } from '@test/get-download-client';

import { connectFakeServer } from './connect-fake-server';

const POLL_INTERVAL_MS = 3_000;

/** Returns the header and body bytes, in both directions, of one minute of polls after the first. Needs fake timers. */
export async function measurePollingBytes(
  definition: ServiceDefinition,
  service: { app: Hono; credentials: Credentials },
): Promise<number> {
  let transferredBytes = 0;
  const app = new Hono();
  app.use(async (context, next) => {
    transferredBytes += await measureMessage(context.req.raw);
    await next();
    transferredBytes += await measureMessage(context.res);
  });
  app.route('/', service.app);
  const client = getDownloadClient(connectFakeServer(definition, { app, credentials: service.credentials }).adapter);
  await client.listDownloads();

  transferredBytes = 0;
  for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += POLL_INTERVAL_MS) {
    jest.advanceTimersByTime(POLL_INTERVAL_MS);
    await client.listDownloads();
  }
  return transferredBytes;
}
