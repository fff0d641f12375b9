import { z } from 'zod';

import type { Resource } from '../http/responses';
import { FIRST_AUDIO_INDEX, isTextSubtitle, type Track } from '../state/media-format';
import { getBitrateBps, getMediaFormat } from '../state/playback';
import { getFrameWidth, type StoredVideo } from '../state/title';
import { formatId } from './ids';
import { serialiseMediaSource, serialiseMediaStreams } from './media-source-resource';

const DEFAULT_PROFILE_BITRATE_BPS = 8_000_000;
const NO_SUBTITLE_INDEX = -1;

const listSchema = z.string().transform((text) => text.split(','));
const formatProfileSchema = z.object({ Container: listSchema, VideoCodec: listSchema, AudioCodec: listSchema });
const conditionSchema = z.object({
  Property: z.string(),
  Condition: z.enum(['Equals', 'EqualsAny', 'LessThanEqual']),
  Value: z.string(),
  IsRequired: z.boolean().default(true),
});

export const playbackInfoRequestSchema = z.object({
  MediaSourceId: z.string().optional(),
  AudioStreamIndex: z.number().default(FIRST_AUDIO_INDEX),
  SubtitleStreamIndex: z.number().default(NO_SUBTITLE_INDEX),
  MaxStreamingBitrate: z.number().optional(),
  EnableDirectPlay: z.boolean().default(true),
  AllowVideoStreamCopy: z.boolean().default(true),
  DeviceProfile: z.object({
    MaxStreamingBitrate: z.number().default(DEFAULT_PROFILE_BITRATE_BPS),
    DirectPlayProfiles: z.array(formatProfileSchema).default([]),
    TranscodingProfiles: z
      .array(
        formatProfileSchema.extend({
          Protocol: z.string().default('http'),
          EnableSubtitlesInManifest: z.boolean().default(false),
        }),
      )
      .default([]),
    CodecProfiles: z
      .array(z.object({ Codec: listSchema.optional(), Conditions: z.array(conditionSchema) }))
      .default([]),
    SubtitleProfiles: z.array(z.object({ Format: z.string(), Method: z.string() })).default([]),
  }),
});

type PlaybackInfoRequest = z.infer<typeof playbackInfoRequestSchema>;
type DeviceProfile = PlaybackInfoRequest['DeviceProfile'];

/** Returns the media source, with a `TranscodingUrl` that includes `sessionQuery` unless the profile plays the file. */
export function negotiateMediaSource(
  video: StoredVideo,
  postedRequest: PlaybackInfoRequest,
  sessionQuery: Record<string, string>,
): Resource {
  const request =
    postedRequest.MediaSourceId === formatId('video', video.id)
      ? postedRequest
      : { ...postedRequest, AudioStreamIndex: FIRST_AUDIO_INDEX, SubtitleStreamIndex: NO_SUBTITLE_INDEX };
  const isDirectPlay = request.EnableDirectPlay && canPlayFile(video, request);
  const streams = serialiseMediaStreams(video);
  return {
    ...serialiseMediaSource(video),
    SupportsDirectPlay: isDirectPlay,
    SupportsDirectStream: isDirectPlay,
    DefaultAudioStreamIndex: request.AudioStreamIndex,
    DefaultSubtitleStreamIndex: request.SubtitleStreamIndex,
    TranscodingUrl: isDirectPlay ? undefined : createTranscodingUrl(video, request, sessionQuery),
    MediaStreams: getMediaFormat(video).tracks.map((track, index) => ({
      ...streams[index],
      DeliveryMethod:
        track.type === 'Subtitle' ? getDeliveryMethod(track, request.DeviceProfile, isDirectPlay) : undefined,
    })),
  };
}

function getMaxBitrateBps(request: PlaybackInfoRequest): number {
  return request.MaxStreamingBitrate ?? request.DeviceProfile.MaxStreamingBitrate;
}

