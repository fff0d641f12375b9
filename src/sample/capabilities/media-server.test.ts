import { createSampleStack, getItemIds } from '@test/sample-stack';

test.each([
  { viewerId: undefined, itemIds: ['ringfall-s2e3', 'last-train-to-umibe', 'fathom-song', 'redline-midnight'] },
  { viewerId: 'sam', itemIds: ['the-goldfish-job', 'deux-parapluies'] },
  { viewerId: 'robin', itemIds: [] },
])('lists the resume items for viewerId $viewerId, most recent first', async ({ viewerId, itemIds }) => {
  const { jellyfin } = createSampleStack();

  expect(getItemIds(await jellyfin.listResumeItems({ viewerId }))).toEqual(itemIds);
});

test('lists the next episode of each series that has none in progress', async () => {
  const { jellyfin } = createSampleStack();

  expect(getItemIds(await jellyfin.listNextUp())).toEqual([
    'fox-of-the-thousand-gates-s1e5',
    'wild-meridian-s1e3',
    'the-quiet-band-s1e3',
    'the-gilt-s1e4',
  ]);
});

test('lists only the episodes that have a file', async () => {
  const { jellyfin } = createSampleStack();

  expect(await jellyfin.listEpisodes({ itemId: 'wild-meridian' })).toHaveLength(3);
});

test('lists both versions of a film that two managers hold', async () => {
  const { files } = await createSampleStack().jellyfin.getTitle({ itemId: 'fathom-song' });

  expect(files).toMatchObject([{ quality: '1080p' }, { quality: '2160p' }]);
});

test('counts played episodes and resume positions as watch time', async () => {
  const { jellyfin } = createSampleStack();

  expect(await jellyfin.listWatchedTitles()).toContainEqual(
    expect.objectContaining({ name: 'Ringfall', watchedMinutes: 10 * 54 + 33 }),
  );
});

test('has no watch history for Robin', async () => {
  expect(await createSampleStack().jellyfin.listWatchedTitles({ viewerId: 'robin' })).toEqual([]);
});

describe('listSessions', () => {
  test('advances the positions with the clock', async () => {
    const { jellyfin, advanceClock } = createSampleStack();

    advanceClock({ seconds: 30 });

    expect(await jellyfin.listSessions()).toMatchObject([
      { playMethod: 'directPlay', item: { positionSec: 19 * 60 + 30 } },
      { playMethod: 'transcode', item: { positionSec: 24 * 60 + 30 } },
    ]);
  });

  test('omits a session whose file was deleted', async () => {
    const { jellyfin, radarr } = createSampleStack();

    await radarr.deleteTitle({ itemId: 'the-goldfish-job', shouldDeleteFiles: true });

    expect(await jellyfin.listSessions()).toMatchObject([{ viewerName: 'Alex' }]);
  });
});

describe('setPlayed', () => {
  test("clears a film's resume position", async () => {
    const { jellyfin } = createSampleStack();

    await jellyfin.setPlayed({ itemId: 'fathom-song', isPlayed: true });

    expect(await jellyfin.getTitle({ itemId: 'fathom-song' })).toMatchObject({ isPlayed: true, positionSec: 0 });
  });

  test('moves Next Up to the following episode', async () => {
    const { jellyfin } = createSampleStack();

    await jellyfin.setPlayed({ itemId: 'the-gilt-s1e4', isPlayed: true });

    expect(getItemIds(await jellyfin.listNextUp({ limit: 1 }))).toEqual(['the-gilt-s1e5']);
  });

  test('marks every episode of a series', async () => {
    const { jellyfin } = createSampleStack();

    await jellyfin.setPlayed({ itemId: 'ringfall', isPlayed: true });

    expect(await jellyfin.getTitle({ itemId: 'ringfall' })).toMatchObject({ isPlayed: true, unplayedEpisodeCount: 0 });
  });

  test('returns a played film to Unwatched', async () => {
    const { jellyfin } = createSampleStack();

    await jellyfin.setPlayed({ itemId: 'schwarzes-eis', isPlayed: false });

    expect(getItemIds(await jellyfin.listUnwatched())).toContain('schwarzes-eis');
  });

  test('changes nothing for another viewer', async () => {
    const { jellyfin } = createSampleStack();

    await jellyfin.setPlayed({ viewerId: 'robin', itemId: 'fathom-song', isPlayed: true });

    expect(await jellyfin.getTitle({ itemId: 'fathom-song' })).toMatchObject({ isPlayed: false, positionSec: 71 * 60 });
  });

  test('rejects a title that has no file', async () => {
    const change = createSampleStack().jellyfin.setPlayed({ itemId: 'mumblemoss', isPlayed: true });

    await expect(change).rejects.toMatchObject({ details: { reason: 'notFound' } });
  });
});
