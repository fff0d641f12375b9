import type { PlaybackTarget } from '../../model/playback';
import { MAX_H264_BIT_DEPTH, TARGET_FORMATS, type TargetFormats } from '../media-server/target-formats';
import type { Dialect } from './dialect';

// AVPlayer shows no picture for HEVC that is tagged hev1.
const APPLE_HEVC_PROFILE = {
  Type: 'Video',
  Codec: 'hevc',
  Conditions: [{ Property: 'VideoCodecTag', Condition: 'EqualsAny', Value: 'hvc1|dvh1', IsRequired: false }],
};

// A player starts with the first audio track of a file, so the server must remux for any other.
const FIRST_AUDIO_TRACK_CONDITION = {
  Property: 'IsSecondaryAudio',
  Condition: 'Equals',
  Value: 'false',
  IsRequired: false,
};

function createUpperBound(property: string, maxValue: number): object {
  return { Property: property, Condition: 'LessThanEqual', Value: String(maxValue), IsRequired: false };
}

/**
 * The server takes the first profile into which it can copy the video. Subtitle tracks are in time only with MPEG-TS
 * segments, so fragmented MP4 is left for the codecs that need it.
 */
function listTranscodingProfiles(
  dialect: Dialect,
  { hls, maxAudioChannelCount, canSelectSubtitles }: TargetFormats,
): object[] {
  const profile = {
    Type: 'Video',
    Context: 'Streaming',
    Protocol: 'hls',
    Container: 'ts',
    VideoCodec: hls.videoCodecs.join(','),
    AudioCodec: hls.audioCodecs.join(','),
    MaxAudioChannels: String(maxAudioChannelCount),
    ...(canSelectSubtitles && dialect.manifestSubtitleOptions),
  };
  return hls.needsMp4ForHevc
    ? [
        { ...profile, VideoCodec: 'h264' },
        { ...profile, Container: dialect.fragmentedMp4Container },
      ]
    : [profile];
}

/** Describes what `target` plays, so that the server chooses between the file itself and HLS. */
export function createDeviceProfile(dialect: Dialect, target: PlaybackTarget, maxBitrateBps: number): object {
  const { containers, videoCodecs, audioCodecs, maxWidthPx, maxAudioChannelCount, canSelectSubtitles } =
    TARGET_FORMATS[target];
  return {
    MaxStreamingBitrate: maxBitrateBps,
    MaxStaticBitrate: maxBitrateBps,
    DirectPlayProfiles: [
      {
        Type: 'Video',
        Container: containers.join(','),
        VideoCodec: videoCodecs.join(','),
        AudioCodec: audioCodecs.join(','),
      },
    ],
    TranscodingProfiles: listTranscodingProfiles(dialect, TARGET_FORMATS[target]),
    CodecProfiles: [
      { Type: 'Video', Conditions: [createUpperBound('Width', maxWidthPx)] },
      { Type: 'Video', Codec: 'h264', Conditions: [createUpperBound('VideoBitDepth', MAX_H264_BIT_DEPTH)] },
      {
        Type: 'VideoAudio',
        Conditions: [FIRST_AUDIO_TRACK_CONDITION, createUpperBound('AudioChannels', maxAudioChannelCount)],
      },
      ...(target === 'ios' ? [APPLE_HEVC_PROFILE] : []),
    ],
    // Without the Embed method a selected subtitle always yields an HLS URL, which can also burn it in.
    SubtitleProfiles: canSelectSubtitles ? [{ Format: 'vtt', Method: 'Hls' }] : [],
  };
}
