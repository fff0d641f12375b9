import { readdirSync } from 'node:fs';

import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Share } from 'react-native';

import { updateFamilySetup } from '@/database/repositories/family-repository';
import { upsertRoutingRule } from '@/database/repositories/routing-rule-repository';
import { UNREQUESTED_MOVIE } from '@test/adapters/seerr';
import { createConnectedPlatform, runEarlierLaunch } from '@test/connected-platform';
import { createEmbyPlatform } from '@test/emby-platform';
import { createFakeEntitlementProvider, createFakePlatform } from '@test/fakes/create-fake-platform';
import { createJoinedPlatform, FAMILY_PIN, storeFamily } from '@test/family';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { storeRefusal } from '@test/service-device';
import { getServiceAt } from '@test/start-test-runtime';

import { formatInviteCode, parseInviteCode } from './invite/invite-code';

const WRONG_PIN = '1111';
const EMPTY_HOME = { '(tabs)/(home)/index': () => null };

async function enterPins(...pins: string[]) {
  for (const pin of pins) {
    for (const digit of pin) {
      await fireEvent.press(await screen.findByText(digit));
    }
    await pressButton('Continue');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'Continue', busy: true })).toBeNull());
  }
}

function listRouteFiles() {
  return readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.tsx') && !path.endsWith('_layout.tsx'))
    .map((path) => path.replaceAll('\\', '/').replace('.tsx', ''));
}

function getRouteUrl(routeFile: string) {
  return `/${routeFile.replaceAll(/\(\w+\)\/|\/?index$|[[\]+]/g, '')}`;
}

/** Returns the pathname that the app shows after each of `routeFiles` was opened from Home. */
async function openRoutes(app: Awaited<ReturnType<typeof renderApp>>, routeFiles: string[]) {
  const pathnames = new Set<string>();
  for (const routeFile of routeFiles) {
    await act(() => router.navigate(getRouteUrl(routeFile)));
    pathnames.add(app.getPathname());
    await act(() => router.dismissTo('/'));
  }
  return pathnames;
}

