import type { MediaTrack, PlaybackTarget, SubtitleTrack } from '../../model/playback';
import { TARGET_FORMATS } from './target-formats';

/** The codecs that a server converts to WebVTT. It burns in the others: pictures, and ASS with its styling. */
const PLAIN_TEXT_CODECS = ['srt', 'subrip', 'vtt', 'webvtt', 'mov_text'];
const UNDETERMINED_LANGUAGE = 'und';

export interface SubtitleStream extends MediaTrack {
  codec: string;
  /** Whether it is a separate file beside the video. */
  isExternal: boolean;
}

/** The player finds a track by its language, so `subtitle` must be the only one of `tracks` in its language. */
export function canSelectSubtitle(subtitle: SubtitleStream, tracks: SubtitleStream[], target: PlaybackTarget): boolean {
  const { codec, language = UNDETERMINED_LANGUAGE } = subtitle;
  const matches = tracks.filter((track) => track.language === language);
  return (
    TARGET_FORMATS[target].canSelectSubtitles &&
    PLAIN_TEXT_CODECS.includes(codec.toLowerCase()) &&
    language !== UNDETERMINED_LANGUAGE &&
    matches.length === 1 &&
    matches[0] === subtitle
  );
}

interface SubtitleAvailability {
  target: PlaybackTarget;
  /** The subtitle tracks of the current stream. */
  streamTracks: SubtitleStream[];
  /** The subtitle tracks of an HLS stream that is requested with this subtitle. */
  hlsTracks: SubtitleStream[];
}

export function mapSubtitleTrack(
  subtitle: SubtitleStream,
  { target, streamTracks, hlsTracks }: SubtitleAvailability,
): SubtitleTrack {
  const { id, label, language } = subtitle;
  if (canSelectSubtitle(subtitle, streamTracks, target)) {
    return { id, label, language, delivery: 'inStream' };
  }
  return { id, label, language, delivery: canSelectSubtitle(subtitle, hlsTracks, target) ? 'otherStream' : 'burnIn' };
}
