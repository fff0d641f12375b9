import type { PageOptions } from '@media-control/services/model/cursor-page';
import type { SubtitleTitleQuery } from '@media-control/services/model/subtitle-manager';

import { defineServiceQuery, STALE_TIME_MS } from '@/connections/queries/service-query';

/** A search can end after its request, so the lists are polled. */
export const SUBTITLE_POLL_INTERVAL_MS = 30_000;

const subtitleQuery = { capability: 'subtitleManager', staleTimeMs: STALE_TIME_MS.short } as const;

export const missingSubtitlesQuery = defineServiceQuery({
  ...subtitleQuery,
  name: 'missingSubtitles',
  read: async (manager, options: PageOptions) => {
    const { subtitles, ...page } = await manager.listMissingSubtitles(options);
    return { ...page, items: subtitles };
  },
  isPersisted: ({ cursor }) => cursor === undefined,
});

export const titleSubtitlesQuery = defineServiceQuery({
  ...subtitleQuery,
  name: 'titleSubtitles',
  read: (manager, query: SubtitleTitleQuery) => manager.listMissingSubtitlesOfTitle(query),
});
