import { mapDownload } from './mapping';
import type { Torrent } from './schemas';

function mapFields(fields: Partial<Torrent>) {
  return mapDownload({ id: 1, hashString: 'A1', ...fields }, 'service-1');
}

test('maps a running torrent', () => {
  const fields = {
    name: 'Ringfall',
    status: 4,
    sizeWhenDone: 1000,
    percentDone: 0.4,
    rateDownload: 50,
    eta: 12,
    addedDate: 100,
    activityDate: 200,
  };

  expect(mapFields(fields)).toEqual({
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
    torrent: { seedCount: 0, peerCount: 0, availability: 0.4, uploadSpeedBps: 0 },
  });
});

test.each([
  [0, 'paused'],
  [1, 'checking'],
  [2, 'checking'],
  [3, 'queued'],
  [4, 'downloading'],
  [5, 'seeding'],
  [6, 'seeding'],
  [99, 'queued'],
])('maps status %i to %s', (status, expectedState) => {
  expect(mapFields({ status }).state).toBe(expectedState);
});

test('maps a stopped, complete torrent to completed', () => {
  expect(mapFields({ status: 0, percentDone: 1 }).state).toBe('completed');
});

test('maps a local error to failed, even at full progress', () => {
  expect(mapFields({ status: 0, percentDone: 1, error: 3 }).state).toBe('failed');
});

test.each([1, 2])('ignores the tracker error %i', (error) => {
  expect(mapFields({ status: 4, error }).state).toBe('downloading');
});

test('dates the last progress of a torrent without activity from its addition', () => {
  expect(mapFields({ addedDate: 100 }).lastProgressAtMs).toBe(100_000);
});
