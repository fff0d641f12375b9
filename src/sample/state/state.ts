import type { HistoryEvent } from '@media-control/services/model/library-manager';
import type { PlaybackSession, Viewer } from '@media-control/services/model/media-server';
import type { RequestStatus } from '@media-control/services/model/request-manager';

import type { SampleTitle, Video } from '../catalog/catalog';
import type { Language } from '../catalog/languages';
import type { Manager, Profile } from '../scene/managers';
import type { Quality, ReleaseTemplate } from '../scene/releases';

/** A film, an episode or a season pack that an indexer offers. */
export interface ReleaseRecord extends ReleaseTemplate {
  name: string;
  videos: Video[];
  language: Language;
  sizeBytes: number;
}

/** A title as one manager holds it. */
export interface TitleRecord {
  manager: Manager;
  title: SampleTitle;
  profile: Profile;
  path: string;
  addedAtMs: number;
  isMonitored: boolean;
  /** Has no effect while `isMonitored` is false. */
  monitoredVideos: Video[];
  history: HistoryEvent[];
  /** The results of interactive searches, by guid. Only these can be grabbed. */
  releaseCache: Map<string, ReleaseRecord>;
  blocklistedReleaseNames: string[];
}

/** A file in a manager's root folder. The media server's library consists of these. */
export interface FileRecord {
  manager: Manager;
  video: Video;
  quality: Quality;
  language: Language;
  sizeBytes: number;
  addedAtMs: number;
}

export interface SearchRecord {
  titleRecord: TitleRecord;
  videos: Video[];
  startedAtMs: number;
}

export type DownloadStatus = 'queued' | 'active' | 'paused';

export type DownloadFault = 'noSeeders' | 'unmatchedTitle' | 'missingFiles';

/** A torrent as its client holds it. */
export interface TransferRecord {
  id: string;
  clientId: string;
  release: Pick<ReleaseRecord, 'name' | 'sizeBytes' | 'seederCount'>;
  category?: string;
  status: DownloadStatus;
  fault?: DownloadFault;
  /** From 0 to 1. */
  progress: number;
  averageSpeedBps: number;
  /** The transfer's share of its client's limit. */
  speedLimitBps?: number;
  addedAtMs: number;
  lastProgressAtMs: number;
  completedAtMs?: number;
}

/** A transfer that a manager started. */
export interface DownloadRecord extends TransferRecord {
  titleRecord: TitleRecord;
  release: ReleaseRecord;
  /** Whether the download is in its manager's queue, and so will be imported. */
  isTracked: boolean;
}

export interface RequestRecord {
  id: string;
  title: SampleTitle;
  seasonNumbers: number[];
  manager: Manager;
  profile: Profile;
  requester: Viewer;
  status: RequestStatus;
  createdAtMs: number;
}

interface WatchRecord {
  viewer: Viewer;
  video: Video;
  isPlayed: boolean;
  positionSec: number;
  lastPlayedAtMs?: number;
}

export interface SessionRecord extends Pick<PlaybackSession, 'id' | 'deviceName' | 'playMethod'> {
  viewer: Viewer;
  videoId: string;
  /** May exceed the video's duration, because a session repeats its video. */
  elapsedSec: number;
}

/** The mutable state that all sample services share. */
export interface SampleState {
  /** The instant that the scene's ages and offsets are relative to. */
  startedAtMs: number;
  /** The instant up to which the state has been advanced. */
  nowMs: number;
  lastId: number;
  titleRecords: TitleRecord[];
  files: FileRecord[];
  searches: SearchRecord[];
  downloads: DownloadRecord[];
  /** The transfers that the user added by a link. */
  linkedTransfers: TransferRecord[];
  /** By client id. */
  speedLimitsBps: Record<string, number | undefined>;
  requests: RequestRecord[];
  watchRecords: WatchRecord[];
  sessions: SessionRecord[];
}

/** Returns the state, advanced to the current time. */
export type GetState = () => SampleState;

export function allocateId(state: SampleState): string {
  state.lastId += 1;
  return String(state.lastId);
}
