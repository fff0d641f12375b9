import type { Runtime } from '@/connections/runtime';
import { createConnectedPlatform } from '@test/connected-platform';
import { PRO_ENTITLEMENT } from '@test/fakes/create-fake-platform';
import { createFamily, loadFirstMember } from '@test/family';
import { startTestRuntime } from '@test/start-test-runtime';

import { reconcileAccounts, removeMember } from './family-actions';

function setInstanceId({ store }: Runtime, instanceId: string) {
  store.setState(({ services }) => ({ services: services.map((service) => ({ ...service, instanceId })) }));
}

async function startOwnerWithReplacedServer() {
  const { platform, stack } = await createConnectedPlatform(['seerr']);
  const owner = await startTestRuntime(platform);
  owner.store.setState({ entitlement: PRO_ENTITLEMENT });
  setInstanceId(owner, 'previous-server');
  const { member } = await createFamily(owner);
  setInstanceId(owner, 'new-server');
  return { owner, member, addedUsers: stack.state.addedUsers };
}

test('removing a member does not delete the user that has the same id on another server', async () => {
  const { owner, member, addedUsers } = await startOwnerWithReplacedServer();

  await removeMember(owner, member.id);

  expect(addedUsers.seerr).toHaveLength(1);
});

test('a member gets a new sign-in after the server was replaced', async () => {
  const { owner, addedUsers } = await startOwnerWithReplacedServer();
  addedUsers.seerr = [];

  await reconcileAccounts(owner);

  const { invite } = await loadFirstMember(owner);
  expect(addedUsers.seerr).toMatchObject([{ password: invite.services[0]?.secrets.credentials.password }]);
});
