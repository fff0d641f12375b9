import type { PlaybackSource, SubtitleTrack, TrackSelection } from '@media-control/services/model/playback';

function findSubtitleTrack({ subtitleTracks, selection }: PlaybackSource): SubtitleTrack | undefined {
  return subtitleTracks.find(({ id }) => id === selection.subtitleTrackId);
}

export function changeSelection(source: PlaybackSource, change: Partial<TrackSelection>): PlaybackSource {
  return { ...source, selection: { ...source.selection, ...change } };
}

export function getAudioLanguage({ audioTracks, selection }: PlaybackSource): string | undefined {
  return audioTracks.find(({ id }) => id === selection.audioTrackId)?.language;
}

/** The language of the subtitle track that the player has to select. A burnt-in subtitle has none. */
export function getSubtitleLanguage(source: PlaybackSource): string | undefined {
  const track = findSubtitleTrack(source);
  return track?.delivery === 'inStream' ? track.language : undefined;
}

/** Whether the player can change to `subtitleTrackId`, or turn subtitles off, without a new stream. */
export function canSwitchSubtitlesInStream(source: PlaybackSource, subtitleTrackId: string | undefined): boolean {
  const nextTrack = source.subtitleTracks.find(({ id }) => id === subtitleTrackId);
  return findSubtitleTrack(source)?.delivery !== 'burnIn' && (!nextTrack || nextTrack.delivery === 'inStream');
}
