import { screen, userEvent } from '@testing-library/react-native';

import {
  createConnectedPlatform,
  createSamplePlatform,
  createServiceDraft,
  storeServices,
} from '@test/connected-platform';
import { createFakeGlances } from '@test/fakes/fake-glances';
import { createFakeNetdata } from '@test/fakes/fake-netdata';
import { mapServicesByOrigin } from '@test/fakes/fake-stack-transport';
import { createFakeUptimeKuma, type FakeMonitor } from '@test/fakes/fake-uptime-kuma';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton } from '@test/screen-actions';
import { createSingleServicePlatform } from '@test/single-service-platform';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

function createMonitor(name: string, overrides: Partial<FakeMonitor> = {}): FakeMonitor {
  return { labels: { monitor_name: name }, ...overrides };
}

async function renderWithMonitors(monitors: FakeMonitor[], initialUrl = '/command') {
  const device = await createSingleServicePlatform('uptime-kuma', createFakeUptimeKuma(monitors));
  const app = await renderApp({ platform: device.platform, initialUrl });
  return { ...device, app };
}

describe('the Overview', () => {
  test('leads to the service picker when no infrastructure is connected', async () => {
    const { platform } = await createConnectedPlatform(['radarr']);
    const app = await renderApp({ platform, initialUrl: '/command' });
    await screen.findByText('Your servers at a glance');

    await userEvent.press(screen.getByText('Add a service'));

    expect(app.getPathname()).toBe('/services');
  });

  test('opens Host stats from the host card', async () => {
    const app = await renderApp({ platform: await createSamplePlatform(), initialUrl: '/command' });

    await pressButton(/Up 41 days/);

    expect(app.getPathname()).toBe('/host-stats');
  });

  test('opens the container that an attention item names', async () => {
    await renderApp({ platform: await createSamplePlatform(), initialUrl: '/command' });

    await pressButton(/^immich-ml stopped unexpectedly/);

    expect(await screen.findByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('leads from a section without a service to the service picker', async () => {
    const { app } = await renderWithMonitors([createMonitor('Blog')]);

    await pressButton('Smart home');

    expect(app.getPathname()).toBe('/services');
  });

  test('lists an outage before a warning', async () => {
    await renderWithMonitors([createMonitor('Blog', { certificateDays: 3 }), createMonitor('Wiki', { status: 0 })]);

    const [firstItem, secondItem] = await screen.findAllByRole('button', { name: /is down|Certificate/ });

    expect(firstItem).toHaveTextContent(/Wiki is down/);
    expect(secondItem).toHaveTextContent(/Certificate expires in 3 days/);
  });

  test('expands a long list of attention items', async () => {
    await renderWithMonitors(['A', 'B', 'C', 'D'].map((name) => createMonitor(name, { status: 0 })));

    await pressButton('Show 2 more');

    expect(screen.getAllByText(/is down/)).toHaveLength(4);
  });

  test('marks a tile as out of date when its service stops answering', async () => {
    const { disconnectServer } = await renderWithMonitors([createMonitor('Blog')]);
    await screen.findByText('of 1 up');

    disconnectServer();
    await advanceTime(25_000);

    expect(screen.getByText('Uptime Kuma · out of date')).toBeOnTheScreen();
  });
});

test('the sidebar lists only the capabilities that a service has', async () => {
  setWindowSize(WIDE_WINDOW);
  await renderWithMonitors([]);

  expect(await screen.findByRole('tab', { name: 'Uptime' })).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'Smart home' })).not.toBeOnTheScreen();
});

test('a screen without a suitable service says which to add', async () => {
  await renderWithMonitors([], '/host-stats');

  expect(await screen.findByText(/^Add Glances, Netdata/)).toBeOnTheScreen();
});

test('Uptime shows the response time of a monitor', async () => {
  await renderWithMonitors([createMonitor('Blog', { pingMs: 42 })], '/uptime');

  expect(await screen.findByText('42 ms')).toBeOnTheScreen();
});

describe('Host stats', () => {
  async function renderWithTwoMonitors() {
    const glances = createFakeGlances(4);
    const { platform } = await createConnectedPlatform([], {
      extraServers: mapServicesByOrigin({ glances, netdata: createFakeNetdata(1) }),
    });
    await storeServices(platform, [
      createServiceDraft('glances', { authKind: 'password', secrets: { credentials: glances.credentials } }),
      createServiceDraft('netdata', { authKind: 'none' }),
    ]);
    await renderApp({ platform, initialUrl: '/host-stats' });
    await screen.findByText('2 days');
    return glances;
  }

  test('follows the CPU usage', async () => {
    const glances = await renderWithTwoMonitors();

    glances.plugins.set('cpu', { total: 87 });

    expect(await screen.findByText('87%')).toBeOnTheScreen();
  });

  test('switches to another service', async () => {
    await renderWithTwoMonitors();

    await pressButton('netdata');

    expect(await screen.findByText('1 day')).toBeOnTheScreen();
  });
});
