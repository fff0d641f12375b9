import type { Context } from 'hono';

import { createFakeJsonRpc } from './fake-json-rpc';

const CONTROL_USER = { username: 'nzbget', password: 'control-password' };
export const ADD_ONLY_USER = { username: 'adder', password: 'add-password' };

const STATUS = { DownloadPaused: false, DownloadRate: 100, DownloadLimit: 0, FreeDiskSpaceHi: 1, FreeDiskSpaceLo: 5 };
const JOB = {
  Kind: 'NZB',
  Category: '',
  DestDir: '/downloads/Ringfall.2026',
  FinalDir: '',
  FileSizeHi: 0,
  FileSizeLo: 1000,
  Parameters: [],
};
const GROUP = {
  ...JOB,
  NZBName: 'Ringfall.2026',
  Status: 'DOWNLOADING',
  MaxPriority: 0,
  RemainingSizeHi: 0,
  RemainingSizeLo: 600,
  PausedSizeHi: 0,
  PausedSizeLo: 0,
};
const HISTORY_ENTRY = {
  ...JOB,
  Name: 'Ringfall.2026',
  Status: 'SUCCESS/ALL',
  HistoryTime: 1_799_000_000,
  DownloadedSizeHi: 0,
  DownloadedSizeLo: 1000,
  DeleteStatus: 'NONE',
  ParStatus: 'NONE',
  UnpackStatus: 'NONE',
};

/** Each object overrides the fields of a typical one. NZBID counts from 1 in the queue and from 101 in the history. */
export interface FakeNzbgetOptions {
  status?: object;
  groups?: object[];
  history?: object[];
}

/** Serves the given lists as they are at each call, and accepts every action. */
export function createFakeNzbget({ status, groups = [], history = [] }: FakeNzbgetOptions = {}) {
  const methods: Record<string, () => unknown> = {
    version: () => '26.3',
    status: () => ({ ...STATUS, ...status }),
    listgroups: () => groups.map((group, index) => ({ ...GROUP, NZBID: index + 1, ...group })),
    history: () => history.map((entry, index) => ({ ...HISTORY_ENTRY, NZBID: index + 101, ...entry })),
    config: () => [{ Name: 'Category1.Name', Value: 'Movies' }],
    append: () => groups.length + 1,
    editqueue: () => true,
    pausedownload: () => true,
    resumedownload: () => true,
    rate: () => true,
  };

  function handleCall(method: string, context: Context): Response {
    const user = [CONTROL_USER, ADD_ONLY_USER].find(
      ({ username, password }) => context.req.header('authorization') === `Basic ${btoa(`${username}:${password}`)}`,
    );
    if (!user) {
      return context.text('', 401, { 'www-authenticate': 'Basic realm="NZBGet"' });
    }
    if (user === ADD_ONLY_USER && method !== 'version') {
      return context.json({ version: '1.1', error: { code: 401, message: 'Access denied' } });
    }
    const result = methods[method]?.();
    const outcome = result === undefined ? { error: { code: 1, message: 'Invalid procedure' } } : { result };
    return Response.json({ version: '1.1', ...outcome });
  }

  const server = createFakeJsonRpc('/jsonrpc', ({ method }, context) => handleCall(method, context));
  server.app.get('/jsonrpc/:method', (context) => handleCall(context.req.param('method'), context));

  return { ...server, credentials: CONTROL_USER };
}
