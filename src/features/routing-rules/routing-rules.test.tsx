import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import type { RoutingRule } from '@/database/schema/routing-rules';
import { createFakeStack } from '@dev/fake-services/fake-stack';
import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  runEarlierLaunch,
  storeServices,
} from '@test/connected-platform';
import { createRoutingRule } from '@test/factories/requests';
import { createFakeEntitlementProvider } from '@test/fakes/create-fake-platform';
import { renderApp } from '@test/render-app';
import { pressButton, selectMenuItem } from '@test/screen-actions';
import { getServiceAt } from '@test/start-test-runtime';

const RULES_URL = '/routing-rules';
const JAPANESE_ANIMATION_SHEET_URL = '/title/request?mediaType=movie&tmdbId=900005';
const ENGLISH_ANIMATION_SHEET_URL = '/title/request?mediaType=movie&tmdbId=900023';
const ANIME_SERVER_ID = 1;

async function createPlatformWithRules(rules: Partial<RoutingRule>[]) {
  const { platform } = await createConnectedPlatform(['seerr']);
  await runEarlierLaunch(platform, async (runtime) => {
    const { id: serviceId, profileId } = getServiceAt(runtime);
    for (const [position, rule] of rules.entries()) {
      await upsertRoutingRule(runtime.database, createRoutingRule({ serviceId, profileId, position, ...rule }));
    }
  });
  return platform;
}

async function addAnimeServerRule(name: string, genreName: string) {
  await pressButton('Add a rule');
  await userEvent.paste(await screen.findByLabelText('Name'), name);
  await selectMenuItem(/^Genre/, genreName);
  await selectMenuItem(/^Server/, 'Anime');
  await pressButton('Save');
  await screen.findByRole('button', { name: `Actions for ${name}` });
}

test.each([
  ['Japanese', JAPANESE_ANIMATION_SHEET_URL],
  ['English-language', ENGLISH_ANIMATION_SHEET_URL],
])('acceptance 6: a rule on the Animation genre pre-selects its server for %s animation', async (_, sheetUrl) => {
  await renderApp({ platform: await createPlatformWithRules([]), initialUrl: RULES_URL });
  await addAnimeServerRule('Cartoons', 'Animation');

  await act(() => router.push(sheetUrl));

  expect(await screen.findByRole('button', { name: 'Server, Anime' })).toBeVisible();
  expect(screen.getByText('Chosen by your rule “Cartoons”')).toBeVisible();
});

test('acceptance 6: a rule on Anime pre-selects its server for Japanese animation', async () => {
  await renderApp({ platform: await createPlatformWithRules([]), initialUrl: RULES_URL });
  await addAnimeServerRule('Anime films', 'Anime');

  await act(() => router.push(JAPANESE_ANIMATION_SHEET_URL));

  expect(await screen.findByRole('button', { name: 'Server, Anime' })).toBeVisible();
  expect(screen.getByText('Chosen by your rule “Anime films”')).toBeVisible();
});

test('acceptance 6: a rule on Anime leaves English-language animation on the default server', async () => {
  const platform = await createPlatformWithRules([{ genreId: 'anime', serverId: ANIME_SERVER_ID }]);

  await renderApp({ platform, initialUrl: ENGLISH_ANIMATION_SHEET_URL });

  expect(await screen.findByRole('button', { name: 'Server, Radarr' })).toBeVisible();
  expect(screen.queryByText(/^Chosen by your rule/)).toBeNull();
});

test('sample mode starts with a rule for anime', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: RULES_URL });

  expect(await screen.findByRole('button', { name: /Series · Anime.*Sonarr Anime · HD-1080p/ })).toBeVisible();
});

test('a rule that is moved up takes precedence', async () => {
  const platform = await createPlatformWithRules([{ name: 'First' }, { name: 'Second' }]);
  await renderApp({ platform, initialUrl: RULES_URL });

  await selectMenuItem('Actions for Second', 'Move up');
  await act(() => router.push(ENGLISH_ANIMATION_SHEET_URL));

  expect(await screen.findByText('Chosen by your rule “Second”')).toBeVisible();
});

