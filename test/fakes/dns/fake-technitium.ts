import { Hono } from 'hono';

import { createBlockingTimer } from './blocking-timer';

const TOKEN = 'technitium-token';

const LAST_DAY_DASHBOARD = {
  stats: { totalQueries: 200, totalBlocked: 50, totalClients: 7, blockedZones: 1, blockListZones: 120_000 },
  mainChartData: {
    labels: ['2027-01-09T09:00:00.0000000Z', '2027-01-09T10:00:00.0000000Z'],
    datasets: [
      { label: 'Total', data: [120, 80] },
      { label: 'No Error', data: [110, 75] },
      { label: 'Blocked', data: [30, 20] },
    ],
  },
  topDomains: [{ name: 'example.com', hits: 90 }],
  topBlockedDomains: [{ name: 'ads.example', hits: 40 }],
};

export function createFakeTechnitium({ hasStatusRoute = true, canModifySettings = true, clockOffsetMs = 0 } = {}) {
  const app = new Hono();
  const blocking = createBlockingTimer();

  function getSettings() {
    const { isEnabled, remainingMs } = blocking.readState();
    const temporaryDisableBlockingTill =
      remainingMs && new Date(Date.now() + clockOffsetMs + remainingMs).toISOString();
    return { status: 'ok', response: { enableBlocking: isEnabled, temporaryDisableBlockingTill } };
  }

  function modifySettings(isEnabled: boolean, durationMs?: number) {
    if (!canModifySettings) {
      return { status: 'error', errorMessage: 'Access was denied.' };
    }
    blocking.writeState(isEnabled, durationMs);
    return getSettings();
  }

  function handleCall(path: string, parameters: Record<string, unknown>) {
    if (path === '/api/status' && hasStatusRoute) {
      return { status: 'ok', server: 'dns1', ssoEnabled: false };
    }
    if (parameters.token !== TOKEN) {
      return { status: 'invalid-token' };
    }
    switch (path) {
      case '/api/user/session/get':
        return { status: 'ok', username: 'admin', info: { version: '15.6' } };
      case '/api/settings/get':
        return getSettings();
      case '/api/settings/set':
        return modifySettings(parameters.enableBlocking === 'true');
      case '/api/settings/temporaryDisableBlocking':
        return modifySettings(false, Number(parameters.minutes) * 60_000);
      case '/api/dashboard/stats/get':
        return parameters.type === 'LastDay' && parameters.utc === 'true'
          ? { status: 'ok', response: LAST_DAY_DASHBOARD }
          : undefined;
      default:
        return undefined;
    }
  }

  app.all('/api/*', async (context) => {
    const body = handleCall(context.req.path, { ...context.req.query(), ...(await context.req.parseBody()) });
    context.header('Date', new Date(Date.now() + clockOffsetMs).toUTCString());
    return body ? context.json(body) : context.notFound();
  });

  return { type: 'technitium', app, credentials: { token: TOKEN }, blocking } as const;
}
