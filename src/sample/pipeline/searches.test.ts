import type { TitlePart } from '@media-control/services/model/library-manager';

import { createSampleStack, findQueueItem, getReference } from '@test/sample-stack';

const MISSING_FILM: TitlePart = { kind: 'title', itemId: 'the-seventh-landing' };
const HDTV_RELEASE = { guid: 'The.Seventh.Landing.1961.720p.HDTV.AAC2.0.x264-AERIAL', indexerId: 3 };
const UNSEEDED_RELEASE = { guid: 'The.Seventh.Landing.1961.1080p.BluRay.DTS-HD.MA.5.1.x264-RELIC', indexerId: 3 };

describe('automatic search', () => {
  test('imports a missing film once, however often it is started', async () => {
    const { radarr, advanceClock } = createSampleStack();

    await radarr.startAutomaticSearch(MISSING_FILM);
    await radarr.startAutomaticSearch(MISSING_FILM);
    advanceClock({ seconds: 45 });

    expect(await radarr.listHistory(MISSING_FILM)).toMatchObject([{ kind: 'imported' }, { kind: 'grabbed' }]);
  });

  test('grabs only the episodes that have neither a file nor a download', async () => {
    const { sonarr, jellyfin, advanceClock } = createSampleStack();

    await sonarr.startAutomaticSearch({ kind: 'season', itemId: 'wild-meridian', seasonNumber: 1 });
    advanceClock({ seconds: 45 });

    const items = await jellyfin.listEpisodes({ itemId: 'wild-meridian' });
    expect(items).toMatchObject([1, 2, 3, 5, 6, 7].map((episodeNumber) => ({ episode: { episodeNumber } })));
  });

  test.each([
    { itemId: 'rootcellar', cause: 'is not released' },
    { itemId: 'schwarzes-eis', cause: 'has a file that meets its profile' },
  ])('grabs nothing for a film that $cause', async ({ itemId }) => {
    const { radarr, advanceClock } = createSampleStack();

    await radarr.startAutomaticSearch({ kind: 'title', itemId });
    advanceClock({ seconds: 10 });

    expect(await findQueueItem(radarr, itemId)).toBeUndefined();
  });

  test('upgrades the file after a change to a better quality profile', async () => {
    const { radarr, advanceClock } = createSampleStack();

    await radarr.setQualityProfile({ itemId: 'the-goldfish-job', qualityProfileId: 4 });
    await radarr.startAutomaticSearch({ kind: 'title', itemId: 'the-goldfish-job' });
    advanceClock({ seconds: 45 });

    expect(await radarr.findTitle(getReference('the-goldfish-job'))).toMatchObject({
      file: { quality: 'WEBDL-1080p' },
    });
  });
});

describe('interactive search', () => {
  test('lists an acceptable release first', async () => {
    const [release] = await createSampleStack().radarr.listReleases(MISSING_FILM);

    expect(release).toMatchObject({ quality: 'WEBDL-1080p', rejections: [] });
  });

  test.each([
    { ...HDTV_RELEASE, rejections: ['The HD-1080p profile does not allow HDTV-720p'] },
    { ...UNSEEDED_RELEASE, rejections: ['No seeders; at least 1 is required'] },
  ])('gives the rejections $rejections', async (release) => {
    expect(await createSampleStack().radarr.listReleases(MISSING_FILM)).toContainEqual(
      expect.objectContaining(release),
    );
  });

  test('imports a grabbed release in spite of its rejections', async () => {
    const { radarr, advanceClock } = createSampleStack();
    await radarr.listReleases(MISSING_FILM);

    await radarr.grabRelease(HDTV_RELEASE);
    advanceClock({ seconds: 45 });

    expect(await radarr.findTitle(getReference(MISSING_FILM.itemId))).toMatchObject({ file: { quality: 'HDTV-720p' } });
  });

  test('makes no progress on a grabbed release without seeders', async () => {
    const { radarr, advanceClock } = createSampleStack();
    await radarr.listReleases(MISSING_FILM);

    await radarr.grabRelease(UNSEEDED_RELEASE);
    advanceClock({ seconds: 45 });

    expect(await findQueueItem(radarr, MISSING_FILM.itemId)).toMatchObject({ state: 'downloading', progress: 0 });
  });

  test('rejects a grab that no search preceded', async () => {
    await expect(createSampleStack().radarr.grabRelease(HDTV_RELEASE)).rejects.toMatchObject({
      details: { reason: 'releaseExpired' },
    });
  });
});
