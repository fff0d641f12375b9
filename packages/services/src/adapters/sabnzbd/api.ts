import { z } from '@media-control/tree-shaken/zod';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { readAllPages } from '../../http/paging';
import type { AdapterContext } from '../../model/service-definition';
import { callMode, type ModeQuery } from './endpoint';
import { categoriesSchema, type History, historySchema, type HistorySlot, type Queue, queueSchema } from './schemas';

// The whole page is sent again at every step of post-processing, so it is kept short.
export const HISTORY_SLOT_LIMIT = 60;
const FAILED_PAGE_SIZE = 200;

const queueReplySchema = z.object({ queue: queueSchema });
const historyPageReplySchema = z.object({ history: historySchema });
const historyReplySchema = z.object({ history: z.union([z.literal(false), historySchema]) });

export interface SabnzbdApi {
  /** Without `slotLimit`, returns every job. */
  getQueue(slotLimit?: number): Promise<Queue>;
  /** The newest jobs, and every older one that has failed. Returns `knownHistory` when the server reports no change. */
  getHistory(knownHistory: History): Promise<History>;
  listCategories(): Promise<string[]>;
  runAction(query: ModeQuery): Promise<void>;
}

export function createSabnzbdApi(context: AdapterContext): SabnzbdApi {
  const http = context.http.withDefaults({ query: { apikey: context.credentials.apiKey } });

  function listFailedSlots(): Promise<HistorySlot[]> {
    return readAllPages({
      pageSize: FAILED_PAGE_SIZE,
      async readPage({ startIndex }) {
        const query = { mode: 'history', failed_only: 1, start: startIndex, limit: FAILED_PAGE_SIZE };
        const { history } = await callMode(http, historyPageReplySchema, query);
        return { rows: history.slots, totalRowCount: history.noofslots ?? 0 };
      },
      getRowId: (slot) => slot.nzo_id,
    });
  }

  return {
    getQueue: async (slotLimit) => (await callMode(http, queueReplySchema, { mode: 'queue', limit: slotLimit })).queue,
    async getHistory(knownHistory) {
      const { history } = await callMode(http, historyReplySchema, {
        mode: 'history',
        limit: HISTORY_SLOT_LIMIT,
        last_history_update: knownHistory.last_history_update,
      });
      if (history === false) {
        return knownHistory;
      }
      const hasOlderSlots = (history.noofslots ?? 0) > HISTORY_SLOT_LIMIT;
      const failedSlots = hasOlderSlots ? await listFailedSlots() : [];
      return { ...history, slots: uniqBy([...history.slots, ...failedSlots], (slot) => slot.nzo_id) };
    },
    listCategories: async () => (await callMode(http, categoriesSchema, { mode: 'get_cats' })).categories,
    async runAction(query) {
      await callMode(http, z.object({}), query);
    },
  };
}
