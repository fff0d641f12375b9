import { connectManager, connectStubManager } from '@test/adapters/servarr';

test.each([
  ['DownloadClientCheck', 'error', 'clientUnreachable'],
  ['DownloadClientCheck', 'warning', 'other'],
  ['DownloadClientStatusCheck', 'warning', 'clientUnreachable'],
  ['IndexerStatusCheck', 'error', 'indexersFailing'],
  ['IndexerStatusCheck', 'warning', 'other'],
  ['IndexerLongTermStatusCheck', 'error', 'indexersFailing'],
  ['RemotePathMappingCheck', 'error', 'pathMapping'],
])('listHealthIssues reads %s of type %s as %s, in any language', async (source, type, kind) => {
  const { manager } = connectStubManager('radarr', '/health', [{ source, type, message: 'Indisponible' }]);

  expect(await manager.listHealthIssues()).toEqual([{ kind, message: 'Indisponible' }]);
});

test('listConfiguredClients leaves out a disabled client', async () => {
  const { manager } = connectStubManager('radarr', '/downloadclient', [{ implementation: 'Deluge', enable: false }]);

  expect(await manager.listConfiguredClients()).toEqual([]);
});

describe.each([
  ['radarr', 'radarr'],
  ['sonarr', 'tv-sonarr'],
] as const)('%s', (type, category) => {
  test('listHealthIssues does not classify an available update', async () => {
    expect(await connectManager(type).manager.listHealthIssues()).toMatchObject([{ kind: 'other' }]);
  });

  test('listConfiguredClients returns the service type and the category', async () => {
    expect(await connectManager(type).manager.listConfiguredClients()).toEqual([
      { serviceType: 'qbittorrent', category },
    ]);
  });

  test('listDiskSpaces returns the free space', async () => {
    expect(await connectManager(type).manager.listDiskSpaces()).toEqual([{ path: '/data', freeBytes: 3.42e12 }]);
  });

  test('removeQueueItem blocklists without deleting or searching', async () => {
    const { manager, state } = connectManager(type);
    const [item] = await manager.listQueueItems();
    const torrentCount = state.torrents.length;

    await manager.removeQueueItem({ queueItemId: String(item?.id), shouldBlocklist: true });

    expect(state.history.at(-1)?.type).toBe('downloadFailed');
    expect(state.torrents).toHaveLength(torrentCount);
    expect(state.searches).toHaveLength(0);
  });
});
