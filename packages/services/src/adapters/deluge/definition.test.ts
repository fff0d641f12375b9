import { connectDownloadClient } from '@test/adapters/connect-download-client';
import { type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeDeluge, type FakeDelugeOptions } from '@test/fakes/fake-deluge';

import { createMemorySessionStore } from '../../http/session';
import { delugeDefinition } from './definition';

function connectDeluge(options: FakeDelugeOptions & ConnectionOptions = {}) {
  return connectDownloadClient(delugeDefinition, createFakeDeluge(options), options);
}

function listDownloads(options: FakeDelugeOptions) {
  return connectDeluge(options).client.listDownloads();
}

afterEach(() => jest.restoreAllMocks());

describe('connection', () => {
  test('is recognised without a credential', async () => {
    expect(await delugeDefinition.probeIdentity(connectDeluge().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectDeluge({ overrides: overrideResponse('*', { name: 'other' }) });

    await expect(delugeDefinition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test("connects the web interface and reports the daemon's version", async () => {
    expect(await connectDeluge().adapter.testConnection()).toEqual({ version: '2.2.0' });
  });

  test('refuses a wrong password', async () => {
    const { adapter } = connectDeluge({ credentials: { password: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('logs in again when its session has expired', async () => {
    const { adapter } = connectDeluge({ sessionStore: createMemorySessionStore('_session_id=expired') });

    expect(await adapter.testConnection()).toHaveProperty('version');
  });

  test('connects once for parallel calls', async () => {
    const { client, server } = connectDeluge();

    await Promise.all([client.listDownloads(), client.getStatus()]);

    expect(server.calls.filter(({ method }) => method === 'web.connect')).toHaveLength(1);
  });

  test('reports a stopped daemon as unreachable', async () => {
    await expect(listDownloads({ isDaemonRunning: false })).rejects.toMatchObject({ kind: 'unreachable' });
  });
});

describe('reads', () => {
  test.each([
    ['Downloading', false, 'downloading'],
    ['Queued', false, 'queued'],
    ['Queued', true, 'seeding'],
    ['Paused', false, 'paused'],
    ['Paused', true, 'completed'],
    ['Checking', false, 'checking'],
    ['Moving', true, 'checking'],
  ])('maps the state %s with is_finished=%s to %s', async (state, isFinished, expectedState) => {
    expect(await listDownloads({ torrents: [{ state, is_finished: isFinished }] })).toMatchObject([
      { state: expectedState },
    ]);
  });

  test.each([{ eta: 0 }, { eta: -1 }, { state: 'Seeding', eta: 600 }])('has no ETA for %j', async (torrent) => {
    expect(await listDownloads({ torrents: [torrent] })).toMatchObject([{ etaSec: undefined }]);
  });

  test.each([
    ['Missing or invalid torrent data!', 'missingFiles'],
    ['Bad address', 'diskFull'],
    ['Permission denied', 'unknown'],
  ])('lists a torrent at 100%% with the error "%s" as failed with %s', async (message, cause) => {
    const torrents = [{ state: 'Error', message, progress: 100, total_wanted: 1000, total_remaining: 750 }];

    expect(await listDownloads({ torrents })).toMatchObject([{ state: 'failed', progress: 0.25, failure: { cause } }]);
  });

  test('turns the time since the last data into an instant', async () => {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T10:20Z'));

    expect(
      await listDownloads({ torrents: [{ time_since_download: 1200 }, { time_since_download: -1 }] }),
    ).toMatchObject([{ lastProgressAtMs: Date.parse('2027-01-09T10:00Z') }, { lastProgressAtMs: undefined }]);
  });

  test('reads -1 as no limit and as unknown free space', async () => {
    expect(await connectDeluge().client.getStatus()).toEqual({ isPaused: false });
  });

  test('has no categories while the Label plugin is disabled', async () => {
    expect(await connectDeluge().client.listCategories?.()).toEqual([]);
  });
});

describe('actions', () => {
  test('keeps the files of a removed torrent', async () => {
    const { client, server } = connectDeluge();

    await client.removeDownload({ downloadId: 'A1' });

    expect(server.calls.at(-1)).toEqual({ method: 'core.remove_torrent', params: ['a1', false] });
  });

  test('pauses nothing when there are only seeds', async () => {
    const { client, server } = connectDeluge({ torrents: [{ state: 'Seeding' }] });

    await client.pauseAllDownloads();

    expect(server.calls.map(({ method }) => method)).not.toContain('core.pause_torrents');
  });

  test('resumes one torrent of a paused session and keeps the others paused', async () => {
    const { client, server } = connectDeluge({
      isSessionPaused: true,
      torrents: [{ state: 'Paused' }, { state: 'Paused' }],
    });

    await client.resumeDownload({ downloadId: 'a2' });

    expect(server.calls.filter(({ method }) => /^core\.(pause|resume)/.test(method))).toEqual([
      { method: 'core.pause_torrents', params: [['a1']] },
      { method: 'core.resume_session', params: [] },
      { method: 'core.resume_torrents', params: [['a2']] },
    ]);
  });

  test('creates a missing label in lower case before it sets it', async () => {
    const { client, server } = connectDeluge({ labels: ['tv'] });

    await client.setCategory?.({ downloadId: 'a1', category: 'Radarr' });

    expect(server.calls.filter(({ method }) => /^label\.(add|set)/.test(method))).toEqual([
      { method: 'label.add', params: ['radarr'] },
      { method: 'label.set_torrent', params: ['a1', 'radarr'] },
    ]);
  });
});