test('flags a rule whose server is gone until it gets another', async () => {
  await renderApp({ platform: await createPlatformWithRules([{ serverId: 9 }]), initialUrl: RULES_URL });

  await pressButton(/Skipped: its server is gone/);
  await selectMenuItem('Server, Not set', 'Radarr 4K');
  await pressButton('Save');

  expect(await screen.findByText('Radarr 4K · Ultra-HD')).toBeVisible();
  expect(screen.queryByText(/^Skipped/)).toBeNull();
});

test('clears the server when the media type changes', async () => {
  await renderApp({ platform: await createPlatformWithRules([]), initialUrl: `${RULES_URL}/edit` });
  await selectMenuItem(/^Server/, 'Radarr 4K');

  await userEvent.press(screen.getByRole('tab', { name: 'Series' }));

  expect(await screen.findByRole('button', { name: 'Server, Not set' })).toBeVisible();
});

test('asks for a name and a server before it saves', async () => {
  await renderApp({ platform: await createPlatformWithRules([]), initialUrl: `${RULES_URL}/edit` });

  await pressButton('Save');

  expect(await screen.findByText('Give the rule a name.')).toBeVisible();
  expect(screen.getByText('Choose a server to send these requests to.')).toBeVisible();
});

describe('with two request managers', () => {
  const CABIN_URL = 'http://cabin.test';

  async function renderWithTwoManagers(initialUrl: string) {
    const { seerr } = createFakeStack().services;
    const { platform, requests } = await createConnectedPlatform(['seerr'], { extraServers: { [CABIN_URL]: seerr } });
    const addresses = { local: { url: CABIN_URL } };
    const secrets = { credentials: seerr.credentials };
    await storeServices(platform, [createServiceDraft('seerr', { name: 'Cabin', addresses, secrets })]);
    await renderApp({ platform, initialUrl });
    return { listPosts: () => requests.filter(({ method }) => method === 'POST') };
  }

  test('a rule sends the request to a server of the second', async () => {
    const { listPosts } = await renderWithTwoManagers(RULES_URL);
    await pressButton('Add a rule');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Films');
    await selectMenuItem('Request via, Seerr', 'Cabin');
    await selectMenuItem(/^Server/, 'Anime');
    await pressButton('Save');
    await screen.findByText('Cabin · Anime · HD-1080p');

    await act(() => router.push(ENGLISH_ANIMATION_SHEET_URL));
    await pressButton('Send request');

    expect(listPosts().map(({ url }) => url)).toEqual([`${CABIN_URL}/api/v1/request`]);
    expect(listPosts()[0]?.body).toContain(`"serverId":${ANIME_SERVER_ID}`);
  });

  test('the sheet sends the request only to the chosen one', async () => {
    const { listPosts } = await renderWithTwoManagers(ENGLISH_ANIMATION_SHEET_URL);
    await screen.findByRole('button', { name: 'Server, Radarr' });

    await selectMenuItem('Request via, Seerr', 'Cabin');
    await pressButton('Send request');

    expect(listPosts().map(({ url }) => url)).toEqual([`${CABIN_URL}/api/v1/request`]);
  });
});

describe('on the free tier', () => {
  async function renderFreeApp(initialUrl: string, rules: Partial<RoutingRule>[]) {
    const platform = await createPlatformWithRules(rules);
    return renderApp({ platform: { ...platform, entitlementProvider: createFakeEntitlementProvider() }, initialUrl });
  }

  test.each([RULES_URL, `${RULES_URL}/edit`])('%s leads to the paywall', async (url) => {
    const app = await renderFreeApp(url, []);

    await pressButton('Unlock with Pro');

    expect(app.getPathnameWithParams()).toBe('/paywall?feature=routingRules');
  });

  test('does not apply a stored rule', async () => {
    await renderFreeApp(JAPANESE_ANIMATION_SHEET_URL, [{ serverId: ANIME_SERVER_ID }]);

    expect(await screen.findByRole('button', { name: 'Server, Radarr' })).toBeVisible();
  });

  test('deletes a stored rule after confirmation', async () => {
    await renderFreeApp(RULES_URL, [{ name: 'Cartoons' }]);

    await selectMenuItem('Actions for Cartoons', 'Delete');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeVisible();
    expect(screen.queryByText('Cartoons')).toBeNull();
  });
});
