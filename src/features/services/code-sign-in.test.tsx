import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createFakeStack } from '@dev/fake-services/fake-stack';
import { requireFound } from '@dev/fake-services/http/responses';
import { createFakePlatform } from '@test/fakes/create-fake-platform';
import { createFakeStackTransport } from '@test/fakes/fake-stack-transport';
import { createFakePlex } from '@test/fakes/plex/fake-plex';
import { createFakePlexTv } from '@test/fakes/plex/fake-plex-tv';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';

jest.mock('expo-linking', () => ({ ...jest.requireActual<object>('expo-linking'), openURL: jest.fn() }));

const JELLYFIN_URL = 'http://192.168.1.20:8096';
const PLEX_URL = 'http://192.168.1.20:32400';
const PLEX_TV_URL = 'https://plex.tv';

async function openForm(type: 'jellyfin' | 'plex', address: string) {
  const { services, state } = createFakeStack();
  const plexTv = createFakePlexTv(state);
  const { transport, ...network } = createFakeStackTransport({
    [JELLYFIN_URL]: services.jellyfin,
    [PLEX_URL]: createFakePlex(state),
    [PLEX_TV_URL]: plexTv,
  });
  const platform = createFakePlatform({ httpTransport: transport });
  await renderApp({ platform, initialUrl: `/services/add/${type}` });
  await fireEvent.changeText(await screen.findByLabelText('At home'), address);
  return { ...network, state, plexTv, readSecrets: () => [...platform.secrets.values()].join() };
}

async function requestQuickConnectCode(address = JELLYFIN_URL) {
  const device = await openForm('jellyfin', address);
  await userEvent.press(screen.getByText('Code'));
  await pressButton('Get a code');
  return device;
}

describe('Quick Connect', () => {
  test("shows the server's code", async () => {
    const { state } = await requestQuickConnectCode();
    await screen.findByText('Waiting for approval…');

    expect(screen.getByLabelText(/^Code \d/)).toHaveTextContent(requireFound(state.quickConnectRequests[0]).code);
  });

  test('shows the latency of the address while it waits', async () => {
    await requestQuickConnectCode();

    expect(await screen.findByText(/^\d+\sms$/)).toBeOnTheScreen();
  });

  test('saves the token after the approval', async () => {
    const { state, readSecrets } = await requestQuickConnectCode();
    await screen.findByText('Waiting for approval…');

    requireFound(state.quickConnectRequests[0]).user = state.users.maya;
    await screen.findByText('Signed in');
    await pressButton('Save');
    await advanceTime(1000);

    expect(readSecrets()).toContain(`"token":"${requireFound(state.jellyfinLogins[0]).token}"`);
  });

  test('keeps waiting through a lost connection', async () => {
    const { setReachable } = await requestQuickConnectCode();
    await screen.findByText('Waiting for approval…');

    setReachable(JELLYFIN_URL, false);
    await advanceTime(10_000);

    expect(screen.getByText('Waiting for approval…')).toBeOnTheScreen();
  });

  test('stops polling when cancelled', async () => {
    const { requests } = await requestQuickConnectCode();

    await pressButton('Cancel');
    requests.length = 0;
    await advanceTime(10_000);

    expect(requests).toEqual([]);
  });

  test('says when the code has expired', async () => {
    const { state } = await requestQuickConnectCode();
    await screen.findByText('Waiting for approval…');

    requireFound(state.quickConnectRequests[0]).expiresAtMs = 0;

    expect(await screen.findByText(/This sign-in has expired/)).toBeOnTheScreen();
  });

  test.each(['', 'http://192.168.1.99:8096'])('asks for a working address when it is "%s"', async (address) => {
    await requestQuickConnectCode(address);

    expect(await screen.findByText(/needs a working address/)).toBeOnTheScreen();
  });
});

describe('Plex', () => {
  test('saves the token that the user approves in the browser', async () => {
    const { state, plexTv, readSecrets } = await openForm('plex', PLEX_URL);
    await pressButton('Sign in with Plex');
    await screen.findByText('Waiting for approval…');

    plexTv.approvePin(jest.mocked(openURL).mock.lastCall?.[0], state.users.maya);
    await screen.findByText('Signed in');
    await pressButton('Save');
    await advanceTime(1000);

    expect(readSecrets()).toContain('"token":"maya-account-token"');
  });

  test('says when plex.tv is unreachable', async () => {
    const { setReachable } = await openForm('plex', PLEX_URL);
    setReachable(PLEX_TV_URL, false);

    await pressButton('Sign in with Plex');

    expect(await screen.findByText(/Can’t reach plex\.tv/)).toBeOnTheScreen();
  });

  test('asks for the sign-in before saving', async () => {
    await openForm('plex', PLEX_URL);

    await pressButton('Save');

    expect(await screen.findByText('Sign in first.')).toBeOnTheScreen();
  });
});
