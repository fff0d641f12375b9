import { deburr } from 'es-toolkit/string/deburr';

import type { Release } from './stack-state';
import { listSeasonNumbers, listSeasonVideos, type Resolution, type Title, type Video } from './title';

export const RELEASE_GROUP = 'LUMEN';

const BYTES_PER_MINUTE: Record<Resolution, number> = { 720: 28_000_000, 1080: 62_000_000, 2160: 170_000_000 };

export function createVideoRelease(video: Video, resolution: Resolution): Release {
  const { title, episode } = video;
  const label = episode ? `S${padNumber(episode.seasonNumber)}E${padNumber(episode.episodeNumber)}` : `${title.year}`;
  return createRelease(title, [video], label, resolution);
}

export function createSeasonRelease(title: Title, seasonNumber: number, resolution: Resolution): Release {
  return createRelease(title, listSeasonVideos(title, seasonNumber), `S${padNumber(seasonNumber)}`, resolution);
}

/** Covers `videos` with a pack for each whole season and a single release for everything else. */
export function selectReleases(title: Title, videos: Video[], resolution: Resolution): Release[] {
  const seasonPacks = listSeasonNumbers(videos)
    .map((seasonNumber) => createSeasonRelease(title, seasonNumber, resolution))
    .filter((pack) => pack.videos.every((video) => videos.includes(video)));
  const singleVideos = videos.filter((video) => !seasonPacks.some((pack) => pack.videos.includes(video)));
  return [...seasonPacks, ...singleVideos.map((video) => createVideoRelease(video, resolution))];
}

function createRelease(title: Title, videos: Video[], label: string, resolution: Resolution): Release {
  const dottedName = deburr(title.name).replaceAll("'", '').replace(/\W+/g, '.');
  return {
    name: `${dottedName}.${label}.${resolution}p.WEB-DL.DDP5.1.H.264-${RELEASE_GROUP}`,
    title,
    videos,
    resolution,
    sizeBytes: videos.length * title.runtimeMinutes * BYTES_PER_MINUTE[resolution],
  };
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
