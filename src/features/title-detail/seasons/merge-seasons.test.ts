import { createPlayableItem } from '@test/factories/media-server';
import { createManagedEpisode, createTitleDownload } from '@test/factories/title-records';

import { findActiveSeason, getAbsenceReason, mergeSeasons } from './merge-seasons';

function createLibraryEpisode(seasonNumber: number, { isPlayed = false } = {}) {
  return createPlayableItem({ isPlayed, episode: { seasonNumber, episodeNumber: 1, name: 'Pilot' } });
}

test('joins the records of one episode by its numbers', () => {
  const managedEpisode = createManagedEpisode({ seasonNumber: 1, episodeNumber: 1 });
  const playableItem = createLibraryEpisode(1);

  const [season] = mergeSeasons({ managedEpisodes: [managedEpisode], playableItems: [playableItem] });

  expect(season?.episodes).toMatchObject([{ managedEpisode, playableItem }]);
});

test('lists specials last', () => {
  const seasons = mergeSeasons({ playableItems: [0, 10, 2].map((seasonNumber) => createLibraryEpisode(seasonNumber)) });

  expect(seasons.map(({ seasonNumber }) => seasonNumber)).toEqual([2, 10, 0]);
});

test('keeps episodes without numbers apart', () => {
  const playableItems = ['a', 'b'].map((itemId) => createPlayableItem({ itemId, episode: { name: 'Extra' } }));

  expect(mergeSeasons({ playableItems })[0]?.episodes).toHaveLength(2);
});

test('the active season has the next episode to watch', () => {
  const seasons = mergeSeasons({
    playableItems: [createLibraryEpisode(1, { isPlayed: true }), createLibraryEpisode(2)],
  });

  expect(findActiveSeason(seasons)?.seasonNumber).toBe(2);
});

test('a season with a download is active before one with unwatched episodes', () => {
  const managedEpisode = createManagedEpisode({ seasonNumber: 3 });
  const seasons = mergeSeasons({
    playableItems: [createLibraryEpisode(1)],
    managedEpisodes: [managedEpisode],
    downloads: [createTitleDownload({ episodes: [managedEpisode] })],
  });

  expect(findActiveSeason(seasons)?.seasonNumber).toBe(3);
});

test.each([
  [{ airsAtMs: 999 }, 'missing'],
  [{ airsAtMs: 1_001 }, 'unaired'],
  [{}, 'unaired'],
  [{ airsAtMs: 999, isMonitored: false }, undefined],
])('at time 1000 an episode without a file and with %j is %s', (overrides, expectedReason) => {
  const episode = { key: '1x1', seasonNumber: 1, name: 'Pilot', managedEpisode: createManagedEpisode(overrides) };

  expect(getAbsenceReason(episode, 1_000)).toBe(expectedReason);
});
