import { screen } from '@testing-library/react-native';

import { createSamplePlatform } from '@test/connected-platform';
import { createFakeProxmox } from '@test/fakes/fake-proxmox';
import { createFakeScrutiny } from '@test/fakes/fake-scrutiny';
import { createFakeSynology, SYNOLOGY_ONE_TIME_CODE } from '@test/fakes/fake-synology';
import { createFakeTruenas, TRUENAS_ORIGIN } from '@test/fakes/fake-truenas';
import { renderApp } from '@test/render-app';
import { advanceTime, fillFields, pressButton } from '@test/screen-actions';
import { createDevice } from '@test/service-device';
import { createSingleServicePlatform } from '@test/single-service-platform';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

async function openProxmoxStorage() {
  const server = createFakeProxmox();
  const { platform, disconnectServer } = await createSingleServicePlatform('proxmox', server);
  await renderApp({ platform, initialUrl: '/storage' });
  await screen.findByText('sda');
  return { state: server.state, disconnectServer };
}

test("leads from the Overview's warning to the explanation of the reading", async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/command' });

  await pressButton(/^Drive 3 is wearing out/);

  expect(await screen.findByLabelText(/^Reallocated sectors, 12, Needs attention, Damaged spots/)).toBeOnTheScreen();
});

describe('on a wide screen', () => {
  async function openWideStorage() {
    setWindowSize(WIDE_WINDOW);
    return renderApp({ platform: await createSamplePlatform(), initialUrl: '/storage' });
  }

  test('names the service and its drive count in the header', async () => {
    await openWideStorage();

    expect(await screen.findByText(/^TrueNAS\s·\s\d+ drives$/)).toBeOnTheScreen();
  });

  test('starts with the drive that has a problem', async () => {
    await openWideStorage();

    expect(await screen.findByRole('heading', { name: 'Drive 3' })).toBeOnTheScreen();
  });

  test('shows a drive beside the list instead of in a sheet', async () => {
    const app = await openWideStorage();

    await pressButton(/^Drive 5/);

    expect(await screen.findByRole('heading', { name: 'Drive 5' })).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/storage');
  });
});

test('opens on the NAS rather than on the hypervisor', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/storage' });

  expect(await screen.findByText('23 of 32.4 TB')).toBeOnTheScreen();
});

test('lets a drive sleep while the screen is open, and does not call it healthy', async () => {
  const { state } = await openProxmoxStorage();

  await advanceTime(2 * 60_000);

  expect(state.isHardDriveAsleep).toBe(true);
  expect(screen.getByRole('button', { name: /^sda.*Unknown/ })).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 healthy')).toBeOnTheScreen();
});

test('measures a sleeping drive on request', async () => {
  await openProxmoxStorage();

  await pressButton('Wake and check');

  expect(await screen.findByText('12 reallocated sectors')).toBeOnTheScreen();
});

test('keeps the last figures when the server goes offline', async () => {
  const { disconnectServer } = await openProxmoxStorage();

  disconnectServer();
  await advanceTime(60_000);

  expect(screen.getByText('local-zfs')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Wake and check' })).toBeDisabled();
});

test('counts healthy drives on the tile of a service without pools', async () => {
  const { platform } = await createSingleServicePlatform('scrutiny', createFakeScrutiny());

  await renderApp({ platform, initialUrl: '/command' });

  expect(await screen.findByText('of 1 healthy')).toBeOnTheScreen();
});

test('says so when a linked drive is gone', async () => {
  await renderApp({
    platform: await createSamplePlatform(),
    initialUrl: '/storage/drive?serviceId=sample-truenas&driveId=removed',
  });

  expect(await screen.findByText('This drive is no longer listed')).toBeOnTheScreen();
});

describe('adding a NAS', () => {
  async function testTruenasAt(address: string) {
    const server = createFakeTruenas();
    const { platform, requests } = createDevice(() => ({ [address]: server }));
    await renderApp({
      platform: { ...platform, socketTransport: server.socketTransport },
      initialUrl: '/services/add/truenas',
    });
    await fillFields({
      'At home': address,
      Username: server.credentials.username,
      'API key': server.credentials.apiKey,
    });
    await pressButton(/^Test/);
    await advanceTime(1_000);
    return { server, requests };
  }

  test('explains why TrueNAS needs HTTPS, and sends nothing', async () => {
    const { requests } = await testTruenasAt('http://nas.local');

    expect(screen.getByText(/^Use https.*revokes a key/)).toBeOnTheScreen();
    expect(requests).toEqual([]);
  });

  test('closes the socket of a TrueNAS test', async () => {
    const { server } = await testTruenasAt(TRUENAS_ORIGIN);

    expect(server.listCalls('system.info')).toHaveLength(1);
    expect(server.countOpenSockets()).toBe(0);
  });

  test('asks for the one-time code of a Synology account, and does not store it', async () => {
    const server = createFakeSynology({ hasTwoFactor: true });
    const { platform } = createDevice(() => ({ 'https://192.168.1.30:5001': server }));
    await renderApp({ platform, initialUrl: '/services/add/synology' });
    await fillFields({ 'At home': '192.168.1.30', Username: 'alex', Password: server.credentials.password });
    await pressButton(/^Test/);
    await screen.findByText(/Synology needs a one-time code/);

    await fillFields({ 'One-time code (optional)': SYNOLOGY_ONE_TIME_CODE });
    await pressButton('Save');
    await advanceTime(1_000);

    const storedSecrets = [...platform.secrets.values()].join();
    expect(storedSecrets).toContain(JSON.stringify(server.credentials.password));
    expect(storedSecrets).not.toContain(SYNOLOGY_ONE_TIME_CODE);
  });
});
