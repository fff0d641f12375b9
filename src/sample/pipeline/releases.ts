import { compact } from 'es-toolkit/array/compact';
import { groupBy } from 'es-toolkit/array/groupBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import { deburr } from 'es-toolkit/string/deburr';

import type { SampleTitle, Video } from '../catalog/catalog';
import { listEpisodeNumbers } from '../catalog/catalog-queries';
import { getLanguage } from '../catalog/languages';
import { RELEASE_TEMPLATES, type ReleaseTemplate } from '../scene/releases';
import { isReleased } from '../state/release-times';
import { findFile, listTrackedDownloads } from '../state/selectors';
import type { ReleaseRecord, SampleState, TitleRecord } from '../state/state';

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns "S01E04" for one episode, "S01" for a season pack and the year for a film. */
function formatContentTag(title: SampleTitle, videos: Video[]): string {
  const [episode] = listEpisodeNumbers(videos);
  if (!episode) {
    return String(title.metadata.year);
  }
  const seasonTag = `S${padNumber(episode.seasonNumber)}`;
  return videos.length > 1 ? seasonTag : `${seasonTag}E${padNumber(episode.episodeNumber)}`;
}

export function formatReleaseName(title: SampleTitle, videos: Video[], template: ReleaseTemplate): string {
  const words = deburr(title.metadata.name).replaceAll("'", '').split(' ');
  const tags = [
    formatContentTag(title, videos),
    template.dubLanguage?.name.toUpperCase(),
    template.quality.releaseTags,
  ];
  return `${[...words, ...compact(tags)].join('.')}-${template.groupName}`;
}

export function createRelease(title: SampleTitle, videos: Video[], template: ReleaseTemplate): ReleaseRecord {
  const durationMinutes = sumBy(videos, (video) => video.durationSec) / 60;
  return {
    ...template,
    name: formatReleaseName(title, videos, template),
    videos,
    language: template.dubLanguage ?? getLanguage(title.originalLanguage),
    sizeBytes: Math.round(durationMinutes * template.quality.bytesPerMinute * (template.sizeFactor ?? 1)),
  };
}

/** Splits `videos` into the contents of releases: one pack for a complete season, else one release for each video. */
export function groupByRelease(title: SampleTitle, videos: Video[]): Video[][] {
  const seasons = Object.values(groupBy(title.videos, (video) => video.episode?.seasonNumber ?? 0));
  return seasons.flatMap((seasonVideos) => {
    const selectedVideos = seasonVideos.filter((video) => videos.includes(video));
    return selectedVideos.length === seasonVideos.length ? [selectedVideos] : selectedVideos.map((video) => [video]);
  });
}

/** Returns what the indexers offer for the released ones of `videos`. */
export function searchReleases(state: SampleState, title: SampleTitle, videos: Video[]): ReleaseRecord[] {
  const releasedVideos = videos.filter((video) => isReleased(state, video));
  return groupByRelease(title, releasedVideos).flatMap((group) =>
    RELEASE_TEMPLATES.map((template) => createRelease(title, group, template)),
  );
}

/** Returns the reasons for which an automatic search would not grab `release`. */
export function listRejections(
  state: SampleState,
  { manager, profile, blocklistedReleaseNames }: TitleRecord,
  release: ReleaseRecord,
): string[] {
  const { quality, videos } = release;
  const queuedVideos = listTrackedDownloads(state, manager).flatMap((download) => download.release.videos);
  const isUpgrade = videos.some((video) => quality.heightPx > (findFile(state, manager, video)?.quality.heightPx ?? 0));
  return compact([
    !profile.qualities.includes(quality) && `The ${profile.name} profile does not allow ${quality.name}`,
    blocklistedReleaseNames.includes(release.name) && 'The release is on the blocklist',
    release.seederCount === 0 && 'No seeders; at least 1 is required',
    release.dubLanguage && `The audio is ${release.dubLanguage.name}, not the original language`,
    !isUpgrade && 'Not an upgrade of the existing file',
    videos.some((video) => queuedVideos.includes(video)) && 'Another release is already in the queue',
  ]);
}

export function findBestRelease(
  state: SampleState,
  titleRecord: TitleRecord,
  videos: Video[],
): ReleaseRecord | undefined {
  const releases = searchReleases(state, titleRecord.title, videos);
  return releases.find((release) => listRejections(state, titleRecord, release).length === 0);
}