describe('the owner', () => {
  test('on the free tier is led to the paywall', async () => {
    const { platform } = await createConnectedPlatform(['jellyfin']);
    const freePlatform = { ...platform, entitlementProvider: createFakeEntitlementProvider() };
    await renderApp({ platform: freePlatform, initialUrl: '/family', routeOverrides: EMPTY_HOME });

    await pressButton('Unlock with Pro');

    expect(await screen.findByText('Share your library with your family')).toBeOnTheScreen();
  });

  test('creates a family and shares a member’s invite', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction', activityType: undefined });
    const { platform } = await createConnectedPlatform(['jellyfin', 'seerr']);
    await renderApp({ platform, initialUrl: '/family', routeOverrides: EMPTY_HOME });

    await pressButton('Set up a family');
    await enterPins(FAMILY_PIN, FAMILY_PIN);
    await pressButton('Add a member');
    await userEvent.paste(await screen.findByLabelText('Name'), 'Nora');
    await pressButton('Create invite');
    await pressButton('Share');

    expect(screen.getByRole('img', { name: 'Invite for Nora' })).toBeOnTheScreen();
    expect(parseInviteCode(String(share.mock.lastCall?.[0].message))).toMatchObject({ code: { memberName: 'Nora' } });
  });

  test('removes a member after a confirmation that names the servers', async () => {
    const { platform, stack } = await createConnectedPlatform(['jellyfin', 'seerr']);
    await storeFamily(platform);
    await renderApp({ platform, initialUrl: '/family', routeOverrides: EMPTY_HOME });

    await pressButton(/Nora/);
    await pressButton('Remove from family');
    await screen.findByText(/accounts \(Jellyfin, Seerr\) are deleted/);
    await pressButton('Remove');

    expect(await screen.findByText('Nora was removed')).toBeOnTheScreen();
    expect(stack.state.addedUsers).toEqual({ jellyfin: [], seerr: [] });
  });

  test('revokes the Emby account that they chose, after a confirmation that names it', async () => {
    const { platform, listDisabledUserNames } = await createEmbyPlatform();
    await storeFamily(platform);
    await renderApp({ platform, initialUrl: '/family', routeOverrides: EMPTY_HOME });
    await pressButton(/Nora/);
    await selectMenuItem('Emby, Not set', 'Maya');
    await screen.findByRole('button', { name: 'Emby, Maya' });

    await pressButton('Remove from family');
    await screen.findByText(/^Access ends for Maya \(Emby\)/);
    await pressButton('Remove');

    expect(await screen.findByText('Nora was removed')).toBeOnTheScreen();
    expect(listDisabledUserNames()).toEqual(['Maya']);
  });

  async function openWithOfflineSeerr(path: string) {
    const { platform, setReachable } = await createConnectedPlatform(['seerr']);
    const { member } = await storeFamily(platform);
    setReachable('http://seerr.test', false);
    await renderApp({ platform, initialUrl: `${path}?memberId=${member.id}`, routeOverrides: EMPTY_HOME });
  }

  test.each([
    ['Create invite', '/family/add-member'],
    ['Remove from family', '/family/member'],
  ])('cannot press %s while Seerr is offline', async (name, path) => {
    await openWithOfflineSeerr(path);

    expect(await screen.findByRole('button', { name, disabled: true })).toBeOnTheScreen();
  });

  test.each([/approv/i, 'Seerr'])('cannot change the switch %s while Seerr is offline', async (label) => {
    await openWithOfflineSeerr('/family');

    await waitFor(() => expect(screen.getByLabelText(label)).toBeDisabled());
  });

  test.each(['/family', '/family/member'])('cannot update accounts at %s while Seerr is offline', async (path) => {
    const { platform, setReachable } = await createConnectedPlatform(['seerr']);
    const { member } = await storeFamily(platform);
    await runEarlierLaunch(platform, ({ database }) =>
      updateFamilySetup(database, member.profileId, { requiresApproval: false }),
    );
    setReachable('http://seerr.test', false);

    await renderApp({ platform, initialUrl: `${path}?memberId=${member.id}`, routeOverrides: EMPTY_HOME });

    expect(await screen.findByRole('button', { name: 'Update', disabled: true })).toBeOnTheScreen();
  });

  test('cannot lock their own device with the family PIN', async () => {
    const { platform } = await createConnectedPlatform(['jellyfin']);
    const { member } = await storeFamily(platform);
    await renderApp({ platform, initialUrl: `/family/lock-device?memberId=${member.id}`, routeOverrides: EMPTY_HOME });

    await enterPins(FAMILY_PIN);

    expect(await screen.findByText('That’s the family PIN. Choose a different one.')).toBeOnTheScreen();
  });

  test('gets their own tabs back with the device PIN', async () => {
    const { platform } = await createConnectedPlatform(['seerr']);
    const { member } = await storeFamily(platform);
    await renderApp({ platform, initialUrl: `/family/lock-device?memberId=${member.id}` });
    await enterPins('135790', '135790');

    await pressButton('Family mode');
    await pressButton('Leave family mode');
    await enterPins('135790');

    expect(await screen.findByRole('tab', { name: 'Command' })).toBeOnTheScreen();
  });
});

