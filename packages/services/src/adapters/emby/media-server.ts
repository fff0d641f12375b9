import type { MediaServer, PlayableItem, ViewerScope } from '../../model/media-server';
import type { PlaybackMarker } from '../../model/playback';
import type { AdapterContext } from '../../model/service-definition';
import type { MediaBrowserApi } from '../media-browser/api';
import { createSharedMediaServer } from '../media-browser/media-server';
import { listPlayableItems } from '../media-browser/playable-items';
import { convertTicksToSeconds } from '../media-browser/ticks';
import { splitContinueWatching } from '../media-server/continue-watching';
import { type ChapteredItem, chapteredItemSchema } from './schemas';

/** Emby marks single positions, as chapters. Credits run to the end of the item. */
function mapMarkers({ Chapters, RunTimeTicks }: ChapteredItem): PlaybackMarker[] {
  const findTicks = (markerType: string): number | undefined =>
    Chapters.find((chapter) => chapter.MarkerType === markerType)?.StartPositionTicks;
  const ranges = [
    { kind: 'intro', startTicks: findTicks('IntroStart'), endTicks: findTicks('IntroEnd') },
    { kind: 'credits', startTicks: findTicks('CreditsStart'), endTicks: RunTimeTicks },
  ] as const;
  return ranges
    .filter(({ startTicks, endTicks }) => startTicks !== undefined && endTicks !== undefined)
    .map(({ kind, startTicks, endTicks }) => ({
      kind,
      startSec: convertTicksToSeconds(startTicks),
      endSec: convertTicksToSeconds(endTicks),
    }));
}

export function createMediaServer(context: AdapterContext, api: MediaBrowserApi): MediaServer {
  // /Shows/NextUp is empty without a series, but Resume includes the next episodes.
  function listContinueWatching(scope: ViewerScope, limit: number): Promise<PlayableItem[]> {
    return listPlayableItems(context.serviceId, api.createViewerClient(scope), {
      path: `${api.dialect.viewerPaths.userItems}/Resume`,
      query: { limit, recursive: true, mediaTypes: 'Video' },
    });
  }

  return {
    ...createSharedMediaServer(context, api),
    ...splitContinueWatching(listContinueWatching),
    listMarkers: async (scope) => mapMarkers(await api.readItem(chapteredItemSchema, scope)),
  };
}
