import { randomUUID } from 'node:crypto';

import type { SyncBlob, SyncStore } from '@media-control/services/model/sync-store';

export function createMemorySyncStore(): SyncStore {
  let blob: SyncBlob | undefined;
  return {
    getBlob: async () => blob,
    async putBlob({ text, expectedRevision }) {
      if (blob?.revision !== expectedRevision) {
        return 'conflict';
      }
      blob = { text, revision: randomUUID() };
      return 'stored';
    },
  };
}
