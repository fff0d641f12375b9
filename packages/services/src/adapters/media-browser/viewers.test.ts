import { formatId } from '@dev/fake-services/jellyfin/ids';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin } from '@test/adapters/jellyfin';

import { createMemorySessionStore } from '../../http/session';

test.each([{ apiKey: 'jellyfin-api-key' }, { username: 'alex', password: 'alex-password' }])(
  'lists every user for the admin credential %j',
  async (credentials) => {
    const { mediaServer } = connectJellyfin({ credentials });

    expect(await mediaServer.listViewers()).toMatchObject([
      { name: 'Alex', isDefault: true },
      { name: 'Maya', isDefault: false },
      { name: 'Theo', isDefault: false },
    ]);
  },
);

test('lists only the signed-in user for a member', async () => {
  const { mediaServer } = connectJellyfin({ credentials: { username: 'maya', password: 'maya-password' } });

  expect(await mediaServer.listViewers()).toEqual([{ id: formatId('user', 2), name: 'Maya', isDefault: true }]);
});

test('makes the most recently active enabled user the default viewer of an API key', async () => {
  const overrides = overrideResponse('/Users', [
    { Id: 'never-active', Name: 'A' },
    { Id: 'earlier', Name: 'B', LastActivityDate: '2027-01-01T00:00:00.0000000Z' },
    { Id: 'later', Name: 'C', LastActivityDate: '2027-01-02T00:00:00.0000000Z' },
    { Id: 'disabled', Name: 'D', LastActivityDate: '2027-01-03T00:00:00.0000000Z', Policy: { IsDisabled: true } },
  ]);
  const { mediaServer } = connectJellyfin({ overrides });

  expect(await mediaServer.listViewers()).toMatchObject([
    { id: 'never-active', isDefault: false },
    { id: 'earlier', isDefault: false },
    { id: 'later', isDefault: true },
  ]);
});

test('replaces a default viewer who has been deleted', async () => {
  const session = JSON.stringify({ token: 'jellyfin-api-key', defaultViewerId: 'deleted' });
  const { mediaServer, requests } = connectJellyfin({ sessionStore: createMemorySessionStore(session) });

  await mediaServer.listViewers();
  await mediaServer.listNextUp();

  expect(requests.at(-1)?.url).toContain(`userId=${formatId('user', 1)}`);
});
