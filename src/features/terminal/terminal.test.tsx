import { act, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSamplePlatform, createServiceDraft } from '@test/connected-platform';
import { SSH_KEY_PAIR } from '@test/fakes/create-fake-platform';
import { createFakeTerminalPage } from '@test/fakes/fake-terminal-page';
import { renderApp } from '@test/render-app';
import { advanceTime, fillField, pressButton, selectMenuItem } from '@test/screen-actions';
import { createSshPlatform, SSH_DRAFT } from '@test/ssh-platform';

async function openSampleTerminal() {
  const page = createFakeTerminalPage();
  const platform = { ...(await createSamplePlatform()), loadTerminalView: page.loadTerminalView };
  await renderApp({ platform, initialUrl: '/terminal' });
  await screen.findByText('Free space');
  return { platform, page };
}

async function openKeyForm() {
  const device = await createSshPlatform({ drafts: [] });
  await renderApp({ platform: device.platform, initialUrl: '/services/add/ssh' });
  await userEvent.press(await screen.findByText('Key'));
  return device;
}

async function testPasswordForm() {
  const device = await createSshPlatform({ drafts: [], hosts: ['atlas.test', 'other.test'] });
  await renderApp({ platform: device.platform, initialUrl: '/services/add/ssh' });
  await fillField('Name', 'atlas');
  await fillField('At home', 'atlas.test');
  await fillField('Username', 'alex');
  await fillField('Password', 'secret');
  await pressButton('Test');
  await screen.findByText('SHA256:first');
  return device;
}

test('labels the scripted shell as a sample', async () => {
  await openSampleTerminal();

  expect(screen.getByText('Sample shell')).toBeOnTheScreen();
});

test('runs a newly saved command', async () => {
  const { page } = await openSampleTerminal();

  await pressButton('New command');
  await fillField('Name', 'Who');
  await fillField('Command', 'whoami');
  await pressButton('Save');
  await pressButton(/^Who/);

  expect(page.receivedMessages).toContainEqual({ type: 'runCommand', command: 'whoami' });
});

test('edits a saved command', async () => {
  await openSampleTerminal();

  await pressButton('Edit');
  await pressButton(/^Free space/);
  await fillField('Command', 'df -i');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: /^Free space.*df -i/ })).toBeOnTheScreen();
});

test('reorders saved commands', async () => {
  await openSampleTerminal();

  await pressButton('Edit');
  await selectMenuItem('Actions for Pool health', 'Move up');
  await advanceTime(500);
  await pressButton('Done');

  expect(screen.getAllByText(/Free space|Pool health/)[0]).toHaveTextContent('Pool health');
});

test('deletes a saved command after confirmation', async () => {
  await openSampleTerminal();

  await pressButton('Edit');
  await selectMenuItem('Actions for Pool health', 'Delete');
  await pressButton('Delete');
  await advanceTime(500);

  expect(screen.queryByText('Pool health')).not.toBeOnTheScreen();
});

test('releases sticky Ctrl when the page has applied it', async () => {
  const { page } = await openSampleTerminal();
  await userEvent.press(screen.getByRole('switch', { name: 'ctrl' }));
  const ctrlKey = screen.getByRole('switch', { name: 'ctrl', checked: true });

  await act(() => page.postToApp({ type: 'modifiersReleased' }));

  expect(ctrlKey).not.toBeChecked();
});

test('pastes the clipboard', async () => {
  const { platform, page } = await openSampleTerminal();
  await platform.clipboard.writeText('uptime -p');

  await selectMenuItem('More actions', 'Paste');

  expect(page.receivedMessages).toContainEqual({ type: 'pasteText', text: 'uptime -p' });
});

test('enlarges the text', async () => {
  const { page } = await openSampleTerminal();

  await selectMenuItem('More actions', 'Larger text');

  expect(page.receivedMessages.at(-1)).toMatchObject({ appearance: { fontSize: 14 } });
});

test('signs in with a key that the form generated', async () => {
  const { page } = await openKeyForm();

  await fillField('Name', 'atlas');
  await fillField('At home', 'atlas.test');
  await fillField('Username', 'alex');
  await pressButton('Generate a new key');
  await pressButton('Save');
  await pressButton('Trust and connect');
  await screen.findByText('Connected · key verified');

  expect(page.receivedMessages).toContainEqual({
    type: 'authenticate',
    credentials: { username: 'alex', privateKey: SSH_KEY_PAIR.privateKey },
  });
});

