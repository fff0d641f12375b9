import { fireEvent, screen } from '@testing-library/react-native';

import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  storeServices,
} from '@test/connected-platform';
import { createFakeAdguardHome } from '@test/fakes/dns/fake-adguard-home';
import { createFakePihole } from '@test/fakes/dns/fake-pihole';
import { mapServicesByOrigin } from '@test/fakes/fake-stack-transport';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';

async function createDnsPlatform() {
  const pihole = createFakePihole();
  const adguard = createFakeAdguardHome();
  const { platform, setReachable } = await createConnectedPlatform([], {
    extraServers: mapServicesByOrigin({ pihole, 'adguard-home': adguard }),
  });
  await storeServices(platform, [
    createServiceDraft('pihole', {
      name: 'Pi-hole',
      authKind: 'passwordOnly',
      secrets: { credentials: pihole.credentials },
    }),
    createServiceDraft('adguard-home', {
      name: 'AdGuard',
      authKind: 'password',
      secrets: { credentials: adguard.credentials },
    }),
  ]);
  return { platform, setReachable, pihole, adguard };
}

async function openDnsScreen() {
  const device = await createDnsPlatform();
  const app = await renderApp({ platform: device.platform, initialUrl: '/dns' });
  await screen.findByText('2 of 2 blocking');
  return { ...device, app };
}

test('shows the blocked share, the chart and the top domains', async () => {
  await openDnsScreen();

  expect(await screen.findByText('25%')).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: /^Queries over time/ })).toBeOnTheScreen();
  expect(screen.getByText('ads.example')).toBeOnTheScreen();
});

test('turns blocking off', async () => {
  const { pihole } = await openDnsScreen();

  await fireEvent(screen.getByLabelText('Blocking'), 'valueChange', false);

  expect(await screen.findByText('Blocking is off')).toBeOnTheScreen();
  expect(pihole.blocking.readState()).toEqual({ isEnabled: false });
});

test('counts a pause down', async () => {
  await openDnsScreen();
  await pressButton('Pause for 15 min');
  await screen.findByRole('timer');

  await advanceTime(65_000);

  expect(screen.getByRole('timer')).toHaveTextContent(/^13:5\d$/);
});

test("shows blocking again when the server's timer ends", async () => {
  const { platform, pihole } = await createDnsPlatform();
  pihole.blocking.writeState(false, 92_000);
  await renderApp({ platform, initialUrl: '/dns' });
  await screen.findByRole('timer');

  await advanceTime(92_000);

  expect(await screen.findByText('Blocking is on')).toBeOnTheScreen();
});

test('ends a pause early', async () => {
  await openDnsScreen();
  await pressButton('Pause for 1 h');

  await pressButton('Resume');

  expect(await screen.findByText('Blocking is on')).toBeOnTheScreen();
});

test('pauses all servers together', async () => {
  await openDnsScreen();

  await selectMenuItem('Pause all', 'Pause for 5 min');

  expect(await screen.findByText('0 of 2 blocking')).toBeOnTheScreen();
});

test('resumes all servers together', async () => {
  await openDnsScreen();
  await selectMenuItem('Pause all', 'Pause for 1 h');

  await pressButton('Resume all');

  expect(await screen.findByText('2 of 2 blocking')).toBeOnTheScreen();
});

test('names the server that could not be paused, and pauses the other', async () => {
  const { pihole, setReachable } = await openDnsScreen();
  setReachable('http://adguard-home.test', false);

  await selectMenuItem('Pause all', 'Pause for 5 min');

  expect(await screen.findByText('Couldn’t pause AdGuard')).toBeOnTheScreen();
  expect(pihole.blocking.readState().isEnabled).toBe(false);
});

test('starts no timer on a disabled server when it pauses all', async () => {
  const { adguard } = await openDnsScreen();
  adguard.blocking.writeState(false);

  await selectMenuItem('Pause all', 'Pause for 5 min');
  await screen.findByText('Paused on all servers');

  expect(adguard.blocking.readState()).toEqual({ isEnabled: false });
});

test('shows the saved figures with disabled controls while the server is unreachable', async () => {
  const { platform, app, setReachable } = await openDnsScreen();
  await screen.findByText('ads.example');
  await app.unmount();
  setReachable('http://pihole.test', false);

  await renderApp({ platform, initialUrl: '/dns' });

  expect(await screen.findByRole('button', { name: 'Pause for 5 min', disabled: true })).toBeOnTheScreen();
  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('pauses a sample server', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/dns' });

  await pressButton('Pause for 5 min');

  expect(await screen.findByText('1 of 2 blocking')).toBeOnTheScreen();
});

test('shows a tile and an attention item for a disabled server on the Overview', async () => {
  const { platform, pihole } = await createDnsPlatform();
  pihole.blocking.writeState(false);

  await renderApp({ platform, initialUrl: '/command' });

  expect(await screen.findByRole('button', { name: /25%.*Pi-hole/ })).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Blocking is off/ })).toBeOnTheScreen();
});
