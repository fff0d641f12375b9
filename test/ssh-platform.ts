import type { ServiceDraft } from '@/connections/service-actions';

import { createServiceDraft, storeServices } from './connected-platform';
import { createFakePlatform } from './fakes/create-fake-platform';
import { createFakeTcpServer } from './fakes/fake-tcp-server';
import { createFakeTerminalPage } from './fakes/fake-terminal-page';

export const SSH_DRAFT = createServiceDraft('ssh', {
  name: 'atlas',
  addresses: { local: { url: 'ssh://atlas.test:22' } },
  authKind: 'password',
  secrets: { credentials: { username: 'alex', password: 'secret' } },
});

/** A device on the free tier with `drafts` saved, on which an SSH server answers at `hosts`. */
export async function createSshPlatform({
  drafts = [SSH_DRAFT],
  hosts = ['atlas.test'],
}: { drafts?: ServiceDraft[]; hosts?: string[] } = {}) {
  const page = createFakeTerminalPage();
  const { tcpTransport, peers } = createFakeTcpServer(hosts);
  const platform = createFakePlatform({ loadTerminalView: page.loadTerminalView });
  await storeServices(platform, drafts);
  return { platform: { ...platform, tcpTransport }, page, peers, hosts };
}
