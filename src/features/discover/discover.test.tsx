import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';
import { invariant } from 'es-toolkit/util/invariant';
import { router } from 'expo-router';

import type { FakeServiceType } from '@dev/fake-services/fake-stack';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';

async function openDiscover(types: FakeServiceType[], initialUrl = '/discover') {
  const device = await createConnectedPlatform(types);
  return { ...device, app: await renderApp({ platform: device.platform, initialUrl }) };
}

async function enterQuery(text: string) {
  await userEvent.paste(await screen.findByRole('searchbox'), text);
}

async function scrollGridToEnd() {
  const [card] = screen.getAllByRole('button', { name: /In library$/ });
  invariant(card, 'Expected at least one card');
  await fireEvent.scroll(card, { nativeEvent: { contentOffset: { x: 0, y: 600 } } });
  await advanceTime(1_000);
}

test('opens the request sheet from a trending title', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/discover' });

  await pressButton('Request A Thousand Small Fires');

  expect(await screen.findByRole('heading', { name: 'Request film' })).toBeVisible();
});

test('reads each page of a feed once as its grid scrolls', async () => {
  const { requests } = await openDiscover(['seerr']);
  await pressButton('Trending');
  await advanceTime(1_000);

  await scrollGridToEnd();
  await scrollGridToEnd();

  const pageUrls = requests.filter(({ url }) => url.includes('/trending')).map(({ url }) => new URL(url));
  expect(pageUrls.map(({ searchParams }) => searchParams.get('page'))).toEqual(['1', '2']);
});

test('shows the stored feeds offline', async () => {
  const { platform, app, setReachable } = await openDiscover(['seerr']);
  await screen.findByRole('button', { name: /^No\. 1\D/ });
  await app.unmount();
  setReachable('http://seerr.test', false);

  await renderApp({ platform, initialUrl: '/discover' });

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.getByRole('button', { name: /^No\. 1\D/ })).toBeVisible();
});

describe('search', () => {
  test('sends one request for a typed word', async () => {
    const { requests } = await openDiscover(['seerr']);

    await userEvent.type(await screen.findByRole('searchbox'), 'gold');
    await advanceTime(1_000);

    expect(requests.filter(({ url }) => url.includes('/search'))).toHaveLength(1);
  });

  test('shows the availability of a result', async () => {
    await openDiscover(['seerr'], '/discover?query=parish');

    expect(await screen.findByRole('button', { name: 'Moth Parish, 2021 · Pending' })).toBeVisible();
  });

  test('keeps the previous results until the next ones arrive', async () => {
    const { platform } = await createConnectedPlatform(['seerr']);
    const { httpTransport } = platform;
    platform.httpTransport = (request) => delay(1_000).then(() => httpTransport(request));
    await renderApp({ platform, initialUrl: '/discover?query=goldfish' });
    await screen.findByText('The Goldfish Job');

    await enterQuery('mumble');
    await screen.findByLabelText('Loading');

    expect(screen.getByText('The Goldfish Job')).toBeVisible();
    expect(await screen.findByText('Mumblemoss')).toBeVisible();
  });

  test('filters by media type', async () => {
    await openDiscover(['seerr'], '/discover?query=thousand');

    await pressButton('Series');

    expect(screen.getByText('Fox of the Thousand Gates')).toBeVisible();
    expect(screen.queryByText('A Thousand Small Fires')).toBeNull();
  });

  test('says when nothing matches', async () => {
    await openDiscover(['seerr']);

    await enterQuery("Ocean's 8 (2018)!");

    expect(await screen.findByRole('heading', { name: "Nothing found for “Ocean's 8 (2018)!”" })).toBeVisible();
  });

  test('applies the same query parameter again after the field was cleared', async () => {
    await openDiscover(['seerr'], '/discover?query=goldfish');
    await pressButton('Clear search');

    await act(() => router.navigate({ pathname: '/discover', params: { query: 'goldfish' } }));

    expect(screen.getByRole('searchbox')).toHaveDisplayValue('goldfish');
  });
});

describe('search without a request manager', () => {
  test('goes to every library manager', async () => {
    await openDiscover(['radarr', 'sonarr'], '/discover?query=thousand');

    expect(await screen.findByText('A Thousand Small Fires')).toBeVisible();
    expect(await screen.findByText('Fox of the Thousand Gates')).toBeVisible();
  });

  test('shows one manager’s results while the other is offline', async () => {
    const { setReachable } = await openDiscover(['radarr', 'sonarr']);
    setReachable('http://sonarr.test', false);

    await enterQuery('thousand');

    expect(await screen.findByText('Sonarr is offline')).toBeVisible();
    expect(await screen.findByText('A Thousand Small Fires')).toBeVisible();
  });
});

test('offers to add a service when none can search', async () => {
  await openDiscover(['qbittorrent']);

  expect(await screen.findByRole('button', { name: 'Add a service' })).toBeVisible();
});
