import type { PlayableItem } from '../model/media-server';
import { findNextEpisode, selectEpisodeToPlay } from './episode-order';

const SPECIAL = { episode: { name: 'Special', seasonNumber: 0 } };
const PLAYED = { isPlayed: true, lastPlayedAtMs: 2000 };

/** Each `itemId` is the episode's index. */
function createEpisodes(fieldsByIndex: Partial<PlayableItem>[]): PlayableItem[] {
  const defaults = { serviceId: 'server', titleItemId: 'series', titleName: 'Series', positionSec: 0, isPlayed: false };
  return fieldsByIndex.map((fields, index) => ({ ...defaults, itemId: String(index), ...fields }));
}

test.each([
  ['the first regular episode of an unstarted series', [SPECIAL, {}, {}], '1'],
  ['the episode after the last played one', [{}, PLAYED, {}], '2'],
  ['an unfinished episode that was watched last', [{ positionSec: 60, lastPlayedAtMs: 3000 }, PLAYED, {}], '0'],
  ['no unfinished episode that was abandoned earlier', [{ positionSec: 60, lastPlayedAtMs: 1000 }, PLAYED, {}], '2'],
  ['the first episode of a finished series', [PLAYED, PLAYED], '0'],
  ['a special when there is nothing else', [SPECIAL], '0'],
])('selects %s', (_description, fields, expectedId) => {
  expect(selectEpisodeToPlay(createEpisodes(fields)).itemId).toBe(expectedId);
});

test('rejects a series without episodes', () => {
  expect(() => selectEpisodeToPlay([])).toThrow('no episode');
});

test('finds no next episode after an item that is not in the list', () => {
  expect(findNextEpisode(createEpisodes([{}, {}]), 'deleted')).toBeNull();
});
