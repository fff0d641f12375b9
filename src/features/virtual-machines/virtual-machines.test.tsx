import { screen } from '@testing-library/react-native';

import { createSamplePlatform } from '@test/connected-platform';
import { createFakeProxmox, type FakeProxmoxOptions } from '@test/fakes/fake-proxmox';
import { createFakeUnraid } from '@test/fakes/fake-unraid';
import { renderApp } from '@test/render-app';
import { advanceTime, pressButton, selectMenuItem } from '@test/screen-actions';
import { createSingleServicePlatform } from '@test/single-service-platform';

async function openProxmox(options?: FakeProxmoxOptions) {
  const server = createFakeProxmox(options);
  const { platform, disconnectServer } = await createSingleServicePlatform('proxmox', server);
  await renderApp({ platform, initialUrl: '/virtual-machines' });
  await screen.findByText('web');
  return { ...server, disconnectServer };
}

async function openUnraid(initialUrl: string) {
  const { platform } = await createSingleServicePlatform('unraid', createFakeUnraid());
  await renderApp({ platform, initialUrl });
}

test('opens from its tile in sample mode and follows a start to its end', async () => {
  await renderApp({ platform: await createSamplePlatform(), initialUrl: '/command' });
  await pressButton(/of 5 running.*Proxmox · 2 nodes/);

  await pressButton('Start windows-11');

  expect(await screen.findByText('Starting…')).toBeOnTheScreen();
  expect(await screen.findByText('Proxmox · 5 of 5 running')).toBeOnTheScreen();
});

test('shuts a machine down after a confirmation', async () => {
  await openProxmox();

  await selectMenuItem('Power options for web', 'Shut down');
  await pressButton('Shut down');

  expect(await screen.findByRole('button', { name: 'Start web' })).toBeOnTheScreen();
});

test('sends nothing when a reboot is cancelled', async () => {
  const { state } = await openProxmox();

  await selectMenuItem('Power options for web', 'Reboot');
  await pressButton('Cancel');

  expect(state.commands).toEqual([]);
});

test("keeps a failed task's reason on the card", async () => {
  await openProxmox({ taskExitStatus: 'storage is not online' });

  await pressButton('Start dns');
  await advanceTime(15_000);

  expect(screen.getByText('Couldn’t start')).toBeOnTheScreen();
  expect(screen.getAllByText('storage is not online')[0]).toBeOnTheScreen();
});

test('warns that Unraid cuts the power', async () => {
  await openUnraid('/virtual-machines');

  await selectMenuItem('Power options for Windows', 'Shut down');

  expect(await screen.findByText(/after 10 seconds, Unraid cuts the power/)).toBeOnTheScreen();
});

test('offers no control that the token does not allow', async () => {
  await openProxmox({ permissions: { '/vms': { 'VM.Audit': 1 } } });

  expect(screen.queryByRole('button', { name: /^(Start|Power options)/ })).not.toBeOnTheScreen();
  expect(screen.getByText(/^This sign-in can only view/)).toBeOnTheScreen();
});

test('offers no control for a machine that a backup has locked', async () => {
  await openProxmox();

  expect(screen.getByText(/Busy with a server task/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Power options for mail' })).not.toBeOnTheScreen();
});

test('disables the controls while the server is offline', async () => {
  const { disconnectServer } = await openProxmox();

  disconnectServer();
  await advanceTime(5_000);

  expect(screen.getByRole('button', { name: 'Start dns' })).toBeDisabled();
});

test('shows the empty state once the last machine is removed', async () => {
  const { guests } = await openProxmox();

  guests.splice(0);

  expect(await screen.findByText('No virtual machines')).toBeOnTheScreen();
});

test('reports a crashed machine on the Overview', async () => {
  await openUnraid('/command');

  expect(await screen.findByText('Ubuntu has crashed')).toBeOnTheScreen();
});
