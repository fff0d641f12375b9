import { expect, type Page } from '@playwright/test';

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

function readPositionSec(page: Page): Promise<number> {
  return page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
}

async function playWithFrenchSubtitles(page: Page): Promise<void> {
  await pressButton(page, EPISODE_CARD);
  await pressButton(page, 'Subtitles');
  await page.getByRole('radio', { name: /^French/ }).click();
}

test("plays Jellyfin's HLS stream with the second subtitle track, and reports progress within 10 s", async ({
  app,
  page,
  fakeServices,
}) => {
  const { playbackReports } = fakeServices.state;
  await app.launch({ seed: ['jellyfin'] });

  await playWithFrenchSubtitles(page);
  await expect.poll(() => readVisibleSubtitles(page)).toMatch(FRENCH_CUE);
  // A report beyond this position cannot be the one that the track change itself sent.
  const laterPositionSec = (await readPositionSec(page)) + 2;
  await expect.poll(() => readPositionSec(page)).toBeGreaterThan(laterPositionSec);

  await expect
    .poll(() => playbackReports.findLast(({ event }) => event === 'progress')?.positionSec, { timeout: 10_000 })
    .toBeGreaterThan(laterPositionSec);
});

test('plays the sample clip with subtitles', async ({ app, page }) => {
  await app.launch({ seed: 'sample' });

  await playWithFrenchSubtitles(page);

  await expect.poll(() => readVisibleSubtitles(page)).toMatch(FRENCH_CUE);
});
