import type { Credentials, ServiceDefinition } from '@media-control/services/model/service-definition';
import type { Hono } from 'hono';

import type { FakeServer } from '@test/fakes/fake-stack-transport';
import { getDownloadClient } from '@test/get-download-client';

import { connectFakeServer, type ConnectionOptions } from './connect-fake-server';

export function connectDownloadClient<Server extends FakeServer & { app: Hono; credentials: Credentials }>(
  definition: ServiceDefinition,
  server: Server,
  options?: ConnectionOptions,
) {
  const connection = connectFakeServer(definition, server, options);
  return { ...connection, server, client: getDownloadClient(connection.adapter) };
}
