import { z } from 'zod';

import type { AdapterContext } from '../../model/service-definition';
import { callMode, type ModeQuery } from './endpoint';
import { categoriesSchema, type History, historySchema, type Queue, queueSchema } from './schemas';

// The whole page is sent again at every step of post-processing, so it is kept short.
const HISTORY_SLOT_LIMIT = 60;

const queueReplySchema = z.object({ queue: queueSchema });
const historyReplySchema = z.object({ history: z.union([z.literal(false), historySchema]) });

export interface SabnzbdApi {
  /** Without `slotLimit`, returns every job. */
  getQueue(slotLimit?: number): Promise<Queue>;
  /** Returns `knownHistory` when the server reports no change. */
  getHistory(knownHistory: History): Promise<History>;
  listCategories(): Promise<string[]>;
  runAction(query: ModeQuery): Promise<void>;
}

export function createSabnzbdApi(context: AdapterContext): SabnzbdApi {
  const http = context.http.withDefaults({ query: { apikey: context.credentials.apiKey } });

  return {
    getQueue: async (slotLimit) => (await callMode(http, queueReplySchema, { mode: 'queue', limit: slotLimit })).queue,
    async getHistory(knownHistory) {
      const { history } = await callMode(http, historyReplySchema, {
        mode: 'history',
        limit: HISTORY_SLOT_LIMIT,
        last_history_update: knownHistory.last_history_update,
      });
      return history === false ? knownHistory : history;
    },
    listCategories: async () => (await callMode(http, categoriesSchema, { mode: 'get_cats' })).categories,
    async runAction(query) {
      await callMode(http, z.object({}), query);
    },
  };
}
