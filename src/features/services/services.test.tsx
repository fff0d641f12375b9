import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeEntitlementProvider, PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/screen-actions';
import {
  createDevice,
  createDeviceWithRadarr,
  createProxy,
  FINGERPRINT,
  listSavedServices,
  LOCAL_URL,
  REMOTE_URL,
  SELF_SIGNED_URL,
  storeRefusal,
} from '@test/service-device';
import { addQbittorrentFromPicker, openEditForm, openFilledForm } from '@test/service-form-actions';

test('acceptance 1: a second service on the free tier opens the Paywall and is not saved', async () => {
  const { platform } = await createDeviceWithRadarr();
  const app = await renderApp({ platform, initialUrl: '/services' });

  await pressButton(/^Sonarr/);

  expect(app.getPathname()).toBe('/paywall');
  expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  expect(await listSavedServices(platform)).toHaveLength(1);
});

test('acceptance 2: adding a real service offers to leave sample mode, after which no sample title remains', async () => {
  const { platform } = createDevice();
  await renderApp({ platform });
  await pressButton('Explore sample data');
  expect(await screen.findAllByText(/The Goldfish Job/)).not.toHaveLength(0);

  await pressButton(/This is sample data/);
  await addQbittorrentFromPicker();
  await pressButton('Leave');
  await userEvent.press(await screen.findByRole('tab', { name: 'Home' }));

  expect(screen.queryAllByText(/The Goldfish Job/, { includeHiddenElements: true })).toHaveLength(0);
  expect(await listSavedServices(platform)).toMatchObject([{ type: 'qbittorrent' }]);
});

test('acceptance 4: Test with a wrong key shows Unauthorised and highlights the key field', async () => {
  await openEditForm((await createDeviceWithRadarr()).platform);

  await fillField('API key', 'wrong');
  await pressButton('Test');

  expect(await screen.findByRole('alert')).toHaveTextContent(/^Unauthorised.*Settings › General/);
  expect(screen.getByLabelText('API key')).toHaveProp('aria-invalid', true);
});

