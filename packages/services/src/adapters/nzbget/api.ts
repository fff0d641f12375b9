import { z } from '@media-control/tree-shaken/zod';

import { formatBasicAuthorization } from '../../http/basic-auth';
import type { HttpHeaders } from '../../http/http-transport';
import { ServiceError } from '../../http/service-error';
import type { NewDownload } from '../../model/download-client';
import type { AdapterContext } from '../../model/service-definition';
import { BYTES_PER_KIBIBYTE } from '../../parsing/byte-units';
import { createRpcClient } from './endpoint';
import {
  configSchema,
  type Group,
  groupListSchema,
  type HistoryEntry,
  historySchema,
  type Job,
  type Status,
  statusSchema,
} from './schemas';

const CATEGORY_SETTING_PATTERN = /^Category\d+\.Name$/i;

/** In the order of the parameters of "append". */
const APPEND_DEFAULTS = {
  priority: 0,
  addToTop: false,
  addPaused: false,
  dupeKey: '',
  dupeScore: 0,
  dupeMode: 'SCORE',
};

export type EditCommand =
  | 'GroupPause'
  | 'GroupResume'
  | 'GroupDelete'
  | 'GroupParkDelete'
  | 'GroupApplyCategory'
  | 'PostDelete'
  | 'HistoryDelete'
  | 'HistoryProcess'
  | 'HistoryRedownload'
  | 'HistorySetCategory';

export interface NzbgetApi {
  getVersion(): Promise<string>;
  getStatus(): Promise<Status>;
  listGroups(): Promise<Group[]>;
  listHistory(): Promise<HistoryEntry[]>;
  listCategories(): Promise<string[]>;
  appendUrl(download: NewDownload): Promise<void>;
  editJobs(command: EditCommand, jobs: Job[], argument?: string): Promise<void>;
  pauseQueue(): Promise<void>;
  resumeQueue(): Promise<void>;
  /** 0 removes the limit. */
  setRate(limitBps: number): Promise<void>;
}

export function createNzbgetApi({ http, credentials: { username = '', password = '' } }: AdapterContext): NzbgetApi {
  const headers: HttpHeaders =
    password === '' ? {} : { authorization: formatBasicAuthorization({ username, password }) };
  const rpc = createRpcClient(http.withDefaults({ headers }));

  async function runAction(method: string, params?: unknown[]): Promise<void> {
    if (!(await rpc.callMethod(z.boolean(), method, params))) {
      throw new ServiceError('rejected', `${method} returned false`);
    }
  }

  return {
    getVersion: () => rpc.callMethod(z.string(), 'version'),
    getStatus: () => rpc.readMethod(statusSchema, 'status'),
    listGroups: () => rpc.readMethod(groupListSchema, 'listgroups'),
    listHistory: () => rpc.readMethod(historySchema, 'history'),
    async listCategories() {
      const settings = await rpc.callMethod(configSchema, 'config');
      return settings
        .filter(({ Name, Value }) => CATEGORY_SETTING_PATTERN.test(Name) && Value !== '')
        .map(({ Value }) => Value);
    },
    async appendUrl({ link, category = '' }) {
      // With an empty file name, NZBGet takes the name from the link's response.
      const jobId = await rpc.callMethod(z.number(), 'append', ['', link, category, ...Object.values(APPEND_DEFAULTS)]);
      if (jobId <= 0) {
        throw new ServiceError('rejected', `append returned ${jobId}`);
      }
    },
    async editJobs(command, jobs, argument = '') {
      if (jobs.length > 0) {
        await runAction('editqueue', [command, argument, jobs.map(({ NZBID }) => NZBID)]);
      }
    },
    pauseQueue: () => runAction('pausedownload'),
    resumeQueue: () => runAction('resumedownload'),
    setRate: (limitBps) => runAction('rate', [Math.ceil(limitBps / BYTES_PER_KIBIBYTE)]),
  };
}
