import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSamplePlatform } from '@test/connected-platform';
import { createFakeHomeAssistant, createSwitchStates, type FakeHome } from '@test/fakes/fake-home-assistant';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';
import { createSingleServicePlatform } from '@test/single-service-platform';

import * as entityCardModule from './cards/entity-card';
import { CONFIRMATION_TIMEOUT_MS } from './state/use-home-controls';

const LOCK_STATES = { 'lock.door': { s: 'locked', a: { friendly_name: 'Door' } } };

async function renderHome(home: Partial<FakeHome> = {}) {
  const server = createFakeHomeAssistant({ states: createSwitchStates(1), ...home });
  const { platform } = await createSingleServicePlatform('home-assistant', server);
  await renderApp({ platform, initialUrl: '/smart-home' });
  await screen.findByText('Home Assistant · live');
  return server;
}

async function renderSampleHome() {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/smart-home' });
  await screen.findByText('Home Assistant · live');
}

function turnOnSwitch() {
  return fireEvent(screen.getByLabelText('Plug 0000'), 'valueChange', true);
}

afterEach(() => jest.restoreAllMocks());

test('renders one card again when one of 3,000 entities changes', async () => {
  const renderCard = jest.spyOn(entityCardModule, 'EntityCard');
  const server = await renderHome({ states: createSwitchStates(3000) });
  await advanceTime(1000);
  renderCard.mockClear();

  await act(async () => server.reportState('switch.plug_0002', 'on'));

  expect(renderCard.mock.calls.map(([{ entityId }]) => entityId)).toEqual(['switch.plug_0002']);
});

describe('a toggle', () => {
  test('shows its effect before the device reports it', async () => {
    await renderHome();

    await turnOnSwitch();

    expect(screen.getByText('On')).toBeOnTheScreen();
  });

  test('is rolled back when the service refuses it', async () => {
    await renderHome({ serviceErrorCode: 'home_assistant_error' });

    await turnOnSwitch();
    await advanceTime(100);

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });

  test('is rolled back when the device does not follow', async () => {
    await renderHome();

    await turnOnSwitch();
    await advanceTime(CONFIRMATION_TIMEOUT_MS);

    expect(screen.getByText('Off')).toBeOnTheScreen();
  });
});

test.each([
  ['Unlock', [{ service: 'unlock' }]],
  ['Cancel', []],
])('after "%s" in the unlock dialog, the service calls are %j', async (answer, expectedCalls) => {
  const server = await renderHome({ states: LOCK_STATES });

  await pressButton('Door, Unlock');
  await pressButton(answer);

  expect(server.serviceCalls).toMatchObject(expectedCalls);
});

test('a search without a match offers to show all devices', async () => {
  await renderHome();
  await pressButton('Search');
  await fireEvent.changeText(screen.getByRole('searchbox'), 'sauna');

  await pressButton('Show all devices');

  expect(await screen.findByText('Plug 0000')).toBeOnTheScreen();
});

test('catches up after the socket reconnects', async () => {
  const server = await renderHome();

  server.home.states = LOCK_STATES;
  await act(async () => server.closeConnections());

  expect(await screen.findByText('Locked')).toBeOnTheScreen();
});

test('closes the socket when the screen loses focus', async () => {
  const server = await renderHome();

  await act(() => router.push('/uptime'));

  expect(server.countConnections()).toBe(0);
});

describe('in sample mode', () => {
  test('a screen reader can change the brightness', async () => {
    await renderSampleHome();

    await fireEvent(screen.getByLabelText('Ceiling light, Brightness'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByText('On · 78%')).toBeOnTheScreen();
  });

  test('a scene dims the light', async () => {
    await renderSampleHome();

    await pressButton('Film night, Activate');

    expect(await screen.findByText('On · 15%')).toBeOnTheScreen();
  });

  test('a thermostat moves by its own step', async () => {
    await renderSampleHome();

    await pressButton('Radiator, Warmer');

    expect(await screen.findByText('21.5°')).toBeOnTheScreen();
  });

  test('a room chip hides the other rooms', async () => {
    await renderSampleHome();

    await pressButton('Hall');

    expect(screen.getByText('Front door')).toBeOnTheScreen();
    expect(screen.queryByText('Ceiling light')).not.toBeOnTheScreen();
  });
});
