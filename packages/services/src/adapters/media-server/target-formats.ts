import type { PlaybackTarget } from '../../model/playback';

/** What every device of one target decodes, in FFmpeg's names. */
export interface TargetFormats {
  containers: string[];
  videoCodecs: string[];
  audioCodecs: string[];
  /** A server copies a stream in any of these codecs, and encodes other streams to the first. */
  hls: { videoCodecs: string[]; audioCodecs: string[]; needsMp4ForHevc?: boolean };
  maxWidthPx: number;
  maxAudioChannelCount: number;
  /** When false, every subtitle is burnt in. */
  canSelectSubtitles: boolean;
}

/** No target has a hardware decoder for 10-bit H.264. */
export const MAX_H264_BIT_DEPTH = 8;

export const TARGET_FORMATS: Record<PlaybackTarget, TargetFormats> = {
  ios: {
    containers: ['mp4', 'm4v', 'mov'],
    videoCodecs: ['h264', 'hevc'],
    audioCodecs: ['aac', 'mp3', 'ac3', 'eac3', 'flac', 'alac'],
    // AVPlayer accepts HEVC only in fragmented MP4 segments.
    hls: { needsMp4ForHevc: true, videoCodecs: ['h264', 'hevc'], audioCodecs: ['aac', 'ac3', 'eac3'] },
    maxWidthPx: 4096,
    maxAudioChannelCount: 6,
    canSelectSubtitles: true,
  },
  // Dolby decoders are optional on Android.
  android: {
    containers: ['mp4', 'm4v', 'mov', 'mkv', 'webm'],
    videoCodecs: ['h264', 'hevc', 'vp9'],
    audioCodecs: ['aac', 'mp3', 'flac', 'opus', 'vorbis'],
    hls: { videoCodecs: ['h264', 'hevc'], audioCodecs: ['aac', 'mp3'] },
    maxWidthPx: 4096,
    maxAudioChannelCount: 6,
    canSelectSubtitles: true,
  },
  // The formats of the 1080p models.
  chromecast: {
    containers: ['mp4', 'm4v'],
    videoCodecs: ['h264'],
    audioCodecs: ['aac', 'mp3'],
    hls: { videoCodecs: ['h264'], audioCodecs: ['aac', 'mp3'] },
    maxWidthPx: 1920,
    maxAudioChannelCount: 2,
    canSelectSubtitles: false,
  },
};
