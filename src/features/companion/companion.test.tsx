import { formatPairingCode } from '@media-control/companion-protocol/pairing-code';
import { act, screen, userEvent } from '@testing-library/react-native';

import { enterSampleMode } from '@/connections/profile-actions';
import { stopContainer } from '@dev/fake-services/docker/engine-state';
import { type CompanionPlatformOptions, createCompanionPlatform, createPairedPlatform } from '@test/companion-platform';
import { createSamplePlatform, runEarlierLaunch } from '@test/connected-platform';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { createFakeCamera } from '@test/fakes/fake-camera';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';

async function pasteCode(text: string) {
  await userEvent.paste(await screen.findByLabelText('Code'), text);
  await pressButton('Continue');
}

async function toggleCheckbox(name: RegExp) {
  await userEvent.press(await screen.findByRole('checkbox', { name }));
}

/** The hosts of the fake stack count as public, so their plain HTTP needs a confirmation. */
async function importSelectedService() {
  await pressButton('Import 1 service');
  await pressButton('Connect anyway');
}

async function renderPairedApp(initialUrl: string, options?: CompanionPlatformOptions) {
  const context = await createPairedPlatform(options);
  return { ...context, app: await renderApp({ platform: context.platform, initialUrl }) };
}

describe('scanner', () => {
  test('goes from Onboarding through a scanned code to the discovered services', async () => {
    const { platform, companion } = await createCompanionPlatform();
    const camera = createFakeCamera();
    await renderApp({ platform: { ...platform, camera } });
    await pressButton('Scan a code');

    await act(async () => camera.scanCode(await companion.createPairingCode()));
    await pressButton('Approve and pair');

    expect(await screen.findByText('5 new services')).toBeVisible();
  });

  test('offers only the paste field when the camera permission is refused', async () => {
    const platform = createFakePlatform({ camera: createFakeCamera({ isGranted: false }) });

    await renderApp({ platform, initialUrl: '/scanner' });

    expect(await screen.findByText('Camera access is off')).toBeVisible();
    expect(screen.getByLabelText('Code')).toBeVisible();
  });

  test('refuses a foreign code', async () => {
    await renderApp({ platform: createFakePlatform(), initialUrl: '/scanner' });

    await pasteCode('https://example.com/menu');

    expect(screen.getByRole('alert')).toHaveTextContent(/This code isn’t for Media Control/);
  });

  test('sends no token to a public plain-HTTP address before the user confirms', async () => {
    const { platform, requests } = await createCompanionPlatform();
    await renderApp({ platform, initialUrl: '/scanner' });

    await pasteCode(formatPairingCode({ url: 'http://companion.example.com', token: 't'.repeat(43) }));

    expect(await screen.findByRole('button', { name: 'Cancel' })).toBeVisible();
    expect(requests).toEqual([]);
  });

  test('pairs without a permission that the user unticks', async () => {
    const { platform, companion } = await createCompanionPlatform();
    await renderApp({ platform, initialUrl: '/scanner' });
    await pasteCode(await companion.createPairingCode({ permissions: ['view', 'control'] }));

    await toggleCheckbox(/^Control containers/);
    await pressButton('Approve and pair');

    expect(await companion.listDevices()).toMatchObject([{ permissions: ['view'] }]);
  });

  test('offers to leave sample mode before it lists the services', async () => {
    const { platform, companion } = await createCompanionPlatform();
    await runEarlierLaunch(platform, enterSampleMode);
    await renderApp({ platform, initialUrl: '/scanner' });
    await pasteCode(await companion.createPairingCode());
    await pressButton('Approve and pair');

    await pressButton(/^Leave/);

    expect(await screen.findByText('5 new services')).toBeVisible();
  });

  test('opens when the companion is chosen in the picker', async () => {
    const app = await renderApp({ platform: createFakePlatform(), initialUrl: '/services' });

    await pressButton(/^Companion/);

    expect(app.getPathname()).toBe('/scanner');
  });
});

describe('discovery', () => {
  test('runs again from Settings, and marks a saved service', async () => {
    await renderPairedApp('/settings', { savedTypes: ['radarr'] });

    await pressButton(/^Companion/);
    await pressButton(/^Find services/);

    expect(await screen.findByText('Already added')).toBeVisible();
    expect(screen.queryByRole('checkbox', { name: /^Radarr/ })).toBeNull();
  });

  test('imports only the last service picked on the free tier', async () => {
    await renderPairedApp('/scanner/import', { tier: 'free' });

    await toggleCheckbox(/^Radarr/);
    await toggleCheckbox(/^Sonarr/);
    await importSelectedService();

    expect(await screen.findByText('1 service added')).toBeVisible();
    expect(screen.getByRole('checkbox', { name: /^Radarr/ })).not.toBeChecked();
  });

  test('asks for a key that the device may not read', async () => {
    const { stack } = await renderPairedApp('/scanner/import', { tier: 'free', permissions: ['discovery'] });
    await toggleCheckbox(/^Radarr/);
    await importSelectedService();

    await pressButton(/^Radarr.*Sign in/);
    await userEvent.paste(await screen.findByLabelText('API key'), String(stack.services.radarr.credentials.apiKey));
    await pressButton('Save');

    expect(await screen.findByText('1 service added')).toBeVisible();
  });
});

describe('live views', () => {
  test('lead to the Paywall on the free tier', async () => {
    await renderPairedApp('/containers', { tier: 'free' });

    await pressButton('Unlock with Pro');

    expect(await screen.findByText('Watch your server live')).toBeVisible();
  });

  test('show a change that the companion pushes', async () => {
    const { stack, getContainer } = await renderPairedApp('/companion/stacks');
    await screen.findByText(/5 of 5 running/);

    stopContainer(stack.dockerEngine, getContainer('radarr'));

    expect(await screen.findByText(/4 of 5 running/)).toBeVisible();
  });

  test('stop a whole stack after a confirmation', async () => {
    await renderPairedApp('/companion/stacks');

    await selectMenuItem('Actions for media', 'Stop all');
    await pressButton('Stop');

    expect(await screen.findByText(/0 of 5 running/)).toBeVisible();
  });

  test('offer no update to a read-only device', async () => {
    await renderPairedApp('/companion/updates', { permissions: ['view'] });

    expect(await screen.findByText('Your access to Companion doesn’t allow updates.')).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Update/ })).toBeNull();
  });

  test('lead to the scanner after a revocation', async () => {
    const { app, revokeDevices } = await renderPairedApp('/companion/volumes');
    await screen.findByText('media_radarr-config');

    await revokeDevices();
    await advanceTime(10_000);
    await pressButton(/^This device is no longer paired/);

    expect(app.getPathname()).toBe('/scanner');
  });

  test('follow an update to its end in sample mode', async () => {
    await renderApp({ platform: await createSamplePlatform(), initialUrl: '/containers' });
    await pressButton('3, Updates');

    await pressButton('Update, caddy');
    await pressButton('Update');

    expect(await screen.findByText('Updating caddy')).toBeVisible();
    expect(await screen.findByText('caddy updated')).toBeVisible();
  });
});
