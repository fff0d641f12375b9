import { qbittorrentDefinition } from '@media-control/services/adapters/qbittorrent/definition';

import { createFakeQbittorrent, type FakeQbittorrentOptions } from '@test/fakes/fake-qbittorrent';
import { getDownloadClient } from '@test/get-download-client';

import { type ConnectionOptions, connectFakeServer } from './connect-fake-server';

export function connectQbittorrent(options: FakeQbittorrentOptions & ConnectionOptions = {}) {
  const { app, sessions } = createFakeQbittorrent(options);
  const credentials = { username: 'admin', password: options.password ?? 'secret' };
  const connection = connectFakeServer(qbittorrentDefinition, { app, credentials }, options);

  return {
    ...connection,
    sessions,
    client: getDownloadClient(connection.adapter),
    countLogins: () => connection.requests.filter(({ url }) => url.endsWith('/auth/login')).length,
  };
}
