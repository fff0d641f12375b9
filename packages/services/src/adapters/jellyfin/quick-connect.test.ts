import { createFakeStack } from '@dev/fake-services/fake-stack';
import { formatId } from '@dev/fake-services/jellyfin/ids';
import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectJellyfin } from '@test/adapters/jellyfin';

import { quickConnect } from './quick-connect';

const DEVICE = { id: 'device-1', name: 'Phone', appVersion: '1.0.0' };

test('offers a six-digit code, and no token before the approval', async () => {
  const challenge = await quickConnect.startChallenge(connectJellyfin().http, DEVICE);

  expect(challenge.code).toMatch(/^\d{6}$/);
  expect(await challenge.pollToken()).toBeNull();
});

test('yields the token of the user for whom an administrator approves the code', async () => {
  const stack = createFakeStack();
  const { http } = connectJellyfin({}, stack);
  const challenge = await quickConnect.startChallenge(http, DEVICE);
  const query = { code: challenge.code, userId: formatId('user', 2), ApiKey: 'jellyfin-api-key' };
  await http.sendRequest({ method: 'POST', path: '/QuickConnect/Authorize', query });

  const { mediaServer } = connectJellyfin({ credentials: { token: String(await challenge.pollToken()) } }, stack);

  expect(await mediaServer.listViewers()).toMatchObject([{ name: 'Maya', isDefault: true }]);
});

test('reports an expired code after ten minutes', async () => {
  let nowMs = Date.now();
  const { http } = connectJellyfin({}, createFakeStack({ getNowMs: () => nowMs }));
  const challenge = await quickConnect.startChallenge(http, DEVICE);

  nowMs += 10 * 60_000;

  await expect(challenge.pollToken()).rejects.toMatchObject({ details: { reason: 'codeExpired' } });
});

test('reports that the server has turned the feature off', async () => {
  const { http } = connectJellyfin({
    overrides: overrideResponse('/QuickConnect/Initiate', 'Quick connect is disabled', 401),
  });

  await expect(quickConnect.startChallenge(http, DEVICE)).rejects.toMatchObject({
    details: { reason: 'codeSignInDisabled' },
  });
});

test('refuses a revoked token', async () => {
  const { adapter } = connectJellyfin({ credentials: { token: 'revoked' } });

  await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
});
