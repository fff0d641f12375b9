import * as dockerHostModule from '@media-control/services/adapters/docker/container-host';
import type { TransportRequest } from '@media-control/services/http/http-transport';
import { screen, userEvent } from '@testing-library/react-native';
import { delay } from 'es-toolkit/promise/delay';
import { invariant } from 'es-toolkit/util/invariant';

import { appendLog, getContainer, stopContainer } from '@dev/fake-services/docker/engine-state';
import { createConnectedPlatform, createSamplePlatform } from '@test/connected-platform';
import { createContainer } from '@test/factories/containers';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { setWindowSize, WIDE_WINDOW } from '@test/window-size';

import * as openContainerModule from './list/use-open-container';

async function renderContainers({ extraContainerCount = 0 } = {}) {
  const { platform, stack, ...network } = await createConnectedPlatform(['docker'], { extraContainerCount });
  const shareTextFile = jest.fn(platform.shareTextFile);
  const app = await renderApp({ platform: { ...platform, shareTextFile }, initialUrl: '/containers' });
  await advanceTime(2_000);
  return { app, engine: stack.dockerEngine, shareTextFile, ...network };
}

async function renderLog() {
  const context = await renderContainers();
  await pressButton(/^radarr/);
  await pressButton('Log');
  await screen.findByText(/Listening on port 7878/);
  return context;
}

function getOpenLogStreams(requests: TransportRequest[]) {
  return requests.filter(({ url, signal }) => url.includes('/logs') && !signal.aborted);
}

function queryRow(name: string) {
  return screen.queryByRole('button', { name: new RegExp(`^${name}`) });
}

async function confirmAction(name: string) {
  await pressButton(name);
  await screen.findByRole('button', { name: 'Cancel' });
  const dialogButton = screen.getAllByRole('button', { name }).at(-1);
  invariant(dialogButton, `The dialog has no button ${name}`);
  await userEvent.press(dialogButton);
}

afterEach(() => jest.restoreAllMocks());

test('shows a container with its status, update, CPU and memory', async () => {
  await renderContainers();
  await advanceTime(2_000);

  expect(queryRow('jellyfin')).toHaveTextContent(/Update.*Healthy · up 6 days.*14\.0%\s1\sGB/);
});

test('shows an inventory that the service pushes', async () => {
  const { createContainerHost } = dockerHostModule;
  jest.spyOn(dockerHostModule, 'createContainerHost').mockImplementation((http) => ({
    ...createContainerHost(http),
    async streamInventory({ onInventory }) {
      await delay(3_000);
      onInventory({ environments: [], containers: [createContainer({ name: 'pushed' })] });
    },
  }));

  await renderContainers();

  expect(await screen.findByRole('button', { name: /^pushed/ })).toBeVisible();
});

test('filters the stopped containers', async () => {
  await renderContainers();

  await pressButton('Stopped');

  expect(queryRow('thumbnailer')).toHaveTextContent(/out of memory/);
  expect(queryRow('jellyfin')).toBeNull();
});

test('offers all containers when a search matches none', async () => {
  await renderContainers();
  await pressButton('Search');
  await userEvent.type(screen.getByRole('searchbox'), 'zz');

  await pressButton('Show all containers');

  expect(queryRow('jellyfin')).toBeVisible();
});

test('stops a container after a confirmation', async () => {
  await renderContainers();
  await pressButton(/^radarr/);

  await confirmAction('Stop');

  expect(await screen.findByRole('button', { name: 'Start' })).toBeVisible();
});

test('leaves a container running when the confirmation is cancelled', async () => {
  const { engine } = await renderContainers();
  await pressButton(/^radarr/);

  await pressButton('Stop');
  await pressButton('Cancel');
  await advanceTime(1_000);

  expect(getContainer(engine, 'radarr').status).toBe('running');
});

test('shows an update on a bare Engine without offering to apply it', async () => {
  await renderContainers();

  await pressButton(/^jellyfin/);

  expect(await screen.findByText(/Apply it on the server/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Update' })).toBeNull();
});

test('updates a container through a manager', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/containers?serviceId=sample-companion' });
  await pressButton(/^jellyfin/);

  await confirmAction('Update');
  await advanceTime(5_000);

  expect(screen.getByText('jellyfin updated')).toBeOnTheScreen();
  expect(screen.queryByText('Update available')).toBeNull();
});

test('disables the actions while the Engine is unreachable', async () => {
  const { setReachable } = await renderContainers();
  await pressButton(/^radarr/);

  setReachable('http://docker.test', false);
  await advanceTime(15_000);

  expect(screen.getByRole('button', { name: 'Stop' })).toBeDisabled();
});

test('holds new log lines back until the log is followed again', async () => {
  const { engine } = await renderLog();
  await pressButton('Pause');
  appendLog(engine, getContainer(engine, 'radarr'), { source: 'stdout', text: 'Import finished' });
  await advanceTime(1_000);
  expect(screen.queryByText('Import finished')).toBeNull();

  await pressButton('Follow');

  expect(await screen.findByText('Import finished')).toBeVisible();
});

test('shares the log lines that match the search', async () => {
  const { shareTextFile } = await renderLog();
  await userEvent.type(screen.getByRole('searchbox'), 'port');

  await selectMenuItem('More actions', 'Share log');

  expect(shareTextFile).toHaveBeenCalledWith({
    fileName: 'radarr.log',
    mimeType: 'text/plain',
    text: expect.stringMatching(/^\S+ INFO Listening on port 7878\n$/),
  });
});

test('closes the log streams when their screens close', async () => {
  const { requests } = await renderLog();
  expect(getOpenLogStreams(requests)).toHaveLength(1);

  await pressButton('Back');
  await pressButton('Back');

  expect(getOpenLogStreams(requests)).toEqual([]);
});

test('renders one row again when one of 500 containers stops', async () => {
  // Every render of a row calls this hook.
  const rowHookSpy = jest.spyOn(openContainerModule, 'useOpenContainer');
  const { engine } = await renderContainers({ extraContainerCount: 493 });
  await advanceTime(2_000);
  rowHookSpy.mockClear();

  stopContainer(engine, getContainer(engine, 'radarr'));
  await advanceTime(5_000);

  expect(rowHookSpy.mock.calls).toEqual([[expect.any(String), 'local:radarr']]);
});

test('shows the details beside the list on a wide screen', async () => {
  setWindowSize(WIDE_WINDOW);
  const { app } = await renderContainers();

  await pressButton(/^sonarr/);

  expect(await screen.findByRole('heading', { name: 'sonarr' })).toBeVisible();
  expect(app.getPathname()).toBe('/containers');
});
