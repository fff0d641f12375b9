const FILE_EXTENSION_PATTERN = /\.(mkv|mp4|m4v|avi|nzb|torrent)$/i;
const GROUP_PREFIX_PATTERN = /^\[[^\]]*\]\s*/;
const EPISODE_PATTERN = /\bS(\d{1,2})(?:E(\d{1,3}))?(?=\b|E)/i;
const RESOLUTION_PATTERN = /\b(?:480|576|720|1080|2160)p\b/i;
const TRAILING_YEAR_PATTERN = /^(.+)[ (]((?:19|20)\d\d)\b/;
const TRAILING_SEPARATOR_PATTERN = /[\s([-]+$/;

export interface ParsedReleaseName {
  name: string;
  year?: number;
  seasonNumber?: number;
  episodeNumber?: number;
  resolution?: string;
}

function parseOptionalNumber(text: string | undefined): number | undefined {
  return text === undefined ? undefined : Number(text);
}

/** Reads "Title.2021.1080p…" and "Title.S01E02…". Any other name, such as a disk image's, is returned unchanged. */
export function parseReleaseName(releaseName: string): ParsedReleaseName {
  const text = releaseName.replace(FILE_EXTENSION_PATTERN, '').replace(GROUP_PREFIX_PATTERN, '').replace(/[._]/g, ' ');
  const episodeMatch = EPISODE_PATTERN.exec(text);
  const resolutionMatch = RESOLUTION_PATTERN.exec(text);
  const tagIndex = Math.min(episodeMatch?.index ?? Infinity, resolutionMatch?.index ?? Infinity);
  const titleText = text.slice(0, tagIndex);
  const yearMatch = TRAILING_YEAR_PATTERN.exec(titleText);
  const name = (yearMatch?.[1] ?? titleText).replace(TRAILING_SEPARATOR_PATTERN, '');

  if (tagIndex === Infinity || name === '') {
    return { name: releaseName };
  }
  return {
    name,
    year: parseOptionalNumber(yearMatch?.[2]),
    seasonNumber: parseOptionalNumber(episodeMatch?.[1]),
    episodeNumber: parseOptionalNumber(episodeMatch?.[2]),
    resolution: resolutionMatch?.[0].toLowerCase(),
  };
}
