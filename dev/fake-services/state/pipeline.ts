import { remove } from 'es-toolkit/array/remove';

import { getQualityProfile, saveLibraryEntry, setVideosMonitored } from './library';
import { createVideoRelease, selectReleases } from './releases';
import {
  allocateId,
  type HistoryEvent,
  type MediaRequest,
  type QueuedDownload,
  type Release,
  type StackState,
} from './stack-state';
import type { LibraryTitle, Resolution, Video } from './title';
import { addTorrent, advanceTorrent, distributeSpeedLimit, isTransferring, TORRENT_CATEGORIES } from './torrents';

/** The fraction of `pipelineDurationMs` that each stage takes. */
const STAGE_FRACTIONS = { search: 0.12, download: 0.72, import: 0.16 };

export function getStageDurationMs(state: StackState, stage: keyof typeof STAGE_FRACTIONS): number {
  return Math.max(1, Math.round(state.pipelineDurationMs * STAGE_FRACTIONS[stage]));
}

/** Applies every event up to `nowMs` at the time it was due, so the result does not depend on the polling rate. */
export function advancePipeline(state: StackState, nowMs: number): void {
  if (nowMs < state.nowMs) {
    return;
  }

  for (const search of remove(state.searches, ({ endsAtMs }) => endsAtMs <= nowMs)) {
    grabRelease(state, search.release, search.endsAtMs);
  }
  distributeSpeedLimit(state);
  for (const torrent of state.torrents.filter(isTransferring)) {
    advanceTorrent(torrent, Math.max(state.nowMs, torrent.addedAtMs), nowMs);
  }
  for (const download of state.queue.filter(({ importError }) => importError === undefined)) {
    const importedAtMs = (download.torrent.completedAtMs ?? Infinity) + getStageDurationMs(state, 'import');
    if (importedAtMs <= nowMs) {
      importDownload(state, download, importedAtMs);
    }
  }
  state.nowMs = nowMs;
}

export function approveRequest(state: StackState, request: MediaRequest): void {
  const { qualityProfileId, rootFolderPath } = request;
  const title = saveLibraryEntry(state, request.title, { isMonitored: true, qualityProfileId, rootFolderPath });
  setRequestStatus(request, 'approved', state.nowMs);
  setVideosMonitored(request.videos, true);
  startSearch(state, title, request.videos);
  completeFulfilledRequests(state, state.nowMs);
}

export function setRequestStatus(request: MediaRequest, status: MediaRequest['status'], updatedAtMs: number): void {
  request.status = status;
  request.updatedAtMs = updatedAtMs;
}

/** Searches for those of `videos` that are released, not in progress, and missing or below the title's profile. */
export function startSearch(state: StackState, title: LibraryTitle, videos: Video[]): void {
  const { resolution } = getQualityProfile(title.libraryEntry.qualityProfileId);
  const videosInProgress = [...state.searches, ...state.queue].flatMap(({ release }) => release.videos);
  const missingVideos = videos
    .filter((video) => video.releasedAtMs <= state.nowMs && !videosInProgress.includes(video))
    .filter((video) => (video.file?.resolution ?? 0) < resolution);
  const endsAtMs = state.nowMs + getStageDurationMs(state, 'search');
  state.searches.push(...selectReleases(title, missingVideos, resolution).map((release) => ({ release, endsAtMs })));
}

export function grabRelease(state: StackState, release: Release, grabbedAtMs: number): QueuedDownload {
  const torrent = addTorrent(state, {
    name: release.name,
    category: TORRENT_CATEGORIES[release.title.mediaType],
    sizeBytes: release.sizeBytes,
    speedBps: Math.ceil((release.sizeBytes * 1000) / getStageDurationMs(state, 'download')),
    addedAtMs: grabbedAtMs,
  });
  const download = { release, torrent };
  state.queue.push(download);
  recordHistory(state, 'grabbed', download, grabbedAtMs);
  return download;
}

/** The torrent keeps seeding after the import. */
export function importDownload(state: StackState, download: QueuedDownload, importedAtMs: number): void {
  for (const video of download.release.videos) {
    storeVideoFile(video, download.release.resolution, importedAtMs);
  }
  state.queue = state.queue.filter((candidate) => candidate !== download);
  recordHistory(state, 'downloadFolderImported', download, importedAtMs);
  completeFulfilledRequests(state, importedAtMs);
}

function completeFulfilledRequests(state: StackState, completedAtMs: number): void {
  for (const request of state.requests.filter(({ status }) => status === 'approved')) {
    const isFulfilled = request.videos.every((video) => isVideoAvailable(video, request.is4k));
    if (isFulfilled) {
      setRequestStatus(request, 'completed', completedAtMs);
    }
  }
}

export function storeVideoFile(video: Video, resolution: Resolution, addedAtMs: number): void {
  const { name, sizeBytes } = createVideoRelease(video, resolution);
  video.file = { releaseName: name, resolution, sizeBytes, addedAtMs };
}

/** One Radarr and one Sonarr back all of Seerr's servers, so a 4K file also satisfies a standard request. */
export function isVideoAvailable({ file }: Video, is4k: boolean): boolean {
  return is4k ? file?.resolution === 2160 : file !== undefined;
}

export function recordHistory(
  state: StackState,
  type: HistoryEvent['type'],
  download: QueuedDownload,
  occurredAtMs: number,
): void {
  for (const video of download.release.videos) {
    state.history.push({ id: allocateId(state, 'history'), type, video, download, occurredAtMs });
  }
}
