import { toServiceError } from '../../http/service-error';
import { DEFAULT_ROW_LIMIT, type MediaServer } from '../../model/media-server';
import type { PlaybackMarker } from '../../model/playback';
import type { AdapterContext } from '../../model/service-definition';
import type { MediaBrowserApi } from '../media-browser/api';
import { createSharedMediaServer } from '../media-browser/media-server';
import { listPlayableItems } from '../media-browser/playable-items';
import { convertTicksToSeconds } from '../media-browser/ticks';
import { mediaSegmentPageSchema } from './schemas';

async function listMarkers(api: MediaBrowserApi, itemId: string): Promise<PlaybackMarker[]> {
  try {
    const page = await api.requestJson(mediaSegmentPageSchema, {
      path: `/MediaSegments/${encodeURIComponent(itemId)}`,
    });
    return page.Items.map(({ Type, StartTicks, EndTicks }) => ({
      kind: Type === 'Intro' ? 'intro' : 'credits',
      startSec: convertTicksToSeconds(StartTicks),
      endSec: convertTicksToSeconds(EndTicks),
    }));
  } catch (error) {
    // The route exists from Jellyfin 10.10.
    if (toServiceError(error).details.reason === 'notFound') {
      return [];
    }
    throw error;
  }
}

export function createMediaServer(context: AdapterContext, api: MediaBrowserApi): MediaServer {
  const { serviceId } = context;
  return {
    ...createSharedMediaServer(context, api),

    listResumeItems: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      listPlayableItems(serviceId, api.createViewerClient(scope), {
        path: '/UserItems/Resume',
        query: { limit, includeItemTypes: 'Movie,Episode', enableTotalRecordCount: false },
      }),

    listNextUp: ({ limit = DEFAULT_ROW_LIMIT, ...scope } = {}) =>
      listPlayableItems(serviceId, api.createViewerClient(scope), {
        path: '/Shows/NextUp',
        query: { limit, enableResumable: false, enableTotalRecordCount: false },
      }),

    listMarkers: ({ itemId }) => listMarkers(api, itemId),
  };
}
