import type { QueueItem } from '@media-control/services/model/library-manager';

import { createQueueItem } from '@test/factories/downloads';
import { createEntry, createIndexedTitle } from '@test/factories/title-index';

import { getCardState } from './card-state';

const title = createIndexedTitle({ tmdbId: 1 });

function createOwnItem(overrides: Partial<QueueItem>) {
  return createQueueItem({ title: createEntry({ tmdbId: 1 }), ...overrides });
}

test('weights the progress of several downloads by size', () => {
  const queueItems = [createOwnItem({ sizeBytes: 300, progress: 1 }), createOwnItem({ sizeBytes: 100, progress: 0 })];

  expect(getCardState(title, queueItems)).toEqual({ status: 'downloading', progress: 0.75 });
});

test('has no progress for a download of unknown size', () => {
  expect(getCardState(title, [createOwnItem({ state: 'queued', sizeBytes: 0 })])).toEqual({ status: 'queued' });
});

test('prefers a running download to a paused one', () => {
  const queueItems = [createOwnItem({ state: 'paused' }), createOwnItem({ state: 'downloading' })];

  expect(getCardState(title, queueItems).status).toBe('downloading');
});

test('ignores the downloads of other and of unmatched titles', () => {
  expect(getCardState(title, [createQueueItem({ title: createEntry({ tmdbId: 2 }) }), createQueueItem()])).toEqual({});
});

test.each([
  { failedManagerId: 'radarr', expectedStatus: 'noFile' },
  { failedManagerId: 'sonarr', expectedStatus: 'missing' },
])(
  'reports a film without a file as $expectedStatus when the queue of $failedManagerId is unknown',
  ({ failedManagerId, expectedStatus }) => {
    const film = createIndexedTitle({ serviceId: 'radarr', fileStatus: 'missing' });

    expect(getCardState(film, [], [failedManagerId]).status).toBe(expectedStatus);
  },
);

test('prefers missing episodes to the watch state', () => {
  expect(getCardState(createIndexedTitle({ isPlayed: true }, { fileStatus: 'partial' }), []).status).toBe('partial');
});
