import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr } from '@test/adapters/seerr';

test('an admin has every permission', async () => {
  const { requestManager } = connectSeerr();

  expect(await requestManager.getPermissions()).toEqual({
    userId: '1',
    canRequest: { movie: true, tv: true },
    canRequest4k: { movie: true, tv: true },
    canSelectTarget: true,
    canManageRequests: true,
  });
});

test.each([
  [32, { canRequest: { movie: true, tv: true }, canRequest4k: { movie: false, tv: false }, canSelectTarget: false }],
  [262_144, { canRequest: { movie: true, tv: false } }],
  [524_288, { canRequest: { movie: false, tv: true } }],
  [1024, { canRequest4k: { movie: true, tv: true } }],
  [2048, { canRequest4k: { movie: true, tv: false } }],
  [4096, { canRequest4k: { movie: false, tv: true } }],
  [8192, { canSelectTarget: true, canManageRequests: false }],
  [16, { canSelectTarget: true, canManageRequests: true }],
])('permission bit %i gives %j', async (permissions, expectedPermissions) => {
  const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/auth/me', { id: 2, permissions }) });

  expect(await requestManager.getPermissions()).toMatchObject(expectedPermissions);
});

test('an admin cannot request 4K for a media type that has it switched off', async () => {
  const settings = { initialized: true, movie4kEnabled: true, series4kEnabled: false };
  const { requestManager } = connectSeerr({ overrides: overrideResponse('/api/v1/settings/public', settings) });

  expect(await requestManager.getPermissions()).toMatchObject({ canRequest4k: { movie: true, tv: false } });
});
