import { connectFakeServer, type ConnectionOptions, overrideResponse } from '@test/adapters/connect-fake-server';
import { createFakeAdguardHome } from '@test/fakes/dns/fake-adguard-home';
import { createFakePihole } from '@test/fakes/dns/fake-pihole';
import { createFakeTechnitium } from '@test/fakes/dns/fake-technitium';

import { PAUSE_DURATIONS_MINUTES } from '../../model/dns-blocker';
import { adguardHomeDefinition } from '../adguard-home/definition';
import { piholeDefinition } from '../pihole/definition';
import { technitiumDefinition } from '../technitium/definition';

const NOW_MS = Date.parse('2027-01-09T10:07Z');

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW_MS));
afterEach(() => jest.restoreAllMocks());

describe.each([
  { definition: piholeDefinition, createServer: createFakePihole, version: 'v6.4', historyStart: '2027-01-09T09:50Z' },
  {
    definition: adguardHomeDefinition,
    createServer: createFakeAdguardHome,
    version: 'v1.0.0',
    historyStart: '2027-01-09T09:00Z',
  },
  {
    definition: technitiumDefinition,
    createServer: createFakeTechnitium,
    version: '15.6',
    historyStart: '2027-01-09T08:00Z',
  },
])('$definition.displayName', ({ definition, createServer, version, historyStart }) => {
  function connectBlocker(options?: ConnectionOptions) {
    const { adapter, http } = connectFakeServer(definition, createServer(), options);
    return { adapter, http, blocker: adapter.dnsBlocker };
  }

  test('is recognised without a credential', async () => {
    expect(await definition.probeIdentity(connectBlocker().http)).toEqual({});
  });

  test('does not recognise another product', async () => {
    const { http } = connectBlocker({ overrides: overrideResponse('*', { name: 'other' }) });

    await expect(definition.probeIdentity(http)).rejects.toMatchObject({ kind: 'invalidResponse' });
  });

  test('reports its version', async () => {
    expect(await connectBlocker().adapter.testConnection()).toEqual({ version });
  });

  test('refuses a wrong credential', async () => {
    const { adapter } = connectBlocker({ credentials: { username: 'admin', password: 'wrong', token: 'wrong' } });

    await expect(adapter.testConnection()).rejects.toMatchObject({ kind: 'unauthorised' });
  });

  test('disables blocking without a timer', async () => {
    const { blocker } = connectBlocker();

    await blocker?.setBlocking({ isEnabled: false });

    expect(await blocker?.getBlockingState()).toEqual({ status: 'disabled' });
  });

  test.each(PAUSE_DURATIONS_MINUTES)('pauses for %i minutes', async (durationMinutes) => {
    const { blocker } = connectBlocker();

    await blocker?.pauseBlocking({ durationMinutes });

    expect(await blocker?.getBlockingState()).toEqual({
      status: 'paused',
      resumesAtMs: NOW_MS + durationMinutes * 60_000,
    });
  });

  test("leaves the end of a pause to the server's timer", async () => {
    const { blocker } = connectBlocker();
    await blocker?.pauseBlocking({ durationMinutes: 5 });

    jest.spyOn(Date, 'now').mockReturnValue(NOW_MS + 5 * 60_000);

    expect(await blocker?.getBlockingState()).toEqual({ status: 'enabled' });
  });

  test.each([0, 6])('is enabled %i minutes after a pause was ended early', async (elapsedMinutes) => {
    const { blocker } = connectBlocker();
    await blocker?.pauseBlocking({ durationMinutes: 5 });

    await blocker?.setBlocking({ isEnabled: true });
    jest.spyOn(Date, 'now').mockReturnValue(NOW_MS + elapsedMinutes * 60_000);

    expect(await blocker?.getBlockingState()).toEqual({ status: 'enabled' });
  });

  test('reads the totals', async () => {
    expect(await connectBlocker().blocker?.getQueryStats()).toMatchObject({ queryCount: 200, blockedCount: 50 });
  });

  test('reads the history, oldest first', async () => {
    const breakdown = await connectBlocker().blocker?.getQueryBreakdown();

    expect(breakdown?.history.buckets).toMatchObject([
      { startAtMs: Date.parse(historyStart), queryCount: 120, blockedCount: 30 },
      { queryCount: 80, blockedCount: 20 },
    ]);
  });

  test('reads the top domains', async () => {
    expect(await connectBlocker().blocker?.getQueryBreakdown()).toMatchObject({
      topBlockedDomains: [{ domain: 'ads.example', queryCount: 40 }],
      topAllowedDomains: [{ domain: 'example.com', queryCount: 90 }],
    });
  });
});
