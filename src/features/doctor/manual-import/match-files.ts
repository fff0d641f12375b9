import type { ManagedEpisode } from '@media-control/services/model/library-manager';
import type { ImportCandidate, ImportFile } from '@media-control/services/model/manager-maintenance';
import { parseReleaseName } from '@media-control/services/rules/release-name';
import { maxBy } from 'es-toolkit/array/maxBy';
import { uniq } from 'es-toolkit/array/uniq';

/** The film is the largest file that is not a sample. */
export function suggestFilmPath(candidates: ImportCandidate[]): string | undefined {
  return maxBy(
    candidates.filter(({ isSample }) => !isSample),
    ({ sizeBytes }) => sizeBytes,
  )?.path;
}

function detectEpisodes({ episodeIds, fileName }: ImportCandidate, episodes: ManagedEpisode[]): ManagedEpisode[] {
  const managerMatches = episodes.filter(({ episodeId }) => episodeIds.includes(episodeId));
  const { seasonNumber, episodeNumber } = parseReleaseName(fileName);
  return managerMatches.length > 0
    ? managerMatches
    : episodes.filter((episode) => episode.seasonNumber === seasonNumber && episode.episodeNumber === episodeNumber);
}

/** Uses the manager's match, or else the file name. `seasonNumber` moves the match to another season. */
export function suggestEpisodes(
  candidate: ImportCandidate,
  episodes: ManagedEpisode[],
  seasonNumber?: number,
): ManagedEpisode[] {
  if (candidate.isSample) {
    return [];
  }
  const detectedEpisodes = detectEpisodes(candidate, episodes);
  if (seasonNumber === undefined) {
    return detectedEpisodes;
  }
  const numberedItems = detectedEpisodes.length > 0 ? detectedEpisodes : [parseReleaseName(candidate.fileName)];
  const episodeNumbers = numberedItems.map(({ episodeNumber }) => episodeNumber);
  return episodes.filter(
    (episode) => episode.seasonNumber === seasonNumber && episodeNumbers.includes(episode.episodeNumber),
  );
}

/** The second file for an episode would replace the first. */
export function hasDuplicateEpisode(files: ImportFile[]): boolean {
  const episodeIds = files.flatMap((file) => file.episodeIds);
  return uniq(episodeIds).length < episodeIds.length;
}
