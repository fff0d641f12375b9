import { screen, userEvent } from '@testing-library/react-native';

import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  storeServices,
} from '@test/connected-platform';
import { createFakeTailscale } from '@test/fakes/network/fake-tailscale';
import { renderApp } from '@test/render-app';
import { pressButton } from '@test/screen-actions';
import { listSavedServices } from '@test/service-device';

/** Only a key of the in-process transport, which opens no connection. */
const TAILSCALE_ORIGIN = 'https://api.tailscale.com';

async function openSampleNetwork(initialUrl = '/network') {
  return renderApp({ platform: await createSamplePlatform(), initialUrl });
}

async function enterQuery(query: string) {
  await userEvent.paste(await screen.findByLabelText('Name, IP or MAC address'), query);
}

async function openTailscaleForm() {
  const tailscale = createFakeTailscale();
  const device = await createConnectedPlatform([], { extraServers: { [TAILSCALE_ORIGIN]: tailscale } });
  await renderApp({ platform: device.platform, initialUrl: '/services/add/tailscale' });
  await userEvent.paste(await screen.findByLabelText('Token'), tailscale.credentials.token);
  return device;
}

async function createTailnetPlatform(devices: object[]) {
  const tailscale = createFakeTailscale(devices);
  const { platform } = await createConnectedPlatform([], { extraServers: { 'http://tailscale.test': tailscale } });
  await storeServices(platform, [
    createServiceDraft('tailscale', { authKind: 'token', secrets: { credentials: tailscale.credentials } }),
  ]);
  return platform;
}

test('opens from its Overview tile', async () => {
  const platform = await createTailnetPlatform([{ name: 'atlas.example.ts.net', addresses: ['100.64.0.1'] }]);
  await renderApp({ platform, initialUrl: '/command' });

  await pressButton(/1\s*online/);

  expect(await screen.findByRole('button', { name: 'atlas, 100.64.0.1, Online' })).toBeOnTheScreen();
});

test('finds a device by its IP address', async () => {
  await openSampleNetwork();

  await enterQuery('1.121');

  expect(screen.getByRole('button', { name: /, Online$/ })).toHaveTextContent(/^Doorbell/);
});

test('filters the offline devices', async () => {
  await openSampleNetwork();

  await pressButton(/^Offline/);

  expect(screen.getAllByRole('button', { name: /, Offline,/ })).toHaveLength(4);
  expect(screen.queryByRole('button', { name: /, Online$/ })).not.toBeOnTheScreen();
});

test('offers to show all devices when none matches', async () => {
  await openSampleNetwork();
  await enterQuery('toaster');

  await pressButton('Show all devices');

  expect(screen.getByRole('button', { name: /^Gateway/ })).toBeOnTheScreen();
});

test("shows a device's details in a sheet", async () => {
  await openSampleNetwork();

  await pressButton(/^Garden AP, Offline/);

  expect(await screen.findByText('Offline · last seen 2 hours ago')).toBeOnTheScreen();
  expect(screen.getByText('U6 Mesh')).toBeOnTheScreen();
});

test('explains a link to a device that is not listed', async () => {
  await openSampleNetwork('/network/device?serviceId=sample-unifi&deviceId=unknown');

  expect(await screen.findByText('This device is no longer listed')).toBeOnTheScreen();
});

test('explains a network without devices', async () => {
  await renderApp({ platform: await createTailnetPlatform([]), initialUrl: '/network' });

  expect(await screen.findByText('No devices yet')).toBeOnTheScreen();
});

test('saves Tailscale without asking for an address', async () => {
  const { platform } = await openTailscaleForm();
  expect(screen.queryByLabelText('At home')).not.toBeOnTheScreen();

  await pressButton('Save');
  await screen.findByText(/^Tailscale.*saved/);

  expect(await listSavedServices(platform)).toMatchObject([{ addresses: { remote: { url: TAILSCALE_ORIGIN } } }]);
});

test('points to the internet connection when Tailscale is unreachable', async () => {
  const { setReachable } = await openTailscaleForm();
  setReachable(TAILSCALE_ORIGIN, false);

  await pressButton(/^Test/);

  expect(await screen.findByText(/^Can’t reach Tailscale\. Check your internet connection/)).toBeOnTheScreen();
});
