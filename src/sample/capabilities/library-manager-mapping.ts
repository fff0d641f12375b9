import type { DownloadState } from '@media-control/services/model/download-client';
import type {
  LookupTitle,
  ManagedEpisode,
  ManagedSeason,
  ManagedTitle,
  ManagedTitleDetail,
  QueueItem,
  Release,
} from '@media-control/services/model/library-manager';
import type { MediaFile, StoredTitle } from '@media-control/services/model/title';
import { subDays } from 'date-fns/subDays';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { SampleTitle, Video } from '../catalog/catalog';
import { listEpisodeNumbers, selectSeasonVideos } from '../catalog/catalog-queries';
import { listRejections } from '../pipeline/releases';
import type { Manager } from '../scene/managers';
import { getReleasedAtMs, isReleased } from '../state/release-times';
import { findFile, findTitleRecord, getEtaSec } from '../state/selectors';
import type {
  DownloadFault,
  DownloadRecord,
  FileRecord,
  ReleaseRecord,
  SampleState,
  TitleRecord,
} from '../state/state';
import { toMediaFile } from './media-file-mapping';

const FAULT_MESSAGES: Record<DownloadFault, string> = {
  noSeeders: 'The download has stalled because no seeder is connected',
  unmatchedTitle: 'A title mismatch prevents the automatic import',
  missingFiles: 'The download client cannot find the files',
};

function listFiles(state: SampleState, manager: Manager, videos: Video[]): FileRecord[] {
  return videos.flatMap((video) => findFile(state, manager, video) ?? []);
}

function findMediaFile(state: SampleState, manager: Manager, video: Video): MediaFile | undefined {
  const file = findFile(state, manager, video);
  return file && toMediaFile(file);
}

function getFileStatus(
  state: SampleState,
  { manager, title, monitoredVideos }: TitleRecord,
): ManagedTitle['fileStatus'] {
  if (listFiles(state, manager, title.videos).length === 0) {
    return title.videos.some((video) => isReleased(state, video)) ? 'missing' : 'unreleased';
  }
  const hasMissingVideo = monitoredVideos.some((video) => !findFile(state, manager, video) && isReleased(state, video));
  return hasMissingVideo ? 'partial' : 'complete';
}

export function toStoredTitle({ manager, title, addedAtMs }: TitleRecord): StoredTitle {
  return { ...title.metadata, serviceId: manager.service.id, itemId: title.slug, addedAtMs };
}

export function toManagedTitle(state: SampleState, record: TitleRecord): ManagedTitle {
  return {
    ...toStoredTitle(record),
    isMonitored: record.isMonitored,
    fileStatus: getFileStatus(state, record),
    sizeBytes: sumBy(listFiles(state, record.manager, record.title.videos), (file) => file.sizeBytes),
  };
}

function toManagedSeason(state: SampleState, record: TitleRecord, seasonNumber: number): ManagedSeason {
  const videos = selectSeasonVideos(record.title, [seasonNumber]);
  const files = listFiles(state, record.manager, videos);
  return {
    seasonNumber,
    isMonitored: videos.some((video) => record.monitoredVideos.includes(video)),
    episodeCount: videos.length,
    fileCount: files.length,
    sizeBytes: sumBy(files, (file) => file.sizeBytes),
  };
}

export function toManagedTitleDetail(state: SampleState, record: TitleRecord): ManagedTitleDetail {
  const movie = record.title.videos.find((video) => !video.episode);
  return {
    ...toManagedTitle(state, record),
    qualityProfileId: record.profile.id,
    path: record.path,
    file: movie && findMediaFile(state, record.manager, movie),
    seasons: record.title.seasonNumbers.map((seasonNumber) => toManagedSeason(state, record, seasonNumber)),
  };
}

export function toManagedEpisodes(state: SampleState, record: TitleRecord): ManagedEpisode[] {
  return record.title.videos.flatMap((video) => {
    if (!video.episode) {
      return [];
    }
    return {
      ...video.episode,
      episodeId: video.id,
      airsAtMs: getReleasedAtMs(state, video),
      isMonitored: record.monitoredVideos.includes(video),
      file: findMediaFile(state, record.manager, video),
    };
  });
}

export function toLookupTitle(state: SampleState, manager: Manager, title: SampleTitle): LookupTitle {
  const isAdded = findTitleRecord(state, manager, title) !== undefined;
  return { ...title.metadata, isAdded, seasonNumbers: title.seasonNumbers };
}

function getQueueState({ status, fault, completedAtMs }: DownloadRecord): DownloadState {
  if (completedAtMs !== undefined) {
    return fault ? 'importBlocked' : 'importing';
  }
  return status === 'active' ? 'downloading' : status;
}

export function toQueueItem(download: DownloadRecord): QueueItem {
  const { titleRecord, release, fault } = download;
  return {
    id: download.id,
    serviceId: titleRecord.manager.service.id,
    downloadId: download.id,
    downloadClientName: titleRecord.manager.downloadClient.name,
    releaseName: release.name,
    title: toStoredTitle(titleRecord),
    episodes: listEpisodeNumbers(release.videos),
    quality: release.quality.name,
    sizeBytes: release.sizeBytes,
    progress: download.progress,
    etaSec: getEtaSec(download),
    state: getQueueState(download),
    addedAtMs: download.addedAtMs,
    problemMessages: fault ? [FAULT_MESSAGES[fault]] : [],
  };
}

export function toRelease(state: SampleState, record: TitleRecord, release: ReleaseRecord): Release {
  const releaseTimesMs = release.videos.map((video) => getReleasedAtMs(state, video));
  return {
    guid: release.name,
    indexerId: release.indexer.id,
    indexerName: release.indexer.name,
    name: release.name,
    protocol: 'torrent',
    quality: release.quality.name,
    languages: [release.language.name],
    sizeBytes: release.sizeBytes,
    seederCount: release.seederCount,
    publishedAtMs: Math.max(subDays(state.startedAtMs, release.ageDays).getTime(), ...releaseTimesMs),
    customFormatScore: release.score,
    rejections: listRejections(state, record, release),
  };
}
