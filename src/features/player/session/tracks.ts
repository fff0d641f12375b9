import type { MediaTrack, PlaybackSource, SubtitleTrack, TrackSelection } from '@media-control/services/model/playback';

function findSubtitleTrack({ subtitleTracks, selection }: PlaybackSource): SubtitleTrack | undefined {
  return subtitleTracks.find(({ id }) => id === selection.subtitleTrackId);
}

function findAudioTrack({ audioTracks, selection }: PlaybackSource): MediaTrack | undefined {
  return audioTracks.find(({ id }) => id === selection.audioTrackId);
}

function findSimilarTrack(tracks: MediaTrack[], otherTrack: MediaTrack | undefined): MediaTrack | undefined {
  const candidates = tracks.filter(({ language }) => language !== undefined && language === otherTrack?.language);
  return candidates.find(({ label }) => label === otherTrack?.label) ?? candidates[0];
}

export function hasSameTracks(first: TrackSelection, second: TrackSelection): boolean {
  return first.audioTrackId === second.audioTrackId && first.subtitleTrackId === second.subtitleTrackId;
}

export function changeSelection(source: PlaybackSource, change: Partial<TrackSelection>): PlaybackSource {
  return { ...source, selection: { ...source.selection, ...change } };
}

export function getAudioLanguage(source: PlaybackSource): string | undefined {
  return findAudioTrack(source)?.language;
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

/** Selects the languages of `previousSource` in the next episode's `source`, where it has them. */
export function keepLanguages(source: PlaybackSource, previousSource: PlaybackSource): PlaybackSource {
  const { audioTracks, subtitleTracks, selection } = source;
  const previousSubtitle = findSubtitleTrack(previousSource);
  return changeSelection(source, {
    audioTrackId: findSimilarTrack(audioTracks, findAudioTrack(previousSource))?.id ?? selection.audioTrackId,
    subtitleTrackId:
      previousSubtitle && (findSimilarTrack(subtitleTracks, previousSubtitle)?.id ?? selection.subtitleTrackId),
  });
}