describe('a member', () => {
  test('joins with a pasted invite and gets Home, Discover and Library', async () => {
    const { platform } = await createConnectedPlatform(['jellyfin']);
    const { invite } = await storeFamily(platform);
    const memberPlatform = createFakePlatform({ httpTransport: platform.httpTransport });
    const app = await renderApp({ platform: memberPlatform, initialUrl: '/scanner', routeOverrides: EMPTY_HOME });

    await userEvent.paste(await screen.findByLabelText('Code'), formatInviteCode(invite));
    await pressButton('Continue');
    await pressButton('Join');
    await pressButton('Connect anyway');

    expect(await screen.findAllByRole('tab')).toHaveLength(3);
    expect(screen.getAllByRole('tab', { name: /^(Home|Discover|Library)$/ })).toHaveLength(3);
    expect(app.getPathname()).toBe('/');
  });

  test('on the free tier requests through the owner’s routing rule', async () => {
    const { platform, stack } = await createConnectedPlatform(['seerr', 'jellyfin']);
    await runEarlierLaunch(platform, (runtime) => {
      const { id: serviceId, profileId } = getServiceAt(runtime);
      return upsertRoutingRule(runtime.database, {
        id: 'rule',
        profileId,
        serviceId,
        name: 'Films',
        mediaType: 'movie',
        serverId: 1,
      });
    });
    const initialUrl = `/title/request?mediaType=movie&tmdbId=${UNREQUESTED_MOVIE.tmdbId}`;
    await renderApp({ platform: await createJoinedPlatform(platform), initialUrl, routeOverrides: EMPTY_HOME });

    await pressButton('Send request');
    await advanceTime(1000);

    expect(stack.state.requests.at(-1)).toMatchObject({
      serverId: 1,
      status: 'pending',
      requestedBy: { name: 'Nora' },
    });
  });

  test('signs in to Emby with their own account', async () => {
    const { platform } = await createEmbyPlatform();
    await renderApp({ platform: await createJoinedPlatform(platform) });

    await pressButton('Sign in');
    await userEvent.paste(await screen.findByLabelText('Username'), 'maya');
    await userEvent.paste(screen.getByLabelText('Password'), 'maya-password');
    await pressButton('Continue');

    expect(await screen.findByText('Recently Added')).toBeOnTheScreen();
  });

  test('is asked in Family mode to sign in to Emby', async () => {
    const platform = await createJoinedPlatform((await createEmbyPlatform()).platform);
    const app = await renderApp({ platform, initialUrl: '/family-mode', routeOverrides: EMPTY_HOME });

    await pressButton(/^Emby\W+Sign in$/);

    expect(app.getPathname()).toBe('/family-mode/sign-in');
  });

  test('reconnects with Retry after a temporary refusal', async () => {
    const platform = await createJoinedPlatform();
    await storeRefusal(platform, 'proxyCredentialRefused');
    await renderApp({ platform, initialUrl: '/family-mode', routeOverrides: EMPTY_HOME });

    await pressButton(/^Jellyfin.*Retry$/);

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('mounts only the allowed screens when every route is opened', async () => {
    const routeFiles = listRouteFiles();
    const screens = Object.fromEntries(routeFiles.map((routeFile) => [routeFile, jest.fn(() => null)]));
    const app = await renderApp({
      platform: await createJoinedPlatform(),
      initialUrl: '/settings',
      routeOverrides: screens,
    });
    const expectedRouteFiles = [
      '(tabs)/(home)/index',
      '(tabs)/(home)/row/[rowId]',
      '(tabs)/discover/[feed]',
      '(tabs)/discover/index',
      '(tabs)/library/index',
      'family-mode/index',
      'family-mode/leave',
      'family-mode/sign-in',
      'player',
      'requests',
      'title/index',
      'title/request',
    ];

    const pathnames = await openRoutes(app, routeFiles);

    expect(routeFiles.filter((routeFile) => screens[routeFile]?.mock.lastCall).sort()).toEqual(expectedRouteFiles);
    expect(pathnames).toEqual(new Set(expectedRouteFiles.map(getRouteUrl)));
  });

  test('acceptance 7: five wrong PINs lock entry for 5 minutes, across a restart, without a Command tab', async () => {
    const options = { platform: await createJoinedPlatform(), routeOverrides: EMPTY_HOME };
    const firstLaunch = await renderApp({ ...options, initialUrl: '/family-mode/leave' });
    await enterPins(WRONG_PIN, WRONG_PIN, WRONG_PIN, WRONG_PIN, WRONG_PIN);
    expect(await screen.findByText('Try again in 5:00')).toBeOnTheScreen();

    await firstLaunch.unmount();
    await renderApp(options);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Command' })).not.toBeOnTheScreen();

    await advanceTime(4 * 60_000 + 30_000);
    await act(() => router.push('/family-mode/leave'));
    expect(await screen.findByText(/^Try again in 0:[23]\d$/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled();

    await advanceTime(31_000);
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled();
  });
});
