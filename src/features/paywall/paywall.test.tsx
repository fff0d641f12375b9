import { screen, userEvent } from '@testing-library/react-native';

import type { Entitlement, EntitlementProvider } from '@/platform/entitlement/entitlement-provider';
import { createSamplePlatform } from '@test/connected-platform';
import { createFakeEntitlementProvider, createFakePlatform, PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';
import { createDeviceWithRadarr } from '@test/service-device';

const SUBSCRIBE_BUTTON = 'Subscribe for £14.99 a year';
const SUBSCRIPTION: Entitlement = { tier: 'pro', source: 'monthly', expiresAtMs: null };

function rejectCall() {
  return Promise.reject(new Error('The store is unavailable'));
}

/** On a device without a profile. */
async function openPaywall(storeOverrides: Partial<EntitlementProvider> = {}, initialUrl = '/paywall') {
  const entitlementProvider = { ...createFakeEntitlementProvider(), ...storeOverrides };
  await renderApp({ platform: createFakePlatform({ entitlementProvider }), initialUrl });
  return entitlementProvider;
}

test.each([
  ['services', 'Connect more than one service'],
  ['routingRules', 'Send each request to the right server'],
  ['unknown', 'Get more from your servers'],
])('the headline for the feature %s is "%s"', async (feature, name) => {
  await openPaywall({}, `/paywall?feature=${feature}`);

  expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
});

test('states the renewal terms of the selected plan', async () => {
  await openPaywall();

  await userEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));

  expect(screen.getByText(/^Renews at £1.99 each month/)).toBeOnTheScreen();
});

test('a purchase returns to the previous screen with Pro', async () => {
  const app = await renderApp({ platform: await createSamplePlatform(), initialUrl: '/settings' });
  await pressButton(/^Free/);

  await pressButton(SUBSCRIBE_BUTTON);

  expect(await screen.findByRole('button', { name: /^Pro.*Annual subscription/ })).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/settings');
});

test('a purchase from the service picker continues to the form of the selected service', async () => {
  const { platform } = await createDeviceWithRadarr();
  const app = await renderApp({ platform, initialUrl: '/services' });
  await pressButton(/^Sonarr/);

  await pressButton(SUBSCRIBE_BUTTON);

  expect(await screen.findByLabelText('At home')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/services/add/sonarr');
});

test.each([
  ['cancelled', 'Purchase cancelled'],
  ['refused', 'The purchase didn’t go through'],
] as const)('a %s purchase says so and can be tried again', async (status, expectedText) => {
  await openPaywall({ purchase: async () => ({ status }) });

  await pressButton(SUBSCRIBE_BUTTON);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeEnabled();
});

test('a pending purchase blocks a second one', async () => {
  await openPaywall({ purchase: async () => ({ status: 'pending' }) });

  await pressButton(SUBSCRIBE_BUTTON);

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SUBSCRIBE_BUTTON })).toBeDisabled();
});

test('reports a store that fails during a purchase', async () => {
  await openPaywall({ purchase: rejectCall });

  await pressButton(SUBSCRIBE_BUTTON);

  expect(await screen.findByText('Can’t reach the store')).toBeOnTheScreen();
});

test('Retry loads the plans once the store answers', async () => {
  const store = await openPaywall({ getOfferings: rejectCall });
  await screen.findByText('Can’t reach the store');
  store.getOfferings = async () => [{ kind: 'lifetime', displayPrice: '39,99 €' }];

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: 'Buy for 39,99 €' })).toBeOnTheScreen();
});

test.each([
  ['Pro is unlocked. Thank you!', PRO_ENTITLEMENT],
  ['Nothing to restore', { tier: 'free' }],
] as const)('restoring reports "%s"', async (expectedText, entitlement) => {
  await openPaywall({ restore: async () => entitlement });

  await pressButton('Restore purchases');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('offers a subscriber no plan', async () => {
  await openPaywall({ getEntitlement: async () => SUBSCRIPTION });

  await screen.findByRole('heading', { name: 'You have Pro' });

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
});

test('leads a subscriber to the store’s subscription management', async () => {
  const openSubscriptionManagement = jest.fn().mockResolvedValue(undefined);
  await openPaywall({ getEntitlement: async () => SUBSCRIPTION, openSubscriptionManagement });

  await pressButton('Manage subscription');

  expect(openSubscriptionManagement).toHaveBeenCalledWith('monthly');
});
