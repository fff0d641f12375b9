import type { Album } from './album';
import type { AlertPublisher, DownloadOutcomeSource } from './alerts';
import type { DownloadState } from './download-client';
import type { ManagerDiagnostics, ManualImporter } from './manager-maintenance';
import type { EpisodeNumber, MediaFile, StoredTitle, Title, TitleIdentity } from './title';

export interface QualityProfile {
  id: number;
  name: string;
}

export interface RootFolder {
  path: string;
  freeBytes?: number;
}

export interface ManagedTitle extends StoredTitle {
  isMonitored: boolean;
  /** `missing` and `partial` count only what is released; `unreleased` has no file and nothing to download yet. */
  fileStatus: 'complete' | 'partial' | 'missing' | 'unreleased';
  sizeBytes: number;
}

export interface ManagedSeason {
  seasonNumber: number;
  isMonitored: boolean;
  /** Includes the episodes that are unmonitored or have not aired. */
  episodeCount: number;
  fileCount: number;
  sizeBytes: number;
}

export interface ManagedTitleDetail extends ManagedTitle {
  qualityProfileId?: number;
  path?: string;
  /** A film's file. */
  file?: MediaFile;
  /** Empty for a film. */
  seasons: ManagedSeason[];
}

export interface ManagedEpisode extends EpisodeNumber {
  episodeId: string;
  name: string;
  overview?: string;
  airsAtMs?: number;
  isMonitored: boolean;
  file?: MediaFile;
}

/** A title from the manager's metadata source, which the manager may not hold yet. */
export interface LookupTitle extends Title {
  isAdded: boolean;
  /** Without specials. Empty for a film. */
  seasonNumbers: number[];
}

export interface NewManagedTitle extends TitleIdentity {
  rootFolderPath: string;
  qualityProfileId: number;
  /** The seasons to monitor. Defaults to every season. */
  seasons?: number[];
  shouldSearch: boolean;
}

/** The part of a title that an action applies to. */
export type TitlePart =
  | { kind: 'title'; itemId: string }
  | { kind: 'season'; itemId: string; seasonNumber: number }
  | { kind: 'episode'; itemId: string; episodeId: string };

/** One download as its manager tracks it. A season pack is one item. */
export interface QueueItem {
  id: string;
  serviceId: string;
  /** Equals the `DownloadItem.id` in the client. Absent for a release that the manager is holding back. */
  downloadId?: string;
  downloadClientName?: string;
  releaseName: string;
  /** Absent when the manager could not match the download to a title. */
  title?: StoredTitle;
  /** A music manager's match, in place of `title`. */
  album?: Album;
  episodes: EpisodeNumber[];
  quality?: string;
  sizeBytes: number;
  /** From 0 to 1. */
  progress: number;
  etaSec?: number;
  state: DownloadState;
  addedAtMs?: number;
  /** No manager reports it. The app derives it from successive reads, for the stall rule. */
  lastProgressAtMs?: number;
  /** The manager's status messages, always in English, then its report of the client's state, in the server's language. */
  problemMessages: string[];
}

export function isQueueItemMatched({ title, album }: QueueItem): boolean {
  return title !== undefined || album !== undefined;
}

export type CalendarEntry = { id: string; title: StoredTitle; hasFile: boolean } & (
  | { kind: 'episode'; episode: EpisodeNumber & { name: string }; airsAtMs: number }
  /** `date` is `YYYY-MM-DD` and is the same in every time zone. */
  | { kind: 'cinema' | 'digital' | 'disc'; date: string }
);

/** Two inclusive `YYYY-MM-DD` dates in the device's time zone. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export interface HistoryEvent {
  id: string;
  kind: 'grabbed' | 'imported' | 'failed' | 'deleted' | 'renamed' | 'ignored';
  occurredAtMs: number;
  quality?: string;
  indexerName?: string;
  downloadClientName?: string;
  downloadId?: string;
  /** The events of one season pack are merged into one. */
  episodes: EpisodeNumber[];
}

export interface Release {
  guid: string;
  indexerId: number;
  indexerName: string;
  name: string;
  protocol: 'torrent' | 'usenet';
  quality?: string;
  languages: string[];
  sizeBytes: number;
  seederCount?: number;
  publishedAtMs?: number;
  customFormatScore: number;
  /** The manager's own sentences. Empty when it would accept the release. */
  rejections: string[];
}

/** A release that a library manager may not have assessed. */
export type ReleaseFacts = Pick<Release, 'indexerName' | 'name' | 'protocol' | 'sizeBytes'> &
  Partial<Omit<Release, 'indexerId'>>;

export interface QueueItemRemoval {
  queueItemId: string;
  /** Also removes the download from its client, with its data. */
  shouldDeleteFiles?: boolean;
  /** Keeps the manager from grabbing the release again. It starts no search. */
  shouldBlocklist?: boolean;
}

/** What Downloads, Doctor and alerts need from a manager of any kind of media. */
export interface DownloadTracker extends ManagerDiagnostics, DownloadOutcomeSource {
  listQueueItems(): Promise<QueueItem[]>;
  /** Stops tracking a download. It stays in its client, with its data, unless `shouldDeleteFiles` is set. */
  removeQueueItem(removal: QueueItemRemoval): Promise<void>;
}

export interface LibraryManager extends DownloadTracker, ManualImporter, AlertPublisher {
  /** Every title, without `overview`. */
  listTitles(): Promise<ManagedTitle[]>;
  /** Null when the manager does not hold the title, or when `identity` lacks the id by which the manager filters. */
  findTitle(identity: TitleIdentity): Promise<ManagedTitleDetail | null>;
  /** Empty for a film. */
  listEpisodes(options: { itemId: string }): Promise<ManagedEpisode[]>;
  /** Newest first. */
  listHistory(options: { itemId: string }): Promise<HistoryEvent[]>;
  listCalendarEntries(range: DateRange): Promise<CalendarEntry[]>;
  listQualityProfiles(): Promise<QualityProfile[]>;
  listRootFolders(): Promise<RootFolder[]>;
  searchTitles(options: { query: string }): Promise<LookupTitle[]>;
  lookUpTitle(identity: TitleIdentity): Promise<LookupTitle | null>;
  addTitle(title: NewManagedTitle): Promise<ManagedTitleDetail>;
  setMonitored(change: { part: TitlePart; isMonitored: boolean }): Promise<void>;
  setQualityProfile(change: { itemId: string; qualityProfileId: number }): Promise<void>;
  startAutomaticSearch(part: TitlePart): Promise<void>;
  /** For a series, `part` must be a season or an episode. */
  listReleases(part: TitlePart): Promise<Release[]>;
  grabRelease(release: Pick<Release, 'guid' | 'indexerId'>): Promise<void>;
  /** Files are kept unless `shouldDeleteFiles` is set. */
  deleteTitle(options: { itemId: string; shouldDeleteFiles?: boolean }): Promise<void>;
}
