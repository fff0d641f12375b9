import { appendQuery } from '../../http/query-string';
import type { ItemScope } from '../../model/media-server';
import type { MediaTrack, PlaybackOptions, PlaybackSource } from '../../model/playback';
import { createPlaybackRefusal } from '../media-server/errors';
import { canSelectSubtitle, mapSubtitleTrack, type SubtitleStream } from '../media-server/subtitle-streams';
import type { MediaBrowserApi } from './api';
import { createDeviceProfile } from './device-profile';
import type { Dialect } from './dialect';
import { type PlayableSource, type PlayableStream, playbackInfoSchema } from './playback-schemas';
import { convertTicksToSeconds } from './ticks';

// Without a bitrate the server applies 8 Mbit/s. This one exceeds that of any disc.
const ORIGINAL_QUALITY_BITRATE_BPS = 200_000_000;
const NO_SUBTITLE_INDEX = -1;

interface Subtitle extends SubtitleStream {
  isText: boolean;
  isBurntInByServer: boolean;
}

function createPlaybackInfoBody(dialect: Dialect, userId: string, options: PlaybackOptions): object {
  const { target, selection, maxBitrateBps = ORIGINAL_QUALITY_BITRATE_BPS, isTranscodeForced = false } = options;
  return {
    UserId: userId,
    DeviceProfile: createDeviceProfile(dialect, target, maxBitrateBps),
    MaxStreamingBitrate: maxBitrateBps,
    EnableDirectPlay: !isTranscodeForced,
    EnableDirectStream: !isTranscodeForced,
    EnableTranscoding: true,
    AllowVideoStreamCopy: !isTranscodeForced,
    AllowAudioStreamCopy: !isTranscodeForced,
    // The server ignores both indexes without MediaSourceId.
    ...(selection && {
      MediaSourceId: selection.mediaSourceId,
      AudioStreamIndex: selection.audioTrackId === undefined ? undefined : Number(selection.audioTrackId),
      SubtitleStreamIndex: Number(selection.subtitleTrackId ?? NO_SUBTITLE_INDEX),
    }),
  };
}

function mapTrack({ Index, DisplayTitle, Language }: PlayableStream): MediaTrack {
  return { id: String(Index), label: DisplayTitle, language: Language };
}

function listSubtitles({ MediaStreams }: PlayableSource): Subtitle[] {
  return MediaStreams.filter((stream) => stream.Type === 'Subtitle').map((stream) => ({
    ...mapTrack(stream),
    codec: stream.Codec ?? '',
    isExternal: stream.IsExternal ?? false,
    isText: stream.IsTextSubtitleStream ?? false,
    isBurntInByServer: stream.DeliveryMethod === 'Encode',
  }));
}

/**
 * The manifest has every text subtitle, unless one is burnt in. Jellyfin times them for MPEG-TS segments, which start
 * at 10 s, so with its MP4 segments they would be 10 s late.
 */
function listUsableHlsTracks({ TranscodingUrl }: PlayableSource, subtitles: Subtitle[]): Subtitle[] {
  return TranscodingUrl?.includes('SegmentContainer=mp4') ? [] : subtitles.filter(({ isText }) => isText);
}

function findTrack<Track extends MediaTrack>(tracks: Track[], index: number | undefined): Track | undefined {
  return tracks.find(({ id }) => Number(id) === index);
}

function getDirectPlayPath(itemId: string, source: PlayableSource, tokenQuery: Record<string, string>): string {
  const extension = source.Container === undefined ? '' : `.${source.Container}`;
  const query = { static: true, mediaSourceId: source.Id, ...tokenQuery };
  return appendQuery(`/Videos/${encodeURIComponent(itemId)}/stream${extension}`, query);
}

/** The HLS route takes the subtitle method as a parameter, so a change to burn-in needs no second negotiation. */
function getHlsPath(itemId: string, { TranscodingUrl }: PlayableSource, burntSubtitle?: Subtitle): string {
  if (TranscodingUrl === undefined) {
    throw createPlaybackRefusal(itemId, 'SupportsDirectPlay is false and TranscodingUrl is absent');
  }
  if (!burntSubtitle) {
    return TranscodingUrl;
  }
  const [path = '', query] = TranscodingUrl.split('?');
  const parameters = Object.fromEntries(new URLSearchParams(query));
  return appendQuery(path, { ...parameters, SubtitleStreamIndex: burntSubtitle.id, SubtitleMethod: 'Encode' });
}

/** Makes one request. */
export function getPlaybackSource(
  serviceId: string,
  api: MediaBrowserApi,
  options: ItemScope & PlaybackOptions,
): Promise<PlaybackSource> {
  const { dialect } = api;
  const { itemId, viewerId, target } = options;

  return api.runAuthenticated(async (http, { token, defaultViewerId }) => {
    const {
      MediaSources: [source],
      PlaySessionId,
      ErrorCode,
    } = await http.requestJson(playbackInfoSchema, {
      method: 'POST',
      path: `/Items/${encodeURIComponent(itemId)}/PlaybackInfo`,
      json: createPlaybackInfoBody(dialect, viewerId ?? defaultViewerId, options),
    });
    if (!source || PlaySessionId === undefined) {
      throw createPlaybackRefusal(itemId, `ErrorCode is ${ErrorCode ?? 'absent'}`);
    }

    const audioTracks = source.MediaStreams.filter((stream) => stream.Type === 'Audio').map(mapTrack);
    const subtitles = listSubtitles(source);
    const subtitle = findTrack(subtitles, source.DefaultSubtitleStreamIndex);
    const hlsTracks = listUsableHlsTracks(source, subtitles);
    const isBurntIn = subtitle && (subtitle.isBurntInByServer || !canSelectSubtitle(subtitle, hlsTracks, target));
    const { path, streamTracks } = source.SupportsDirectPlay
      ? {
          path: getDirectPlayPath(itemId, source, { [dialect.tokenParameterName]: token }),
          streamTracks: subtitles.filter(({ isExternal }) => !isExternal),
        }
      : {
          path: getHlsPath(itemId, source, isBurntIn ? subtitle : undefined),
          streamTracks: isBurntIn ? [] : hlsTracks,
        };

    return {
      itemId,
      playSessionId: PlaySessionId,
      stream: { kind: 'service', serviceId, path: dialect.pathPrefix + path },
      method: source.SupportsDirectPlay ? 'directPlay' : 'hls',
      durationSec: source.RunTimeTicks && convertTicksToSeconds(source.RunTimeTicks),
      audioTracks,
      subtitleTracks: subtitles.map((track) => mapSubtitleTrack(track, { target, streamTracks, hlsTracks })),
      selection: {
        mediaSourceId: source.Id,
        audioTrackId: findTrack(audioTracks, source.DefaultAudioStreamIndex)?.id,
        subtitleTrackId: subtitle?.id,
      },
    };
  });
}
