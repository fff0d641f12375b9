import { z } from '@media-control/tree-shaken/zod';

import { createJsonRpcClient } from '../../http/json-rpc';
import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import { RPC_ENDPOINT } from './endpoint';
import { globalOptionsSchema, type Task, TASK_FIELDS, taskListsSchema, versionSchema } from './schemas';

// The list methods require a count.
const MAX_TASK_COUNT = 10_000;

type TaskAction = 'pause' | 'unpause' | 'remove' | 'removeDownloadResult';

export interface Aria2Api {
  getVersion(): Promise<string | undefined>;
  /** The active tasks, then the waiting ones, then the stopped ones from the newest. */
  listTasks(): Promise<Task[]>;
  addUri(link: string): Promise<void>;
  runAction(action: TaskAction, task: Task): Promise<void>;
  getSpeedLimitBps(): Promise<number | undefined>;
  /** 0 removes the limit. */
  setSpeedLimit(limitBps: number): Promise<void>;
}

export function createAria2Api({ http, credentials: { token } }: AdapterContext): Aria2Api {
  const rpc = createJsonRpcClient(http, RPC_ENDPOINT);

  function prependSecret(params: unknown[] = []): unknown[] {
    return token ? [`token:${token}`, ...params] : params;
  }

  function callMethod<Result>(resultSchema: z.ZodType<Result>, method: string, params?: unknown[]): Promise<Result> {
    return rpc.callMethod(resultSchema, `aria2.${method}`, prependSecret(params));
  }

  return {
    getVersion: async () => (await callMethod(versionSchema, 'getVersion')).version,
    async listTasks() {
      // One multicall reads the lists at the same instant, so that it misses no task that moves between them.
      const calls = [
        { methodName: 'aria2.tellActive', params: prependSecret([TASK_FIELDS]) },
        { methodName: 'aria2.tellWaiting', params: prependSecret([0, MAX_TASK_COUNT, TASK_FIELDS]) },
        { methodName: 'aria2.tellStopped', params: prependSecret([-1, MAX_TASK_COUNT, TASK_FIELDS]) },
      ];
      const outcomes = await rpc.callMethod(taskListsSchema, 'system.multicall', [calls]);
      return outcomes.flatMap((outcome) => {
        if ('code' in outcome) {
          throw new ServiceError(
            RPC_ENDPOINT.classifyFault(outcome).kind,
            `system.multicall failed: ${outcome.message}`,
          );
        }
        return outcome[0];
      });
    },
    async addUri(link) {
      await callMethod(z.string(), 'addUri', [[link]]);
    },
    async runAction(action, { gid }) {
      await callMethod(z.string(), action, [gid]);
    },
    async getSpeedLimitBps() {
      const { 'max-overall-download-limit': limitBps } = await callMethod(globalOptionsSchema, 'getGlobalOption');
      return limitBps === 0 ? undefined : limitBps;
    },
    async setSpeedLimit(limitBps) {
      await callMethod(z.string(), 'changeGlobalOption', [{ 'max-overall-download-limit': limitBps.toFixed(0) }]);
    },
  };
}
