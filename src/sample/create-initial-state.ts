import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import type { SampleTitle } from './catalog/catalog';
import { getTitleBySlug, selectVideos } from './catalog/catalog-queries';
import { requireValue } from './errors';
import { addDownload, completeTransfer, deleteDownload, importDownload } from './pipeline/downloads';
import { createRelease, groupByRelease } from './pipeline/releases';
import { monitorVideos } from './pipeline/titles';
import { SCENE_DOWNLOADS, type SceneDownload } from './scene/downloads';
import { SCENE_IMPORTS, SCENE_MISSING_ENTRIES, type SceneEntry, type SceneImport } from './scene/library';
import { MOVIE_MANAGER, SERIES_MANAGER, type Manager } from './scene/managers';
import { RELEASE_TEMPLATES } from './scene/releases';
import { SCENE_REQUESTS, type SceneRequest } from './scene/requests';
import { SCENE_SESSIONS } from './scene/sessions';
import { SCENE_WATCH_STATES, type SceneWatchState } from './scene/viewers';
import { allocateId, type DownloadRecord, type SampleState, type TitleRecord } from './state/state';

const PAST_TRANSFER_DURATION_MS = minutesToMilliseconds(18);
/** How long a client keeps an imported download that no longer seeds. */
const CLIENT_HISTORY_HOURS = 48;

function getPastTimeMs(state: SampleState, ageHours: number): number {
  return state.startedAtMs - hoursToMilliseconds(ageHours);
}

function getDefaultManager(title: SampleTitle): Manager {
  return title.metadata.mediaType === 'movie' ? MOVIE_MANAGER : SERIES_MANAGER;
}

/** Sets `state.nowMs` to the entry's time, so that the pipeline dates its records and history in the past. */
function seedTitle(state: SampleState, entry: SceneEntry): TitleRecord {
  state.nowMs = getPastTimeMs(state, entry.ageHours);
  const title = getTitleBySlug(entry.slug);
  const manager = entry.manager ?? getDefaultManager(title);
  const titleRecord = monitorVideos(state, { manager, title, videos: selectVideos(entry) });
  titleRecord.addedAtMs = Math.min(titleRecord.addedAtMs, state.nowMs);
  return titleRecord;
}

function seedGrabs(state: SampleState, entry: SceneImport | SceneDownload): DownloadRecord[] {
  const titleRecord = seedTitle(state, entry);
  const { manager, title } = titleRecord;
  const template = requireValue(
    RELEASE_TEMPLATES.find(({ quality }) => quality === entry.quality),
    `Release template for ${entry.quality.name}`,
  );
  titleRecord.profile = requireValue(
    manager.profiles.find(({ qualities }) => qualities.includes(entry.quality)),
    `Quality profile for ${entry.quality.name}`,
  );
  return groupByRelease(title, selectVideos(entry)).map((videos) =>
    addDownload(state, titleRecord, createRelease(title, videos, template)),
  );
}

function seedImport(state: SampleState, entry: SceneImport): void {
  const downloads = seedGrabs(state, entry);
  state.nowMs += PAST_TRANSFER_DURATION_MS;
  for (const download of downloads) {
    completeTransfer(state, download);
    importDownload(state, download);
    download.status = entry.isSeeding ? 'active' : 'paused';
    download.fault = entry.fault;
    if (!entry.isSeeding && entry.ageHours > CLIENT_HISTORY_HOURS) {
      deleteDownload(state, download);
    }
  }
}

function seedDownload(state: SampleState, entry: SceneDownload): void {
  for (const download of seedGrabs(state, entry)) {
    download.status = entry.status ?? 'active';
    download.fault = entry.fault;
    download.progress = entry.progress;
    download.averageSpeedBps = entry.averageSpeedBps;
    download.lastProgressAtMs = getPastTimeMs(state, entry.idleHours ?? 0);
    download.completedAtMs = entry.progress === 1 ? download.lastProgressAtMs : undefined;
  }
}

function seedRequest(state: SampleState, entry: SceneRequest): void {
  const title = getTitleBySlug(entry.slug);
  const manager = entry.manager ?? getDefaultManager(title);
  state.requests.push({
    id: allocateId(state),
    title,
    seasonNumbers: entry.seasonNumbers ?? [],
    manager,
    profile: manager.profiles[0],
    requester: entry.requester,
    status: entry.status,
    createdAtMs: getPastTimeMs(state, entry.ageHours),
  });
}

function seedWatchState(state: SampleState, entry: SceneWatchState): void {
  for (const video of selectVideos(entry)) {
    state.watchRecords.push({
      viewer: entry.viewer,
      video,
      isPlayed: entry.positionMinutes === undefined,
      positionSec: (entry.positionMinutes ?? 0) * 60,
      lastPlayedAtMs: getPastTimeMs(state, entry.ageHours),
    });
  }
}

/** Builds the state that `scene/` describes, as of `nowMs`. */
export function createInitialState(nowMs: number): SampleState {
  const state: SampleState = {
    startedAtMs: nowMs,
    nowMs,
    lastId: 0,
    titleRecords: [],
    files: [],
    searches: [],
    downloads: [],
    linkedTransfers: [],
    speedLimitsBps: {},
    requests: [],
    watchRecords: [],
    sessions: SCENE_SESSIONS.map((session) => ({ ...session })),
  };
  SCENE_DOWNLOADS.forEach((entry) => seedDownload(state, entry));
  SCENE_IMPORTS.forEach((entry) => seedImport(state, entry));
  SCENE_MISSING_ENTRIES.forEach((entry) => seedTitle(state, entry));
  SCENE_REQUESTS.forEach((entry) => seedRequest(state, entry));
  SCENE_WATCH_STATES.forEach((entry) => seedWatchState(state, entry));
  return { ...state, nowMs };
}
