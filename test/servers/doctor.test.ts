import { nzbgetDefinition } from '@media-control/services/adapters/nzbget/definition';
import type { DownloadState } from '@media-control/services/model/download-client';
import type { ServiceDefinition } from '@media-control/services/model/service-definition';
import { diagnoseStack } from '@media-control/services/rules/doctor/diagnose-stack';
import { STALL_THRESHOLD_MS } from '@media-control/services/rules/download-stall';

import { createNodeAdapter, type NodeConnection } from '@dev/node/node-adapter';
import { getDownloadClient } from '@test/get-download-client';

import { causeFullDisk, causeMissingArticles, causeMissingFiles, causeNoSeeds } from './faults';
import { createServerGroup } from './server-group';
import { startNzbget } from './start-nzbget';
import { REFERENCE_TORRENT_CLIENTS } from './torrent-clients';
import { createTorrentFixture } from './torrent-fixture';
import { waitForState } from './wait-for-download';

const serverGroup = createServerGroup();

afterEach(serverGroup.stopServers);

/** Once the download has `state`, diagnoses the client as if nothing had changed for the stall threshold. */
async function diagnoseClient(
  definition: ServiceDefinition,
  server: NodeConnection,
  downloadId: string,
  state: DownloadState,
) {
  const client = getDownloadClient(createNodeAdapter(definition, server));
  await waitForState(client, downloadId, state);
  const snapshot = {
    serviceId: definition.type,
    downloads: await client.listDownloads(),
    status: await client.getStatus(),
    features: definition.downloadFeatures ?? [],
    readAtMs: Date.now() + STALL_THRESHOLD_MS,
  };
  return diagnoseStack({ clients: [snapshot], managers: [] });
}

describe.each(REFERENCE_TORRENT_CLIENTS)('$definition.displayName', ({ definition, startServer }) => {
  test.each([
    { cause: 'noSeeds', state: 'downloading', causeFault: causeNoSeeds },
    { cause: 'missingFiles', state: 'failed', causeFault: causeMissingFiles },
    { cause: 'diskFull', state: 'failed', causeFault: causeFullDisk },
  ] as const)('names the cause $cause', async ({ cause, state, causeFault }) => {
    const server = await serverGroup.addServer(startServer());

    const downloadId = await causeFault(server, serverGroup);

    expect(await diagnoseClient(definition, server, downloadId, state)).toMatchObject([
      { cause, downloadIds: [downloadId] },
    ]);
  });

  test('finds no fault in an idle seed', async () => {
    const server = await serverGroup.addServer(startServer());
    const torrent = createTorrentFixture({ progress: 1 });

    await server.addTorrent(torrent);

    expect(await diagnoseClient(definition, server, torrent.infoHash, 'seeding')).toEqual([]);
  });
});

test('NZBGet names the cause missingArticles', async () => {
  const server = await serverGroup.addServer(startNzbget());

  const downloadId = await causeMissingArticles(server);

  expect(await diagnoseClient(nzbgetDefinition, server, downloadId, 'failed')).toMatchObject([
    { cause: 'missingArticles', downloadIds: [downloadId] },
  ]);
});
