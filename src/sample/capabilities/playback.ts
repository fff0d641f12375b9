import type { ItemScope, MediaPlayback, ViewerScope } from '@media-control/services/model/media-server';
import type {
  MediaTrack,
  PlaybackMarker,
  PlaybackPosition,
  SubtitleTrack,
} from '@media-control/services/model/playback';
import { findNextEpisode, selectEpisodeToPlay } from '@media-control/services/rules/episode-order';
import { getWatchProgress } from '@media-control/services/rules/watch-progress';

import type { Video } from '../catalog/catalog';
import { getTitleBySlug } from '../catalog/catalog-queries';
import { requireValue } from '../errors';
import { listPlayableItems, type ViewerContext } from './media-server-mapping';

const CLIP_NAME = 'sample-clip';
const CLIP_DURATION_SEC = 60;

const EPISODE_MARKERS: PlaybackMarker[] = [
  { kind: 'intro', startSec: 2, endSec: 10 },
  { kind: 'credits', startSec: 50, endSec: CLIP_DURATION_SEC },
];

const AUDIO_TRACKS: MediaTrack[] = [
  { id: 'audio-eng', language: 'eng' },
  { id: 'audio-fra', language: 'fra' },
];

const SUBTITLE_TRACKS: SubtitleTrack[] = [
  { id: 'subtitle-eng', language: 'eng', delivery: 'inStream' },
  { id: 'subtitle-fra', language: 'fra', delivery: 'inStream' },
];

/** For the `itemId` of a title, returns one of its videos. */
function getVideo({ state }: ViewerContext, itemId: string): Video {
  const file = state.files.find(({ video }) => [video.id, video.slug].includes(itemId));
  return requireValue(file, `Item "${itemId}"`).video;
}

export function createPlayback(getContext: (scope: ViewerScope) => ViewerContext): MediaPlayback {
  async function savePosition(change: ItemScope & PlaybackPosition): Promise<void> {
    const context = getContext(change);
    const { state, viewer } = context;
    const video = getVideo(context, change.itemId);
    // The clip stands for the whole video, so the watched fraction is what carries over.
    const { durationSec } = video;
    const positionSec = (change.positionSec * durationSec) / (change.durationSec ?? durationSec);
    state.watchRecords = [
      ...state.watchRecords.filter((record) => record.viewer !== viewer || record.video !== video),
      { viewer, video, ...getWatchProgress({ positionSec, durationSec }), lastPlayedAtMs: state.nowMs },
    ];
  }

  return {
    async getPlayableItem(scope) {
      const context = getContext(scope);
      const items = listPlayableItems(context, getTitleBySlug(getVideo(context, scope.itemId).slug));
      return items.find((item) => item.itemId === scope.itemId) ?? selectEpisodeToPlay(items);
    },

    async getNextEpisode(scope) {
      return findNextEpisode(listPlayableItems(getContext(scope), getTitleBySlug(scope.titleItemId)), scope.itemId);
    },

    async getPlaybackSource(options) {
      const { id } = getVideo(getContext(options), options.itemId);
      return {
        itemId: id,
        playSessionId: id,
        stream: { kind: 'bundled', name: CLIP_NAME },
        method: 'directPlay',
        durationSec: CLIP_DURATION_SEC,
        audioTracks: AUDIO_TRACKS,
        subtitleTracks: SUBTITLE_TRACKS,
        selection: options.selection ?? { mediaSourceId: id, audioTrackId: AUDIO_TRACKS[0]?.id },
      };
    },

    async listMarkers(scope) {
      return getVideo(getContext(scope), scope.itemId).episode ? EPISODE_MARKERS : [];
    },

    reportProgress: ({ viewerId, source: { itemId, durationSec }, positionSec }) =>
      savePosition({ viewerId, itemId, positionSec, durationSec }),

    savePosition,
  };
}
