import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectTransmission } from '@test/adapters/transmission';

function connectWithArguments(responseArguments: object) {
  const overrides = overrideResponse('/transmission/rpc', { result: 'success', arguments: responseArguments });
  const { client, requests } = connectTransmission({ overrides });
  return { client, getLastCall: (): unknown => JSON.parse(requests.at(-1)?.body ?? '') };
}

test.each([
  [{ error: 3, errorString: 'No space left on device' }, { failure: { cause: 'diskFull' } }],
  [{ error: 3, errorString: 'No data found!' }, { failure: { cause: 'missingFiles' } }],
  [{ error: 3, errorString: 'Permission denied' }, { failure: { cause: 'unknown', message: 'Permission denied' } }],
  [
    { error: 2, errorString: 'Unregistered' },
    { failure: undefined, torrent: { trackerMessage: 'Unregistered' } },
  ],
  [{ metadataPercentComplete: 0 }, { phase: 'fetchingMetadata' }],
  [{ percentDone: 0.25, sizeWhenDone: 100, desiredAvailable: 25 }, { torrent: { availability: 0.5 } }],
  [{ activityDate: 100, startDate: 900 }, { lastProgressAtMs: 900_000 }],
])('maps %j to %j', async (fields, expectedDownload) => {
  const { client, daemon } = connectTransmission();
  daemon.putTorrent('Ringfall', fields);

  expect(await client.listDownloads()).toMatchObject([expectedDownload]);
});

test('sends no torrent-stop when nothing is downloading', async () => {
  const { client, daemon } = connectTransmission();
  daemon.putTorrent('Ringfall', { status: 6 });

  await client.pauseAllDownloads();

  expect(daemon.calls.map(({ method }) => method)).toEqual(['torrent-get']);
});

test('changes only the first label', async () => {
  const { client, daemon } = connectTransmission();
  daemon.putTorrent('Ringfall', { labels: ['radarr', 'keep'] });

  await client.setCategory?.({ downloadId: 'a1', category: 'films' });

  expect(daemon.calls.at(-1)).toEqual({ method: 'torrent-set', arguments: { ids: ['a1'], labels: ['films', 'keep'] } });
});

test('reports a duplicate link', async () => {
  const { client } = connectWithArguments({ 'torrent-duplicate': { hashString: 'a1' } });

  await expect(client.addDownload({ link: 'magnet:?xt=urn:btih:a1' })).rejects.toMatchObject({
    details: { reason: 'alreadyAdded' },
  });
});

describe('speed limit', () => {
  test.each([
    [{}, undefined],
    [{ 'speed-limit-down-enabled': true }, 100_000],
    [{ 'speed-limit-down-enabled': true, 'alt-speed-enabled': true }, 50_000],
  ])('with %j is %s', async (switches, speedLimitBps) => {
    const { client } = connectWithArguments({ 'speed-limit-down': 100, 'alt-speed-down': 50, ...switches });

    expect(await client.getStatus()).toMatchObject({ speedLimitBps });
  });

  test('is written to the alternative limit while that is in effect', async () => {
    const { client, getLastCall } = connectWithArguments({ 'alt-speed-enabled': true });

    await client.setSpeedLimit({ speedLimitBps: 2e6 });

    expect(getLastCall()).toEqual({ method: 'session-set', arguments: { 'alt-speed-down': 2000 } });
  });
});
