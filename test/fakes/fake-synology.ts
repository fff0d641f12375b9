import { Hono } from 'hono';

import { NON_ASCII_PASSWORD } from './non-ascii-password';

export const SYNOLOGY_ONE_TIME_CODE = '492039';

const CREDENTIALS = { username: 'alex', password: NON_ASCII_PASSWORD };
const DEVICE_TOKEN = 'device-token';

export interface FakeSynologyOptions {
  hasTwoFactor?: boolean;
  authVersion?: 6 | 7;
  isAdministrator?: boolean;
  disk?: object;
}

function createDataByApi(disk: object = {}): Record<string, unknown> {
  return {
    'SYNO.DSM.Info': {
      model: 'DS923+',
      version: '72806',
      version_string: 'DSM 7.2.2-72806',
      uptime: 60,
      temperature: 41,
    },
    'SYNO.Core.System.Utilization': {
      cpu: { user_load: 10, system_load: 12, other_load: 3, '1min_load': 37 },
      memory: { memory_size: 4096, real_usage: 32 },
      network: ['total', 'eth0'].map((device) => ({ device, rx: 900, tx: 300 })),
    },
    'SYNO.Storage.CGI.Storage': {
      volumes: [{ id: 'volume_1', status: 'normal', fs_type: 'btrfs', size: { total: '8000', used: '3000' } }],
      disks: [
        {
          id: 'sata1',
          longName: 'Drive 1',
          model: 'HD8000    ',
          size_total: '8001563222016',
          status: 'normal',
          smart_status: 'normal',
          temp: 39,
          unc: 0,
          ...disk,
        },
      ],
    },
  };
}

const createSuccess = (data: unknown) => ({ success: true, data });
const createFailure = (code: number) => ({ success: false, error: { code } });

export function createFakeSynology({
  hasTwoFactor,
  authVersion = 7,
  isAdministrator = true,
  disk,
}: FakeSynologyOptions = {}) {
  const dataByApi = createDataByApi(disk);
  const state = { loginCount: 0, sessionId: '', isCodeUsed: false };
  const app = new Hono();

  function logIn(form: Record<string, string>): object {
    state.loginCount += 1;
    if (form.account !== CREDENTIALS.username || form.passwd !== CREDENTIALS.password) {
      return createFailure(400);
    }
    if (hasTwoFactor && form.device_id !== DEVICE_TOKEN) {
      if (form.otp_code !== SYNOLOGY_ONE_TIME_CODE || state.isCodeUsed) {
        return createFailure(form.otp_code ? 404 : 403);
      }
      state.isCodeUsed = true;
    }
    state.sessionId = `session-${state.loginCount}`;
    const tokenField = authVersion === 6 ? 'did' : 'device_id';
    return createSuccess({
      sid: state.sessionId,
      ...(form.enable_device_token === 'yes' && { [tokenField]: DEVICE_TOKEN }),
    });
  }

  function readData({ api = '', _sid: sessionId }: Record<string, string>): object {
    if (sessionId !== state.sessionId) {
      return createFailure(119);
    }
    return isAdministrator || api === 'SYNO.DSM.Info' ? createSuccess(dataByApi[api]) : createFailure(105);
  }

  app.get('/webapi/query.cgi', (context) => {
    const createEntry = (maxVersion: number) => ({ path: 'entry.cgi', minVersion: 1, maxVersion });
    const entries = Object.keys(dataByApi).map((api) => [api, createEntry(2)] as const);
    return context.json(createSuccess({ 'SYNO.API.Auth': createEntry(authVersion), ...Object.fromEntries(entries) }));
  });
  app.post('/webapi/entry.cgi', async (context) => {
    const form = Object.fromEntries(new URLSearchParams(await context.req.text()));
    return context.json(form.api === 'SYNO.API.Auth' ? logIn(form) : readData(form));
  });

  function expireSession(): void {
    state.sessionId = '';
  }

  return { app, credentials: CREDENTIALS, state, expireSession };
}
