import { sortBy } from 'es-toolkit/array/sortBy';
import { Hono } from 'hono';
import { z } from 'zod';

import { matchesListFilter, readQuery, type QueryReader } from '../http/query-reader';
import { requireFound } from '../http/responses';
import { recordHistory, startSearch } from '../state/pipeline';
import type { QueuedDownload, StackState } from '../state/stack-state';
import { isInLibrary, type MediaType, type Video } from '../state/title';
import { getRemainingMs, isTransferring, removeTorrent } from '../state/torrents';
import { serialiseQueueFields } from './activity-resources';
import { readPageRequest, serialisePage } from './paging';
import type { ServarrProduct } from './servarr-product';

interface QueueRow {
  id: number;
  video: Video;
  download: QueuedDownload;
}

const bulkSchema = z.object({ ids: z.array(z.int()) });

export function createQueueRoutes(state: StackState, product: ServarrProduct): Hono {
  const routes = new Hono();
  const getDownload = (rowId: number): QueuedDownload =>
    requireFound(listQueueRows(state, product.mediaType).find(({ id }) => id === rowId)).download;

  routes.get('/', (context) => {
    const query = readQuery(context);
    const titleIds = query.getAll(`${product.resourceName}Ids`).map(Number);
    const records = listQueueRows(state, product.mediaType)
      .filter(({ video }) => matchesListFilter(titleIds, video.title.libraryEntry?.id))
      .map(({ id, video, download }) => ({
        id,
        seasonNumber: video.episode?.seasonNumber,
        ...product.serialiseVideoReference(state, video, query),
        ...serialiseQueueFields(download, state.nowMs),
      }));

    // A page past the end returns the last page, not an empty one.
    const pageRequest = readPageRequest(query, 'timeleft');
    const lastPage = Math.max(1, Math.ceil(records.length / pageRequest.pageSize));
    return context.json(serialisePage(records, { ...pageRequest, page: Math.min(pageRequest.page, lastPage) }));
  });

  routes.delete('/bulk', async (context) => {
    const { ids } = bulkSchema.parse(await context.req.json());
    for (const download of new Set(ids.map(getDownload))) {
      removeDownload(state, download, readQuery(context));
    }
    return context.json({});
  });

  routes.delete('/:id', (context) => {
    removeDownload(state, getDownload(Number(context.req.param('id'))), readQuery(context));
    return context.body(null);
  });

  return routes;
}

/** Returns one row per film or episode, by ascending time left. */
function listQueueRows(state: StackState, mediaType: MediaType): QueueRow[] {
  const downloads = state.queue.filter(({ release }) => release.title.mediaType === mediaType);
  return sortBy(downloads, [({ torrent }) => (isTransferring(torrent) ? getRemainingMs(torrent) : Infinity)]).flatMap(
    (download) =>
      download.release.videos.map((video, index) => ({ id: download.torrent.id * 100 + index, video, download })),
  );
}

function removeDownload(state: StackState, download: QueuedDownload, query: QueryReader): void {
  const { title, videos } = download.release;
  state.queue = state.queue.filter((candidate) => candidate !== download);
  if (query.getBoolean('removeFromClient') ?? true) {
    removeTorrent(state, download.torrent);
  }
  if (!query.getBoolean('blocklist')) {
    return;
  }

  recordHistory(state, 'downloadFailed', download, state.nowMs);
  if (!query.getBoolean('skipRedownload') && isInLibrary(title)) {
    startSearch(state, title, videos);
  }
}
