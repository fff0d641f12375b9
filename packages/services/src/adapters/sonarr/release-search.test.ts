import { invariant } from 'es-toolkit/util/invariant';

import { deleteVideoFiles } from '@dev/fake-services/state/library';
import { connectManager } from '@test/adapters/servarr';

/** Parts of Mildly Urgent, which has three seasons. */
const SERIES_PART = { kind: 'title', itemId: '7' } as const;
const SEASON_PART = { kind: 'season', itemId: '7', seasonNumber: 2 } as const;
const EPISODE_PART = { kind: 'episode', itemId: '7', episodeId: '90003203' } as const;

const getEpisodeLabel = (releaseName: string) => /^Mildly\.Urgent\.(\w+)/.exec(releaseName)?.[1];

test.each([
  { part: SERIES_PART, expectedLabels: ['S01', 'S02', 'S03'] },
  { part: SEASON_PART, expectedLabels: ['S02'] },
  { part: EPISODE_PART, expectedLabels: ['S01E03'] },
])('startAutomaticSearch searches for one $part.kind', async ({ part, expectedLabels }) => {
  const { manager, state, getTitle } = connectManager('sonarr');
  deleteVideoFiles(getTitle('mildly-urgent').videos);

  await manager.startAutomaticSearch(part);

  expect(state.searches.map(({ release }) => getEpisodeLabel(release.name))).toEqual(expectedLabels);
});

test.each([
  { part: SEASON_PART, expectedLabel: 'S02' },
  { part: EPISODE_PART, expectedLabel: 'S01E03' },
])('listReleases lists the releases of one $part.kind', async ({ part, expectedLabel }) => {
  const releases = await connectManager('sonarr').manager.listReleases(part);

  expect(new Set(releases.map(({ name }) => getEpisodeLabel(name)))).toEqual(new Set([expectedLabel]));
});

test('listReleases refuses a whole series', async () => {
  await expect(connectManager('sonarr').manager.listReleases(SERIES_PART)).rejects.toThrow(RangeError);
});

test('grabRelease puts a listed season pack in the queue', async () => {
  const { manager } = connectManager('sonarr');
  const [release] = await manager.listReleases(SEASON_PART);
  invariant(release, 'The search returned no release');

  await manager.grabRelease(release);

  expect(await manager.listQueueItems()).toContainEqual(expect.objectContaining({ releaseName: release.name }));
});