function canPlayFile(video: StoredVideo, request: PlaybackInfoRequest): boolean {
  const { DeviceProfile: profile } = request;
  const { container, tracks } = getMediaFormat(video);
  const [videoTrack, audioTrack, subtitle] = [0, request.AudioStreamIndex, request.SubtitleStreamIndex].map(
    (index) => tracks[index],
  );
  if (!videoTrack || !audioTrack) {
    return false;
  }
  const properties: Record<string, number | boolean | undefined> = {
    Width: getFrameWidth(video.file.resolution),
    VideoBitDepth: videoTrack.bitDepth,
    AudioChannels: audioTrack.channelCount,
    IsSecondaryAudio: request.AudioStreamIndex !== FIRST_AUDIO_INDEX,
  };
  const conditions = profile.CodecProfiles.filter(
    ({ Codec }) => !Codec || Codec.includes(videoTrack.codec) || Codec.includes(audioTrack.codec),
  ).flatMap(({ Conditions }) => Conditions);

  return (
    getBitrateBps(video) <= getMaxBitrateBps(request) &&
    profile.DirectPlayProfiles.some(
      ({ Container, VideoCodec, AudioCodec }) =>
        Container.includes(container) && VideoCodec.includes(videoTrack.codec) && AudioCodec.includes(audioTrack.codec),
    ) &&
    conditions.every((condition) => meetsCondition(condition, properties[condition.Property])) &&
    (!subtitle || getDeliveryMethod(subtitle, profile, true) !== 'Encode')
  );
}

function meetsCondition(
  { Condition, Value, IsRequired }: z.infer<typeof conditionSchema>,
  value?: number | boolean,
): boolean {
  if (value === undefined) {
    return !IsRequired;
  }
  return Condition === 'LessThanEqual' ? Number(value) <= Number(Value) : Value.split('|').includes(String(value));
}

function getDeliveryMethod(subtitle: Track, profile: DeviceProfile, isDirectPlay: boolean): string {
  const isConvertible = isTextSubtitle(subtitle) && subtitle.codec !== 'ass';
  const match = profile.SubtitleProfiles.find(
    ({ Format, Method }) =>
      (Method === 'Embed' && isDirectPlay && !subtitle.isExternal && Format === subtitle.codec) ||
      (Method === 'Hls' && !isDirectPlay && isConvertible) ||
      (Method === 'External' && (isConvertible || Format === subtitle.codec)),
  );
  return match?.Method ?? 'Encode';
}

function createTranscodingUrl(
  video: StoredVideo,
  request: PlaybackInfoRequest,
  sessionQuery: Record<string, string>,
): string | undefined {
  const { tracks } = getMediaFormat(video);
  const profiles = request.DeviceProfile.TranscodingProfiles;
  const profile = profiles.find(({ VideoCodec }) => VideoCodec.includes(tracks[0]?.codec ?? '')) ?? profiles[0];
  if (!profile) {
    return undefined;
  }
  const id = formatId('video', video.id);
  const subtitle = tracks[request.SubtitleStreamIndex];
  const query = new URLSearchParams({
    MediaSourceId: id,
    VideoCodec: profile.VideoCodec.join(','),
    AudioCodec: profile.AudioCodec.join(','),
    AudioStreamIndex: String(request.AudioStreamIndex),
    VideoBitrate: String(getMaxBitrateBps(request)),
    SegmentContainer: profile.Container.join(','),
    ...sessionQuery,
    ...(profile.EnableSubtitlesInManifest && { EnableSubtitlesInManifest: 'True' }),
    ...(subtitle && {
      SubtitleStreamIndex: String(request.SubtitleStreamIndex),
      SubtitleMethod: getDeliveryMethod(subtitle, request.DeviceProfile, false),
    }),
    ...(!request.AllowVideoStreamCopy && { allowVideoStreamCopy: 'false' }),
  });
  return `/videos/${id}/${profile.Protocol === 'hls' ? 'master.m3u8' : 'stream'}?${query.toString()}`;
}
