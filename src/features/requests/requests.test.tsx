import { screen } from '@testing-library/react-native';

import { createFakeStack, type FakeStack } from '@dev/fake-services/fake-stack';
import { createRequest } from '@dev/fake-services/seerr/create-request';
import { createConnectedPlatform, createServiceDraft, storeServices } from '@test/connected-platform';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { createSeerrUserPlatform } from '@test/seerr-user-platform';

const initialUrl = '/requests';

function getRequestStatus({ state }: FakeStack, slug: string) {
  return state.requests.find(({ title }) => title.slug === slug)?.status;
}

test('approves a pending request', async () => {
  const { platform, stack } = await createConnectedPlatform(['seerr']);
  await renderApp({ platform, initialUrl });

  await pressButton('Approve, Moth Parish');

  expect(await screen.findByRole('button', { name: /^Pending ?2$/ })).toBeVisible();
  expect(getRequestStatus(stack, 'moth-parish')).toBe('approved');
});

test.each([
  ['Decline request', 'declined'],
  ['Keep it', 'pending'],
])('answering "%s" after Decline leaves the request %s', async (answer, expectedStatus) => {
  const { platform, stack } = await createConnectedPlatform(['seerr']);
  await renderApp({ platform, initialUrl });

  await pressButton('Decline, Moth Parish');
  await pressButton(answer);
  await advanceTime(1_000);

  expect(getRequestStatus(stack, 'moth-parish')).toBe(expectedStatus);
});

test('filters by status', async () => {
  const { platform } = await createConnectedPlatform(['seerr']);
  await renderApp({ platform, initialUrl });

  await pressButton(/^Declined ?1$/);

  expect(await screen.findByText('Letters from the Low Field')).toBeVisible();
  expect(screen.queryByText('Moth Parish')).toBeNull();
});

describe('a user who may not manage requests', () => {
  test('is offered only to cancel', async () => {
    const { platform } = await createSeerrUserPlatform('maya');
    await renderApp({ platform, initialUrl });

    await pressButton('Actions for Moth Parish');

    expect(screen.getByRole('menuitem')).toHaveTextContent('Cancel request');
    expect(screen.queryByRole('button', { name: 'Approve, Moth Parish' })).toBeNull();
  });

  test('cancels their own request', async () => {
    const { platform, stack } = await createSeerrUserPlatform('maya');
    await renderApp({ platform, initialUrl });

    await selectMenuItem('Actions for Moth Parish', 'Cancel request');
    await pressButton('Cancel request');

    expect(await screen.findByText('Request cancelled')).toBeOnTheScreen();
    expect(getRequestStatus(stack, 'moth-parish')).toBeUndefined();
  });
});

test('acts only on the request manager that holds the request', async () => {
  const otherStack = createFakeStack();
  const url = 'http://other-seerr.test';
  const { platform, stack } = await createConnectedPlatform(['seerr'], {
    extraServers: { [url]: otherStack.services.seerr },
  });
  const { credentials } = otherStack.services.seerr;
  await storeServices(platform, [
    createServiceDraft('seerr', { addresses: { local: { url } }, secrets: { credentials } }),
  ]);
  stack.state.requests = stack.state.requests.filter(({ title }) => title.slug !== 'moth-parish');
  await renderApp({ platform, initialUrl });

  await pressButton('Approve, Moth Parish');

  expect(await screen.findByText('Moth Parish approved')).toBeOnTheScreen();
  expect(getRequestStatus(otherStack, 'moth-parish')).toBe('approved');
});

test('reads the titles of only the rendered rows among 300 requests', async () => {
  const { platform, stack, requests } = await createConnectedPlatform(['seerr'], { extraMovieCount: 300 });
  const { state } = stack;
  state.requests = state.titles
    .slice(-300)
    .map(({ tmdbId }) => createRequest(state, state.users.maya, { mediaType: 'movie', mediaId: tmdbId, is4k: false }));
  await renderApp({ platform, initialUrl });

  await screen.findByRole('button', { name: /^Pending ?300$/ });
  await advanceTime(1_000);

  const titleReadCount = requests.filter(({ url }) => url.includes('/movie/')).length;
  expect(titleReadCount).toBeGreaterThan(0);
  expect(titleReadCount).toBeLessThan(20);
});

test('shows the stored requests offline, with their actions disabled and the reason', async () => {
  const { platform, setReachable } = await createConnectedPlatform(['seerr']);
  const firstLaunch = await renderApp({ platform, initialUrl });
  await screen.findByRole('button', { name: 'Approve, Moth Parish' });
  await firstLaunch.unmount();
  setReachable('http://seerr.test', false);

  await renderApp({ platform, initialUrl });

  expect(await screen.findByText('You’re offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Approve, Moth Parish' })).toBeDisabled();
  expect(screen.getByText('Actions are unavailable while Seerr is offline.')).toBeVisible();
});

test('leads from an empty list to Discover', async () => {
  const { platform, stack } = await createConnectedPlatform(['seerr']);
  stack.state.requests = [];
  const app = await renderApp({ platform, initialUrl });

  await pressButton('Find a title');

  expect(app.getPathname()).toBe('/discover');
});
