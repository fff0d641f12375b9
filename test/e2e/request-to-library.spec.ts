import { expect } from '@playwright/test';

import { getStageDurationMs } from '@dev/fake-services/state/pipeline';
import { test } from '@test/browser/fixtures';
import { getRowCards } from '@test/browser/home-rows';

import { openTab, pressButton } from './actions';

const TITLE = /^The Goldfish Job/;

// Every stage outlasts the test, so only advanceTime completes one.
test.use({ fakeServicesOptions: { pipelineDurationMs: 30 * 60_000 } });

test('follows a requested film from search to Recently Added', async ({ app, page, fakeServices }) => {
  const { state, advanceTime } = fakeServices;
  const getTimelineStep = (label: RegExp) => page.getByRole('listitem').getByLabel(label);
  const titleButton = page.getByRole('button', { name: TITLE });
  const recentlyAddedCards = getRowCards(page, 'Recently Added');

  await test.step('Recently Added lacks the film', async () => {
    await app.launch({ seed: ['seerr', 'radarr', 'sonarr', 'qbittorrent', 'jellyfin'] });

    await expect(recentlyAddedCards.first()).toBeVisible();
    await expect(recentlyAddedCards.and(titleButton)).toHaveCount(0);
  });

  await test.step('a search leads to a request', async () => {
    await openTab(page, 'Discover');
    await page.getByRole('searchbox').fill('goldfish');
    await pressButton(page, TITLE);
    await pressButton(page, 'Request');
    await pressButton(page, 'Send request');

    await expect(getTimelineStep(/^Requested by Alex, done/)).toBeVisible();
    expect(state.requests.at(-1)).toMatchObject({ title: { slug: 'the-goldfish-job' }, status: 'approved' });
  });

  await test.step('the timeline shows the download', async () => {
    advanceTime(getStageDurationMs(state, 'search'));

    await expect(getTimelineStep(/^Release found, done/)).toBeVisible();
    await expect(getTimelineStep(/^Downloading, current step, qBittorrent/)).toBeVisible();
  });

  await test.step('Downloads lists the film and links to it', async () => {
    await pressButton(page, 'Back');
    await openTab(page, 'Downloads');
    await titleButton.filter({ has: page.getByRole('progressbar', { name: 'Downloading' }) }).click();
    await pressButton(page, 'Open film');

    await expect(getTimelineStep(/^Downloading, current step/)).toBeVisible();
  });

  await test.step('the timeline shows the import', async () => {
    advanceTime(getStageDurationMs(state, 'download'));

    await expect(getTimelineStep(/^Importing, current step/)).toBeVisible();
  });

  await test.step('the timeline shows that the film is ready', async () => {
    advanceTime(getStageDurationMs(state, 'import'));

    await expect(getTimelineStep(/^Ready to watch, done/)).toBeVisible();
  });

  await test.step('Recently Added starts with the film', async () => {
    await pressButton(page, 'Back');
    await openTab(page, 'Home');

    await expect(recentlyAddedCards.first()).toHaveAccessibleName(TITLE);
  });
});
