import type { ImportCandidate } from '@media-control/services/model/manager-maintenance';

import { createManagedEpisode } from '@test/factories/title-records';

import { hasDuplicateEpisode, suggestEpisodes, suggestFilmPath } from './match-files';

const EPISODES = [
  createManagedEpisode({ episodeId: '1x1', seasonNumber: 1, episodeNumber: 1 }),
  createManagedEpisode({ episodeId: '1x2', seasonNumber: 1, episodeNumber: 2 }),
  createManagedEpisode({ episodeId: '2x2', seasonNumber: 2, episodeNumber: 2 }),
];

function createCandidate(overrides: Partial<ImportCandidate>): ImportCandidate {
  return { path: '/a', fileName: 'Whorl.S01E02.mkv', sizeBytes: 1, episodeIds: [], isSample: false, ...overrides };
}

test.each<[string, Partial<ImportCandidate>, number | undefined, string[]]>([
  ['the match of the manager', { episodeIds: ['1x1', '1x2'] }, undefined, ['1x1', '1x2']],
  ['the file name when the manager matched another series', { episodeIds: ['other'] }, undefined, ['1x2']],
  ['the same number in the chosen season', {}, 2, ['2x2']],
  ['the chosen season for a season that does not exist', { fileName: 'Whorl.S09E02.mkv' }, 2, ['2x2']],
  ['nothing for a name without a number', { fileName: 'a8f3.mkv' }, 1, []],
  ['nothing for a sample', { isSample: true }, undefined, []],
])('suggestEpisodes returns %s', (_, overrides, seasonNumber, expectedIds) => {
  const episodes = suggestEpisodes(createCandidate(overrides), EPISODES, seasonNumber);

  expect(episodes.map(({ episodeId }) => episodeId)).toEqual(expectedIds);
});

test('suggestFilmPath returns the largest file that is not a sample', () => {
  const candidates = [
    createCandidate({ path: '/extra', sizeBytes: 1 }),
    createCandidate({ path: '/film', sizeBytes: 2 }),
    createCandidate({ path: '/sample', sizeBytes: 3, isSample: true }),
  ];

  expect(suggestFilmPath(candidates)).toBe('/film');
});

test('hasDuplicateEpisode detects an episode that a double-episode file also has', () => {
  const files = [['1x1', '1x2'], ['1x2']].map((episodeIds) => ({ path: '/a', itemId: '1', episodeIds }));

  expect(hasDuplicateEpisode(files)).toBe(true);
});
