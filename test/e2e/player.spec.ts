import { expect, type Locator, type Page } from '@playwright/test';

import { test } from '@test/browser/fixtures';

import { pressButton } from './actions';

const EPISODE_CARD = /^Ringfall, .* left$/;
const FRENCH_CUE = /Le signal|Nous décollons|Personne n’est|Écoute|La prochaine ville|un autre train/;

/** The browser draws the active cues of a showing track in a shadow tree that no locator reaches. */
function readVisibleSubtitles(page: Page): Promise<string> {
  return page.locator('video').evaluate((video: HTMLVideoElement) =>
    Array.from(video.textTracks)
      .filter(({ mode }) => mode === 'showing')
      .flatMap(({ activeCues }) => Array.from(activeCues ?? [], (cue) => (cue as VTTCue).text))
      .join('\n'),
  );
}

async function playWithFrenchSubtitles(page: Page): Promise<void> {
  await page.addLocatorHandler(page.getByRole('button', { name: 'Show controls' }), (surface) => surface.click());
  await pressButton(page, EPISODE_CARD);
  await pressButton(page, 'Subtitles');
  await page.getByRole('radio', { name: /^French/ }).click();
}

test("plays Jellyfin's HLS stream with the second subtitle track, and reports progress within 10 s", async ({
  app,
  page,
  fakeServices,
}) => {
  const listPositionsSec = () =>
    fakeServices.state.playbackReports
      .filter(({ event }) => event === 'progress')
      .map(({ positionSec }) => positionSec);
  await app.launch({ seed: ['jellyfin'] });

  await playWithFrenchSubtitles(page);

  await expect.poll(() => readVisibleSubtitles(page)).toMatch(FRENCH_CUE);
  await expect.poll(listPositionsSec, { timeout: 10_000 }).not.toEqual([]);
  const [firstPositionSec = 0] = listPositionsSec();
  await expect.poll(() => listPositionsSec().at(-1)).toBeGreaterThan(firstPositionSec);
});

test('plays the sample clip with subtitles', async ({ app, page }) => {
  await app.launch({ seed: 'sample' });

  await playWithFrenchSubtitles(page);

  await expect.poll(() => readVisibleSubtitles(page)).toMatch(FRENCH_CUE);
});

test('keeps the subtitles of a paused video above the controls in landscape', async ({ app, page }) => {
  const getBounds = (locator: Locator) => locator.evaluate((element) => element.getBoundingClientRect());
  await app.launch({ seed: 'sample' });
  await playWithFrenchSubtitles(page);
  await pressButton(page, 'Pause');

  await page.setViewportSize({ width: 844, height: 390 });

  await expect
    .poll(async () => (await getBounds(page.getByRole('slider'))).top - (await getBounds(page.locator('video'))).bottom)
    .toBeGreaterThanOrEqual(0);
});
