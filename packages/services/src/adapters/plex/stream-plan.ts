import type { MediaTrack, PlaybackOptions, PlaybackSource } from '../../model/playback';
import { canSelectSubtitle, mapSubtitleTrack, type SubtitleStream } from '../media-server/subtitle-streams';
import { MAX_H264_BIT_DEPTH, TARGET_FORMATS } from '../media-server/target-formats';
import { type Media, type Part, type Stream, STREAM_TYPES } from './schemas';

/** With `segmented` the HLS manifest has the selected subtitle, and no other. */
type SubtitleMode = 'none' | 'segmented' | 'burn';

interface StreamPlan extends Pick<PlaybackSource, 'method' | 'audioTracks' | 'subtitleTracks' | 'selection'> {
  subtitleMode: SubtitleMode;
}

function listStreams(part: Part, kind: keyof typeof STREAM_TYPES): Stream[] {
  return part.Stream.filter((stream) => stream.streamType === STREAM_TYPES[kind]);
}

function findSelectedId(part: Part, kind: keyof typeof STREAM_TYPES): string | undefined {
  return listStreams(part, kind).find((stream) => stream.selected)?.id;
}

function mapTrack({ id, displayTitle, extendedDisplayTitle, languageCode }: Stream): MediaTrack {
  return { id, label: extendedDisplayTitle ?? displayTitle, language: languageCode };
}

function mapSubtitle(stream: Stream): SubtitleStream {
  return { ...mapTrack(stream), codec: stream.codec, isExternal: stream.key !== undefined };
}

function canDecodeFile(media: Media, part: Part, { target, maxBitrateBps = Infinity }: PlaybackOptions): boolean {
  const formats = TARGET_FORMATS[target];
  const { container, videoCodec = '', width = 0, bitrate: bitrateKbps = 0 } = media;
  const [video] = listStreams(part, 'video');
  const [audio] = listStreams(part, 'audio');
  return (
    formats.containers.includes(container) &&
    formats.videoCodecs.includes(videoCodec) &&
    (videoCodec !== 'h264' || (video?.bitDepth ?? 0) <= MAX_H264_BIT_DEPTH) &&
    width <= formats.maxWidthPx &&
    bitrateKbps * 1000 <= maxBitrateBps &&
    (!audio || (formats.audioCodecs.includes(audio.codec) && (audio.channels ?? 0) <= formats.maxAudioChannelCount))
  );
}

function getSubtitleMode(subtitle: SubtitleStream | undefined, { target }: PlaybackOptions): SubtitleMode {
  if (!subtitle) {
    return 'none';
  }
  return canSelectSubtitle(subtitle, [subtitle], target) ? 'segmented' : 'burn';
}

/** Chooses between the file itself and HLS. The server cannot: it approves direct play for any codec. */
export function planStream(media: Media, part: Part, options: PlaybackOptions): StreamPlan {
  const { target, isTranscodeForced } = options;
  const audioTracks = listStreams(part, 'audio').map(mapTrack);
  const subtitles = listStreams(part, 'subtitle').map(mapSubtitle);
  const embeddedSubtitles = subtitles.filter(({ isExternal }) => !isExternal);
  const selection = options.selection ?? {
    mediaSourceId: media.id,
    audioTrackId: findSelectedId(part, 'audio') ?? audioTracks[0]?.id,
    subtitleTrackId: findSelectedId(part, 'subtitle'),
  };
  const subtitle = subtitles.find(({ id }) => id === selection.subtitleTrackId);

  const isDirectPlay =
    !isTranscodeForced &&
    media.Part.length === 1 &&
    canDecodeFile(media, part, options) &&
    // A player starts with the first audio track of a file.
    selection.audioTrackId === audioTracks[0]?.id &&
    (!subtitle || canSelectSubtitle(subtitle, embeddedSubtitles, target));
  const streamTracks = isDirectPlay ? embeddedSubtitles : subtitles.filter((track) => track === subtitle);

  return {
    method: isDirectPlay ? 'directPlay' : 'hls',
    subtitleMode: getSubtitleMode(subtitle, options),
    audioTracks,
    subtitleTracks: subtitles.map((track) => mapSubtitleTrack(track, { target, streamTracks, hlsTracks: [track] })),
    selection,
  };
}
