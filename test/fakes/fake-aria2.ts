import { z } from 'zod';

import { createFakeJsonRpc } from './fake-json-rpc';

const SECRET = 'aria2-secret';
const ACTION_METHODS = ['aria2.pause', 'aria2.unpause', 'aria2.remove', 'aria2.removeDownloadResult'];
const FIXED_RESULTS: Record<string, unknown> = {
  'aria2.getVersion': { version: '1.37.0', enabledFeatures: ['BitTorrent'] },
  'aria2.getGlobalOption': { 'max-overall-download-limit': '0' },
  'aria2.changeGlobalOption': 'OK',
  'aria2.addUri': 'gid-new',
};
const LISTED_STATUSES: Record<string, string[]> = {
  'aria2.tellActive': ['active'],
  'aria2.tellWaiting': ['waiting', 'paused'],
  'aria2.tellStopped': ['complete', 'error', 'removed'],
};

const TASK = {
  status: 'active',
  totalLength: '1000',
  completedLength: '400',
  downloadSpeed: '0',
  dir: '/downloads',
  files: [{ path: '/downloads/Ringfall.mkv', uris: [] }],
};

const multicallSchema = z.array(z.object({ methodName: z.string(), params: z.array(z.unknown()) }));

export interface FakeAria2Options {
  /** Each overrides the fields of a typical HTTP download. Their GIDs are "gid-1", "gid-2" and so on. */
  tasks?: object[];
}

/** Serves a fixed list and accepts every action. A fault has status 400, except inside a multicall. */
export function createFakeAria2(options: FakeAria2Options = {}) {
  const tasks = (options.tasks ?? []).map((task, index) => ({ ...TASK, gid: `gid-${index + 1}`, ...task }));

  function runMethod(method: string, [token, gid]: unknown[]): { result?: unknown; error?: object } {
    if (method === 'system.listNotifications') {
      return { result: ['aria2.onDownloadStart', 'aria2.onDownloadPause'] };
    }
    if (token !== `token:${SECRET}`) {
      return { error: { code: 1, message: 'Unauthorized' } };
    }
    if (method in FIXED_RESULTS) {
      return { result: FIXED_RESULTS[method] };
    }
    const statuses = LISTED_STATUSES[method];
    if (statuses) {
      return { result: tasks.filter(({ status }) => statuses.includes(status)) };
    }
    return ACTION_METHODS.includes(method)
      ? { result: gid }
      : { error: { code: 1, message: `No such method: ${method}` } };
  }

  const server = createFakeJsonRpc('/jsonrpc', ({ method, params }) => {
    if (method === 'system.multicall') {
      const outcomes = multicallSchema.parse(params[0]).map((call) => runMethod(call.methodName, call.params));
      return Response.json({ result: outcomes.map(({ result, error }) => error ?? [result]) });
    }
    const outcome = runMethod(method, params);
    return Response.json(outcome, { status: outcome.error ? 400 : 200 });
  });

  return { ...server, credentials: { token: SECRET } };
}
