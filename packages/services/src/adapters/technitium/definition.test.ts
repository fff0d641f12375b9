import { connectFakeServer } from '@test/adapters/connect-fake-server';
import { createFakeTechnitium } from '@test/fakes/dns/fake-technitium';

import { technitiumDefinition } from './definition';

afterEach(() => jest.restoreAllMocks());

test('recognises a version without the status route', async () => {
  const { http } = connectFakeServer(technitiumDefinition, createFakeTechnitium({ hasStatusRoute: false }));

  expect(await technitiumDefinition.probeIdentity(http)).toEqual({});
});

test('keeps the token out of the URL', async () => {
  const { adapter, requests } = connectFakeServer(technitiumDefinition, createFakeTechnitium());

  await adapter.testConnection();

  expect(requests).toMatchObject([{ url: 'http://service.test/api/user/session/get' }]);
});

test('reports a missing permission, although the HTTP status is 200', async () => {
  const { adapter } = connectFakeServer(technitiumDefinition, createFakeTechnitium({ canModifySettings: false }));

  await expect(adapter.dnsBlocker?.pauseBlocking({ durationMinutes: 5 })).rejects.toMatchObject({ kind: 'forbidden' });
});

test("converts the end of a pause to the device's clock", async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-09T10:00Z'));
  const { dnsBlocker } = connectFakeServer(
    technitiumDefinition,
    createFakeTechnitium({ clockOffsetMs: -20 * 60_000 }),
  ).adapter;

  await dnsBlocker?.pauseBlocking({ durationMinutes: 5 });

  expect(await dnsBlocker?.getBlockingState()).toEqual({
    status: 'paused',
    resumesAtMs: Date.parse('2027-01-09T10:05Z'),
  });
});
