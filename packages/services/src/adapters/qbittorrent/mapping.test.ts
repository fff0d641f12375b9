import { mapDownload } from './mapping';

test('maps a running torrent', () => {
  const torrent = {
    name: 'Ringfall',
    state: 'downloading',
    size: 1000,
    progress: 0.4,
    dlspeed: 50,
    eta: 12,
    added_on: 100,
    last_activity: 200,
  };

  expect(mapDownload('A1', torrent, 'service-1')).toEqual({
    id: 'a1',
    serviceId: 'service-1',
    title: 'Ringfall',
    state: 'downloading',
    sizeBytes: 1000,
    progress: 0.4,
    speedBps: 50,
    etaSec: 12,
    addedAtMs: 100_000,
    lastProgressAtMs: 200_000,
    protocol: 'torrent',
    torrent: { uploadSpeedBps: 0 },
  });
});

test.each([
  ['stalledDL', 'downloading'],
  ['metaDL', 'downloading'],
  ['queuedDL', 'queued'],
  ['pausedDL', 'paused'],
  ['stoppedDL', 'paused'],
  ['checkingResumeData', 'checking'],
  ['stalledUP', 'seeding'],
  ['pausedUP', 'completed'],
  ['stoppedUP', 'completed'],
  ['futureState', 'queued'],
])('maps state %s to %s', (state, expectedState) => {
  expect(mapDownload('a1', { state }, 'service-1').state).toBe(expectedState);
});

test.each(['error', 'missingFiles'])('maps state %s to failed, even at full progress', (state) => {
  expect(mapDownload('a1', { state, progress: 1 }, 'service-1').state).toBe('failed');
});

test('omits the ETA that stands for unknown', () => {
  expect(mapDownload('a1', { state: 'stalledDL', eta: 8_640_000 }, 'service-1').etaSec).toBeUndefined();
});

test('discards the stale speed and ETA of a failed torrent', () => {
  expect(mapDownload('a1', { state: 'error', dlspeed: 50, eta: 12 }, 'service-1')).toMatchObject({
    speedBps: 0,
    etaSec: undefined,
  });
});
