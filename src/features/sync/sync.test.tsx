import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { PickedTextFile } from '@/platform/file-picker/pick-text-file';
import type { Platform } from '@/platform/platform';
import { runEarlierLaunch } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { WEBDAV_CREDENTIALS } from '@test/fakes/fake-webdav';
import { renderApp } from '@test/render-app';
import { advanceTime, fillFields, pressButton, selectMenuItem } from '@test/screen-actions';
import { addService, PASSPHRASE } from '@test/sync-devices';
import { createWebDavNetwork, WEBDAV_BACKEND, WEBDAV_URL } from '@test/webdav-network';

import versionOneBackup from './backup/fixtures/version-1.json';
import { enableSync } from './engine/enable-sync';

async function createPhone(overrides: Partial<Platform>) {
  const platform = createFakePlatform(overrides);
  await runEarlierLaunch(platform, (runtime) => addService(runtime, 'Films'));
  return platform;
}

async function createSyncedPhone() {
  const network = createWebDavNetwork();
  const platform = await createPhone({ httpTransport: network.httpTransport });
  await runEarlierLaunch(platform, (runtime) =>
    enableSync(runtime, { backend: WEBDAV_BACKEND, passphrase: PASSPHRASE }),
  );
  return { ...network, platform };
}

/** Resolves after the sync that follows the launch. */
async function renderSyncedPhone() {
  const phone = await createSyncedPhone();
  await renderApp({ platform: phone.platform, initialUrl: '/sync' });
  await screen.findByText('Up to date');
  await advanceTime(5_000);
  phone.takeRequestMethods();
  return phone;
}

async function setSyncSwitch(isOn: boolean) {
  await fireEvent(await screen.findByLabelText('Sync this device'), 'valueChange', isOn);
}

async function submitSetup(passphrase: string, confirmation = passphrase) {
  await setSyncSwitch(true);
  await fillFields({
    'Folder address': WEBDAV_URL,
    Username: WEBDAV_CREDENTIALS.username,
    Password: WEBDAV_CREDENTIALS.password,
    Passphrase: passphrase,
    'Confirm passphrase': confirmation,
  });
  await pressButton('Turn on sync');
}

async function chooseFileOnNewDevice(file: PickedTextFile) {
  const app = await renderApp({ platform: createFakePlatform({ pickTextFile: async () => file }) });
  await pressButton('Restore or sync');
  await pressButton(/^Restore a backup/);
  await pressButton('Choose a file');
  return app;
}

test('acceptance 9: mismatched passphrases block saving with an error', async () => {
  const { httpTransport, takeRequestMethods } = createWebDavNetwork();
  const app = await renderApp({ platform: await createPhone({ httpTransport }), initialUrl: '/settings' });
  await pressButton(/^Sync and Backup.*Off/);

  await submitSetup(PASSPHRASE, 'something else');

  expect(await screen.findByText('The two passphrases don’t match.')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/sync/setup');
  expect(takeRequestMethods()).toEqual([]);
});

test('a new device turns sync on from Onboarding and opens the received profile', async () => {
  const { httpTransport } = await createSyncedPhone();
  const app = await renderApp({ platform: createFakePlatform({ httpTransport }) });
  await pressButton('Restore or sync');

  await submitSetup(PASSPHRASE);
  await screen.findByText('Up to date');
  await pressButton('Back');

  expect(app.getPathname()).toBe('/');
});

test('an empty device with a wrong passphrase is not offered to replace the data on the server', async () => {
  const { httpTransport } = await createSyncedPhone();
  await renderApp({ platform: createFakePlatform({ httpTransport }), initialUrl: '/sync' });

  await submitSetup('another passphrase');

  expect(await screen.findByText('The passphrase doesn’t fit')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start again from this device' })).not.toBeOnTheScreen();
});

test('uploads a change shortly after it is made', async () => {
  const { takeRequestMethods } = await renderSyncedPhone();
  await act(() => router.push('/settings/appearance'));

  await selectMenuItem(/^Language/, 'English');
  await advanceTime(10_000);

  expect(takeRequestMethods()).toEqual(['GET', 'PUT']);
});

test('syncs on coming to the foreground, and never in the background', async () => {
  const { platform, takeRequestMethods } = await renderSyncedPhone();

  await act(() => platform.setForeground(false));
  await advanceTime(10 * 60_000);
  const backgroundMethods = takeRequestMethods();
  await act(() => platform.setForeground(true));
  await advanceTime(1_000);

  expect(backgroundMethods).toEqual([]);
  expect(takeRequestMethods()).toEqual(['GET']);
});

test('shows a failed sync until a retry succeeds', async () => {
  const { setReachable } = await renderSyncedPhone();
  setReachable(false);
  await pressButton('Sync now');
  await screen.findByText('Can’t reach nas.local');

  setReachable(true);
  await pressButton('Retry');

  expect(await screen.findByText('Up to date')).toBeOnTheScreen();
});

test('turning sync off deletes the key and the WebDAV password', async () => {
  const { platform } = await renderSyncedPhone();

  await setSyncSwitch(false);
  await pressButton('Turn off');

  expect(await screen.findByText('Set up once, use everywhere')).toBeOnTheScreen();
  expect([...platform.secrets.values()].join()).not.toMatch(/keyBase64|webdav-password/);
});

test('an exported file is previewed and then restored on a new device', async () => {
  let sharedText = '';
  const platform = await createPhone({ shareTextFile: async ({ text }) => void (sharedText = text) });
  const phoneApp = await renderApp({ platform, initialUrl: '/sync/export' });
  await fillFields({ Passphrase: PASSPHRASE, 'Confirm passphrase': PASSPHRASE });
  await pressButton('Export');
  await screen.findByLabelText('Sync this device');
  await phoneApp.unmount();

  const app = await chooseFileOnNewDevice({ status: 'picked', text: sharedText });
  await fillFields({ Passphrase: PASSPHRASE });
  await pressButton('Continue');
  await screen.findByText('Films');
  await pressButton('Restore');

  expect(await screen.findByText('Backup restored')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

test('a wrong passphrase does not open a backup', async () => {
  await chooseFileOnNewDevice({ status: 'picked', text: JSON.stringify(versionOneBackup) });

  await fillFields({ Passphrase: 'another passphrase' });
  await pressButton('Continue');

  expect(await screen.findByText(/^This passphrase doesn’t open the backup/)).toBeOnTheScreen();
});

test('refuses an oversized file before asking for a passphrase', async () => {
  await chooseFileOnNewDevice({ status: 'tooLarge' });

  expect(await screen.findByText('This file is too large')).toBeOnTheScreen();
});
