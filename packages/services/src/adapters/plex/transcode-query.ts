import { encodeParameters, type QueryParameters } from '../../http/query-string';
import type { PlaybackOptions } from '../../model/playback';
import { MAX_H264_BIT_DEPTH, TARGET_FORMATS } from '../media-server/target-formats';

export const TRANSCODE_PATH = '/video/:/transcode/universal';

// A bitrate limit alone leaves the frame at its original size.
const RESOLUTION_LIMITS = [
  { maxBitrateBps: 1_500_000, resolution: '720x480' },
  { maxBitrateBps: 4_000_000, resolution: '1280x720' },
  { maxBitrateBps: 20_000_000, resolution: '1920x1080' },
];

function formatTarget(parameters: QueryParameters): string {
  return `add-transcode-target(${encodeParameters({ ...parameters, context: 'streaming', protocol: 'hls' })})`;
}

function formatVideoLimit(codec: string, name: string, maxValue: number): string {
  return `add-limitation(scope=videoCodec&scopeName=${codec}&type=upperBound&name=video.${name}&value=${maxValue})`;
}

function formatProfileAugmentation({ target, maxBitrateBps }: PlaybackOptions): string {
  const { hls, maxWidthPx } = TARGET_FORMATS[target];
  return [
    formatTarget({
      type: 'videoProfile',
      // Plex's HEVC encoder yields valid segments only in MP4.
      container: hls.videoCodecs.includes('hevc') ? 'mp4' : 'mpegts',
      videoCodec: hls.videoCodecs.join(','),
      audioCodec: hls.audioCodecs.join(','),
    }),
    formatTarget({ type: 'subtitleProfile', container: 'webvtt', subtitleCodec: 'webvtt' }),
    formatVideoLimit('*', 'width', maxWidthPx),
    formatVideoLimit('h264', 'bitDepth', MAX_H264_BIT_DEPTH),
    ...(maxBitrateBps === undefined ? [] : [formatVideoLimit('*', 'bitrate', Math.round(maxBitrateBps / 1000))]),
  ].join('+');
}

/** The transcoder's parameters that describe the output. */
export function createOutputQuery(options: PlaybackOptions): QueryParameters {
  const { target, maxBitrateBps = Infinity, isTranscodeForced } = options;
  const streamCopyFlag = isTranscodeForced ? 0 : 1;
  return {
    protocol: 'hls',
    directPlay: 0,
    directStream: streamCopyFlag,
    directStreamAudio: streamCopyFlag,
    audioChannelCount: TARGET_FORMATS[target].maxAudioChannelCount,
    videoResolution: RESOLUTION_LIMITS.find((limit) => maxBitrateBps <= limit.maxBitrateBps)?.resolution,
    'X-Plex-Client-Profile-Name': 'Generic',
    'X-Plex-Client-Profile-Extra': formatProfileAugmentation(options),
  };
}