test('a new key for a signed-out service is not sent to its local address on an unknown network', async () => {
  const { platform, requests } = await createDeviceWithRadarr();
  platform.secrets.clear();
  platform.setNetwork({ type: 'lan', name: 'Cafe' });
  await openEditForm(platform);
  await fillField('API key', 'radarr-api-key');

  await pressButton('Test');

  expect(await screen.findByText('Is this your home network?')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

describe('Save', () => {
  test('opens Downloads when the first service is a download client', async () => {
    const app = await renderApp({ platform: createDevice().platform, initialUrl: '/services' });

    await addQbittorrentFromPicker();

    await screen.findByText('qBittorrent saved');
    expect(app.getPathname()).toBe('/downloads');
  });

  test('returns to the screen that opened the picker when there is a service already', async () => {
    const { platform } = await createDeviceWithRadarr();
    platform.entitlementProvider = createFakeEntitlementProvider(PRO_ENTITLEMENT);
    const app = await renderApp({ platform, initialUrl: '/settings' });
    await act(() => router.push('/services'));

    await addQbittorrentFromPicker();

    await screen.findByText('qBittorrent saved');
    expect(app.getPathname()).toBe('/settings');
  });

  test('keeps the input behind the Paywall at the free limit', async () => {
    const { platform } = await createDeviceWithRadarr();
    const app = await openFilledForm(platform);

    await pressButton('Save');

    expect(app.getPathname()).toBe('/paywall');
    expect(screen.getByLabelText('At home', { includeHiddenElements: true })).toHaveDisplayValue(LOCAL_URL);
    expect(await listSavedServices(platform)).toHaveLength(1);
  });

  test('does not send a refused key again', async () => {
    const { platform, requests } = createDevice();
    await openFilledForm(platform);
    await fillField('API key', 'wrong');
    await pressButton('Test');

    await pressButton('Save');

    await screen.findByText('Couldn’t save');
    expect(requests.filter(({ headers }) => Object.values(headers).includes('wrong'))).toHaveLength(1);
  });

  test('tests an unchanged key that an earlier launch saw refused', async () => {
    const { platform } = await createDeviceWithRadarr();
    await storeRefusal(platform, 'credentialRefused');
    await openEditForm(platform);

    await pressButton('Save');

    expect(await screen.findByText('Radarr saved')).toBeOnTheScreen();
  });

  test('stores a new name while the server is down', async () => {
    const { platform, setReachable } = await createDeviceWithRadarr();
    setReachable(LOCAL_URL, false);
    await openEditForm(platform);

    await fillField('Name', 'Films');
    await pressButton('Save');

    expect(await listSavedServices(platform)).toMatchObject([{ name: 'Films' }]);
  });

  test('asks for the Wi-Fi name only once when the permission is refused', async () => {
    const { platform } = createDevice();
    platform.entitlementProvider = createFakeEntitlementProvider(PRO_ENTITLEMENT);
    platform.setNetwork({ type: 'lan', name: null });
    const requestPermission = jest
      .spyOn(platform.networkMonitor, 'requestNetworkNamePermission')
      .mockResolvedValue(false);
    await openFilledForm(platform);
    await pressButton('Save');
    await pressButton('Continue');

    await act(() => router.push('/services'));
    await addQbittorrentFromPicker();

    await screen.findByText('qBittorrent saved');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('Test', () => {
  test('sends nothing to a public plain-HTTP address that the user declines', async () => {
    const { platform, requests } = createDevice();
    await openFilledForm(platform, 'http://radarr.example.com');

    await pressButton('Test');
    await pressButton('Cancel');

    expect(requests).toEqual([]);
  });

  test('asks before it sends a saved key to the local address on an unknown network', async () => {
    const { platform } = await createDeviceWithRadarr();
    platform.setNetwork({ type: 'lan', name: 'Café' });
    await openEditForm(platform);

    await pressButton('Test');
    await pressButton('No, it isn’t');

    expect(await screen.findByLabelText('Sign-in, Not tested')).toBeOnTheScreen();
  });

  test.each([
    ['media.example.com:8920', 'https://media.example.com:8920'],
    ['192.168.1.20:7878', 'http://192.168.1.20:7878'],
  ])('shows that %s stands for %s', async (address, expectedUrl) => {
    await openFilledForm(createDevice().platform, address);

    expect(await screen.findByText(`Connects to ${expectedUrl}`)).toBeOnTheScreen();
  });

  test('saves the credentials of a pasted address in the secure store only', async () => {
    const { platform } = createDevice();
    await openFilledForm(platform, 'https://user:proxy-secret@radarr.example.com');

    await pressButton('Save');
    await screen.findByRole('tab', { name: 'Home' });

    expect([...platform.secrets.values()].join()).toContain('proxy-secret');
    expect(JSON.stringify(await listSavedServices(platform))).not.toContain('proxy-secret');
  });

  test('offers the final URL of a redirect', async () => {
    const redirect = {
      app: { fetch: () => new Response(null, { status: 301, headers: { location: `${REMOTE_URL}/ping` } }) },
    };
    await openFilledForm(createDevice(() => ({ [LOCAL_URL]: redirect })).platform);

    await pressButton('Test');
    await pressButton('Use that address');

    await screen.findByLabelText('Sign-in, Passed');
    expect(screen.getByLabelText('At home')).toHaveDisplayValue(REMOTE_URL);
  });

  test('offers the proxy settings after a sign-in page, and passes with a header', async () => {
    await openFilledForm(
      createDevice((radarr) => ({ [LOCAL_URL]: createProxy(radarr, 'x-token', 'secret') })).platform,
    );
    await pressButton('Test');

    await pressButton('Open proxy settings');
    await pressButton('Add a header');
    await fillField('Header name', 'X-Token');
    await fillField('Header value', 'secret');
    await pressButton('Test again');

    expect(await screen.findByLabelText('Sign-in, Passed')).toBeOnTheScreen();
  });

  test('uses the credentials that were moved out of a pasted address', async () => {
    const { platform } = createDevice((radarr) => ({
      [REMOTE_URL]: createProxy(radarr, 'authorization', `Basic ${btoa('user:pass')}`),
    }));
    await openFilledForm(platform, 'https://user:pass@radarr.example.com');

    await pressButton('Test');

    await screen.findByLabelText('Sign-in, Passed');
    expect(screen.getByLabelText('At home')).toHaveDisplayValue(REMOTE_URL);
  });
});

describe('a self-signed certificate', () => {
  test('is pinned for its own address after approval', async () => {
    const { platform } = createDevice();
    await openFilledForm(platform, SELF_SIGNED_URL);
    await fillField('Away', REMOTE_URL);
    await pressButton('Test');

    await pressButton('Review certificate');
    await pressButton('Trust this certificate');
    await pressButton('Save');

    const [service] = await listSavedServices(platform);
    expect(service?.addresses).toEqual({
      local: { url: SELF_SIGNED_URL, fingerprint: FINGERPRINT },
      remote: { url: REMOTE_URL },
    });
  });

  test('that has changed is shown beside the pinned one as soon as Edit opens', async () => {
    const { platform } = await createDeviceWithRadarr({
      local: { url: SELF_SIGNED_URL, fingerprint: 'cd'.repeat(32) },
    });

    await openEditForm(platform);

    expect(await screen.findByText(/^CD:CD/)).toBeOnTheScreen();
    expect(screen.getByText(/^AB:AB/)).toBeOnTheScreen();
  });

  test('is no longer trusted once the switch is turned off', async () => {
    const { platform } = await createDeviceWithRadarr({ local: { url: SELF_SIGNED_URL, fingerprint: FINGERPRINT } });
    await openEditForm(platform);

    await fireEvent(await screen.findByLabelText('Trust a self-signed certificate'), 'valueChange', false);
    await pressButton('Test');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The certificate isn’t trusted/);
  });
});

test.each([
  ['Keep editing', '/services/add/radarr'],
  ['Discard', '/onboarding'],
])('closing with unsaved input and choosing %s shows %s', async (choice, expectedPathname) => {
  const app = await openFilledForm(createDevice().platform);

  await pressButton('Close');
  await pressButton(choice);

  expect(app.getPathname()).toBe(expectedPathname);
});

test('Remove deletes the service after a confirmation that names it', async () => {
  const { platform } = await createDeviceWithRadarr();
  await openEditForm(platform);

  await pressButton('Remove service');
  await screen.findByText('Remove Radarr?');
  await pressButton('Remove');

  expect(await listSavedServices(platform)).toEqual([]);
});
