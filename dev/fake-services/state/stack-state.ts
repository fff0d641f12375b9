import type { Resolution, Title, Video } from './title';

/** Everything that the five services know. Each service serialises its own view of it. */
export interface StackState {
  /** The time up to which the pipeline has advanced, which is the time of the latest request. */
  nowMs: number;
  startedAtMs: number;
  /** The time from the start of a search to the end of the import. */
  pipelineDurationMs: number;
  lastIds: Record<IdSequence, number>;
  titles: Title[];
  requests: MediaRequest[];
  searches: Search[];
  queue: QueuedDownload[];
  history: HistoryEvent[];
  torrents: Torrent[];
  /** Keyed by the `SID` cookie. Clearing it expires every login. */
  qbittorrentSessions: Map<string, SyncCursor>;
  /** qBittorrent's download limit, which its running torrents share. */
  speedLimitBps?: number;
  users: Record<Username, User>;
  /** The users that were created through one server's API, and exist only there. */
  addedUsers: Record<'jellyfin' | 'seerr', User[]>;
  playbackSessions: PlaybackSession[];
  /** Every report that a player has sent, oldest first. */
  playbackReports: PlaybackReport[];
  /** The play session ids whose transcode has been offered and not ended. */
  transcodeSessionIds: Set<string>;
  jellyfinLogins: { token: string; deviceId: string; user: User }[];
  quickConnectRequests: QuickConnectRequest[];
}

type IdSequence = 'movie' | 'tv' | 'request' | 'history' | 'torrent' | 'user';

export type Username = 'alex' | 'maya' | 'theo';

/** A person with an account on both Seerr and Jellyfin. */
export interface User {
  id: number;
  name: string;
  email: string;
  password: string;
  isAdmin: boolean;
  /** The number of Seerr requests allowed per media type; unlimited if absent. */
  requestLimit?: number;
  /** Replaces the permission bits that follow from `isAdmin`. */
  seerrPermissions?: number;
  /** Replaces the default policy. */
  jellyfinPolicy?: Record<string, unknown>;
  watchStatesByVideoId: Map<number, WatchState>;
}

export interface WatchState {
  isPlayed: boolean;
  /** The resume position, from 0 to 1. */
  progress: number;
  lastPlayedAtMs: number;
}

export interface PlaybackSession {
  user: User;
  video: Video;
  client: string;
  deviceName: string;
  isTranscoding: boolean;
  /** The position at `StackState.startedAtMs`, from 0 to 1. */
  initialProgress: number;
}

export interface PlaybackReport {
  event: 'start' | 'progress' | 'pause' | 'stop';
  videoId: number;
  positionSec: number;
}

export interface QuickConnectRequest {
  code: string;
  secret: string;
  deviceId: string;
  expiresAtMs: number;
  /** Set by the approval. */
  user?: User;
}

export interface MediaRequest {
  id: number;
  title: Title;
  videos: Video[];
  status: 'pending' | 'approved' | 'declined' | 'completed';
  is4k: boolean;
  serverId: number;
  qualityProfileId: number;
  rootFolderPath: string;
  requestedBy: User;
  createdAtMs: number;
  updatedAtMs: number;
}

export interface Release {
  name: string;
  title: Title;
  videos: Video[];
  resolution: Resolution;
  sizeBytes: number;
}

/** A running search, which grabs `release` at `endsAtMs`. */
interface Search {
  release: Release;
  endsAtMs: number;
}

/** A torrent that Radarr or Sonarr tracks until it is imported. */
export interface QueuedDownload {
  release: Release;
  torrent: Torrent;
  /** The status message that blocks the import. */
  importError?: string;
}

export interface HistoryEvent {
  id: number;
  type: 'grabbed' | 'downloadFolderImported' | 'downloadFailed';
  video: Video;
  download: QueuedDownload;
  occurredAtMs: number;
}

export interface Torrent {
  id: number;
  hash: string;
  name: string;
  category: string;
  sizeBytes: number;
  downloadedBytes: number;
  /** The transfer rate while running. Zero means that there are no seeds. */
  speedBps: number;
  /** The torrent's share of `StackState.speedLimitBps`. */
  speedLimitBps?: number;
  isStopped: boolean;
  addedAtMs: number;
  lastActivityAtMs: number;
  completedAtMs?: number;
}

export type SyncRecord = Record<string, string | number | boolean>;

/** What the latest `sync/maindata` response told one qBittorrent session. */
export interface SyncCursor {
  rid: number;
  torrentsByHash: Record<string, SyncRecord>;
  serverState: SyncRecord;
}

export function allocateId(state: StackState, sequence: IdSequence): number {
  state.lastIds[sequence] += 1;
  return state.lastIds[sequence];
}

export function getTitleBySlug(state: StackState, slug: string): Title {
  const title = state.titles.find((candidate) => candidate.slug === slug);
  if (!title) {
    throw new RangeError(`No title has slug "${slug}"`);
  }
  return title;
}