test('pressing Test sends no password when the host key is declined', async () => {
  const { page } = await testPasswordForm();

  await pressButton('Cancel');
  await screen.findByText('You closed the connection to atlas.');

  expect(JSON.stringify(page.receivedMessages)).not.toContain('secret');
});

test('does not save a password that Test saw refused', async () => {
  const { page } = await testPasswordForm();
  page.signInReply = { type: 'connectionEnded', reason: 'authenticationFailed' };
  await pressButton('Trust and connect');
  await screen.findByText('Unauthorised.');

  await pressButton('Save');

  expect(await screen.findByText('Check your sign-in, then test again.')).toBeOnTheScreen();
});

test('does not pin an approved key for a host that replaced the tested one', async () => {
  const { page } = await testPasswordForm();
  await pressButton('Trust and connect');
  await screen.findByRole('button', { name: 'Test again' });
  page.hostKey = { keyType: 'ssh-rsa', fingerprint: 'SHA256:second' };

  await fillField('At home', 'other.test');
  await pressButton('Save');

  expect(await screen.findByText('Is this atlas?')).toBeOnTheScreen();
});

async function openSettingsAfterKeyChange() {
  const { platform, page } = await createSshPlatform();
  await renderApp({ platform, initialUrl: '/terminal' });
  await pressButton('Trust and connect');
  await screen.findByText('Connected · key verified');
  await selectMenuItem('More actions', 'Service settings');
  page.hostKey = { keyType: 'ssh-rsa', fingerprint: 'SHA256:second' };
  return page;
}

test('pressing Test sends no password to a saved service whose host key has changed', async () => {
  const page = await openSettingsAfterKeyChange();
  page.receivedMessages = [];

  await pressButton('Test');

  expect(await screen.findByRole('button', { name: 'Trust the new key' })).toBeOnTheScreen();
  expect(JSON.stringify(page.receivedMessages)).not.toContain('secret');
});

test('shows a service whose host key has changed as blocked', async () => {
  await openSettingsAfterKeyChange();

  await pressButton('Test');

  expect(await screen.findByText('Blocked')).toBeOnTheScreen();
});

test('refuses a pasted public key', async () => {
  const { platform } = await openKeyForm();
  await platform.clipboard.writeText(SSH_KEY_PAIR.publicKey);

  await pressButton('Paste a private key');

  expect(await screen.findByText(/That isn’t a private key/)).toBeOnTheScreen();
});

test('connects once an unreachable server answers', async () => {
  const { platform, hosts } = await createSshPlatform({ hosts: [] });
  await renderApp({ platform, initialUrl: '/terminal' });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  hosts.push('atlas.test');
  await userEvent.press(retryButton);

  expect(await screen.findByText('SHA256:first')).toBeOnTheScreen();
});

test('opens no shell beyond the free tier', async () => {
  const { platform, page } = await createSshPlatform({ drafts: [createServiceDraft('radarr'), SSH_DRAFT] });
  await renderApp({ platform, initialUrl: '/terminal' });

  await screen.findByText('The terminal is locked');
  await advanceTime(1_000);

  expect(page.receivedMessages.map(({ type }) => type)).not.toContain('socketOpened');
});

test('disables Select all while a prompt covers the terminal', async () => {
  const { platform } = await createSshPlatform();
  await renderApp({ platform, initialUrl: '/terminal' });
  await screen.findByText('SHA256:first');

  await pressButton('More actions');

  expect(screen.getByRole('menuitem', { name: 'Select all' })).toBeDisabled();
});

test('the Back button returns to the tab that opened the terminal', async () => {
  const app = await renderApp({ platform: await createSamplePlatform(), initialUrl: '/downloads' });
  await act(() => router.push('/terminal'));
  await screen.findByText('Free space');

  await pressButton('Back');

  expect(app.getPathname()).toBe('/downloads');
});

test('the Back button leaves the terminal mounted', async () => {
  await openSampleTerminal();

  await pressButton('Back');

  expect(await screen.findByRole('tab', { name: /Command/, selected: true })).toBeOnTheScreen();
  expect(screen.getByText('Free space', { includeHiddenElements: true })).toBeOnTheScreen();
});
