import type { DownloadClient } from '@media-control/services/model/download-client';

import { createNodeAdapter } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { REFERENCE_TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import type { TorrentServer } from './torrent-server';
import { waitUntil } from './wait-until';

describe.each(REFERENCE_TORRENT_CLIENTS)('$definition.displayName after a restart', ({ definition, startServer }) => {
  let server: TorrentServer;
  let client: DownloadClient;

  async function restartServer(infoHash: string) {
    await server.restart();
    await waitUntil(
      () => server.findTorrent(infoHash),
      (torrent) => torrent?.isChecking === false,
    );
  }

  beforeEach(async () => {
    server = await startServer();
    client = getDownloadClient(createNodeAdapter(definition, server));
  });
  afterEach(() => server.stop());

  test('no longer lists a torrent that was removed just before', async () => {
    const [removedTorrent, keptTorrent] = [createTorrentFixture(), createTorrentFixture()];
    await server.addTorrent(removedTorrent);
    await server.addTorrent(keptTorrent);
    await client.listDownloads();
    await client.removeDownload({ downloadId: removedTorrent.infoHash });

    await restartServer(keptTorrent.infoHash);

    expect(await client.listDownloads()).toMatchObject([{ id: keptTorrent.infoHash }]);
  });
});
