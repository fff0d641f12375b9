import { invariant } from 'es-toolkit/util/invariant';

import { findHostKeyRecord } from '@/database/repositories/host-key-repository';
import { createSshPlatform, SSH_DRAFT } from '@test/ssh-platform';
import { getServiceAt, startTestRuntime } from '@test/start-test-runtime';

import { createServiceTarget } from './shell-target';
import { PAUSE_THRESHOLD_CHARACTERS } from './socket-relay';
import { createTerminalSession } from './terminal-session';

jest.useFakeTimers();

const deliverMessages = () => jest.advanceTimersByTimeAsync(10);

async function startSession(device?: Awaited<ReturnType<typeof createSshPlatform>>) {
  const { platform, page, peers } = device ?? (await createSshPlatform());
  const runtime = await startTestRuntime(platform);
  const service = getServiceAt(runtime);
  const target = createServiceTarget(runtime, service);
  const session = createTerminalSession(runtime);
  session.attachView(page.view);
  page.loadPage(session.receiveMessage);
  session.connect(target);
  await deliverMessages();
  const peer = peers.at(-1);
  invariant(peer, 'Expected a TCP connection');
  return { runtime, service, target, session, page, peer, getShell: () => session.store.getState().shell };
}

async function openShell(device?: Awaited<ReturnType<typeof createSshPlatform>>) {
  const context = await startSession(device);
  context.session.approveHostKey();
  await deliverMessages();
  return context;
}

test('gives the page no credentials while the host key is unknown', async () => {
  const { page, getShell } = await startSession();

  expect(getShell().status).toBe('hostKeyUnknown');
  expect(JSON.stringify(page.receivedMessages)).not.toContain('secret');
});

test('pins no key until the page reports it as verified', async () => {
  const { runtime, service, session, page } = await startSession();

  session.approveHostKey();
  page.postToApp({ type: 'connectionEnded', reason: 'handshakeFailed' });
  await deliverMessages();

  await expect(findHostKeyRecord(runtime.database, service.id)).resolves.toBeNull();
});

test('connects to a pinned key without asking', async () => {
  const { target, session, getShell } = await openShell();

  session.connect(target);
  await deliverMessages();

  expect(getShell().status).toBe('connected');
});

test('ignores the late end of the previous connection', async () => {
  const { target, session, page, getShell } = await openShell();

  session.connect(target);
  page.postToApp({ type: 'connectionEnded', reason: 'connectionLost' });
  await deliverMessages();

  expect(getShell().status).toBe('connected');
});

test('gives the page no credentials after the host key has changed', async () => {
  const { target, session, page, getShell } = await openShell();
  page.hostKey = { keyType: 'ssh-rsa', fingerprint: 'SHA256:second' };
  page.receivedMessages = [];

  session.connect(target);
  await deliverMessages();

  expect(getShell().status).toBe('hostKeyChanged');
  expect(JSON.stringify(page.receivedMessages)).not.toContain('secret');
});

test('marks the service as unauthorised after a refused password', async () => {
  const device = await createSshPlatform();
  device.page.signInReply = { type: 'connectionEnded', reason: 'authenticationFailed' };

  const { runtime, service } = await openShell(device);

  expect(runtime.store.getState().connectionSnapshots[service.id]?.summary.status).toBe('unauthorised');
});

test('uses the remote host on a network that is not a home network', async () => {
  const addresses = { ...SSH_DRAFT.addresses, remote: { url: 'ssh://remote.test:2222' } };
  const device = await createSshPlatform({
    drafts: [{ ...SSH_DRAFT, addresses }],
    hosts: ['atlas.test', 'remote.test'],
  });
  device.platform.setNetwork({ type: 'lan', name: 'Cafe' });

  const { peer } = await openShell(device);

  expect(peer).toMatchObject({ host: 'remote.test', port: 2222, isClosed: false });
});

test('stops reading from the socket while the page is behind', async () => {
  const { peer } = await openShell();

  peer.onData('A'.repeat(PAUSE_THRESHOLD_CHARACTERS + 4));

  expect(peer.isPaused).toBe(true);
});

test('reads from the socket again once the page has caught up', async () => {
  const { page, peer } = await openShell();
  peer.onData('A'.repeat(PAUSE_THRESHOLD_CHARACTERS + 4));

  page.postToApp({ type: 'socketDataProcessed', length: PAUSE_THRESHOLD_CHARACTERS });

  expect(peer.isPaused).toBe(false);
});

test('ends the connection when the system replaces the page', async () => {
  const { page, peer, getShell } = await openShell();

  page.postToApp({ type: 'ready' });

  expect(peer.isClosed).toBe(true);
  expect(getShell()).toMatchObject({ reason: 'connectionLost' });
});
