import { compact } from 'es-toolkit/array/compact';

export interface Track {
  type: 'Video' | 'Audio' | 'Subtitle';
  codec: string;
  language?: string;
  channelCount?: number;
  bitDepth?: number;
  isExternal?: boolean;
}

export interface MediaFormat {
  container: string;
  /** One video track, then the audio tracks, then the subtitles. */
  tracks: Track[];
}

export const FIRST_AUDIO_INDEX = 1;

export const DEFAULT_MEDIA_FORMAT: MediaFormat = {
  container: 'mkv',
  tracks: [
    { type: 'Video', codec: 'h264' },
    { type: 'Audio', codec: 'eac3', language: 'eng', channelCount: 6 },
    { type: 'Subtitle', codec: 'subrip', language: 'eng' },
    { type: 'Subtitle', codec: 'subrip', language: 'fra' },
  ],
};

const BITMAP_SUBTITLE_CODECS = ['pgssub', 'dvdsub'];
const LANGUAGE_NAMES = new Intl.DisplayNames('en', { type: 'language' });

export function isTextSubtitle({ type, codec }: Track): boolean {
  return type === 'Subtitle' && !BITMAP_SUBTITLE_CODECS.includes(codec);
}

export function describeTrack({ language, codec }: Track): string {
  return compact([language && LANGUAGE_NAMES.of(language), codec.toUpperCase()]).join(' - ');
}
