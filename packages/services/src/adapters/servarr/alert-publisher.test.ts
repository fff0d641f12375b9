import { connectManager } from '@test/adapters/servarr';
import { NTFY_TARGET, WEBHOOK_TARGET } from '@test/factories/alerts';

test.each([
  ['radarr', { onDownload: true }],
  ['sonarr', { onImportComplete: true }],
] as const)('adds a webhook to %s with its import event', async (type, expectedFlags) => {
  const { manager, requests } = connectManager(type);

  expect(await manager.addAlertConnection?.(WEBHOOK_TARGET)).toBe('created');
  expect(JSON.parse(String(requests.at(-1)?.body))).toMatchObject({
    ...expectedFlags,
    fields: expect.arrayContaining([{ name: 'password', value: WEBHOOK_TARGET.password }]),
  });
});

test.each([WEBHOOK_TARGET, NTFY_TARGET])('adds the same $kind connection only once', async (target) => {
  const { manager } = connectManager('radarr');
  await manager.addAlertConnection?.(target);

  expect(await manager.addAlertConnection?.(target)).toBe('alreadyPresent');
});

test('keeps a connection that has the same name and another address', async () => {
  const { manager } = connectManager('sonarr');
  await manager.addAlertConnection?.(WEBHOOK_TARGET);

  expect(await manager.addAlertConnection?.({ ...WEBHOOK_TARGET, url: 'http://other.test' })).toBe('created');
  expect(await manager.addAlertConnection?.(WEBHOOK_TARGET)).toBe('alreadyPresent');
});
