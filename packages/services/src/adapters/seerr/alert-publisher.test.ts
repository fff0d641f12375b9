import { overrideResponse } from '@test/adapters/connect-fake-server';
import { connectSeerr, MEMBER_CREDENTIALS } from '@test/adapters/seerr';
import { NTFY_TARGET, WEBHOOK_TARGET } from '@test/factories/alerts';

describe.each([WEBHOOK_TARGET, NTFY_TARGET])('the $kind agent', (target) => {
  test('is set up once', async () => {
    const { requestManager } = connectSeerr();

    expect(await requestManager.addAlertConnection?.(target)).toBe('created');
    expect(await requestManager.addAlertConnection?.(target)).toBe('alreadyPresent');
  });

  test('is left alone when it leads elsewhere', async () => {
    const { requestManager, requests } = connectSeerr();
    await requestManager.addAlertConnection?.({ ...target, url: 'http://other.test' });

    expect(await requestManager.addAlertConnection?.(target)).toBe('occupied');
    expect(requests.filter(({ method }) => method === 'POST')).toHaveLength(1);
  });
});

test('requires the admin permission', async () => {
  const { requestManager } = connectSeerr({ credentials: MEMBER_CREDENTIALS });

  await expect(requestManager.addAlertConnection?.(WEBHOOK_TARGET)).rejects.toMatchObject({ kind: 'forbidden' });
});

test('reports a server without an ntfy agent', async () => {
  const { requestManager } = connectSeerr({
    overrides: overrideResponse('/api/v1/settings/notifications/ntfy', {}, 404),
  });

  expect(await requestManager.addAlertConnection?.(NTFY_TARGET)).toBe('unsupported');
});
