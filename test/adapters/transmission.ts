import { transmissionDefinition } from '@media-control/services/adapters/transmission/definition';

import { createFakeTransmission, type FakeTransmissionOptions } from '@test/fakes/fake-transmission';
import { getDownloadClient } from '@test/get-download-client';

import { type ConnectionOptions, connectFakeServer } from './connect-fake-server';

export function connectTransmission(options: FakeTransmissionOptions & ConnectionOptions = {}) {
  const daemon = createFakeTransmission(options);
  const credentials = options.password ? { username: 'admin', password: options.password } : {};
  const connection = connectFakeServer(transmissionDefinition, { app: daemon.app, credentials }, options);

  return { ...connection, daemon, client: getDownloadClient(connection.adapter) };
}
