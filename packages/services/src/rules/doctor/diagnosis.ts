import type { QueueItem } from '../../model/library-manager';
import type { EpisodeNumber } from '../../model/title';
import type { DownloadContext, ManagerSnapshot } from './snapshot';

/** A cause that belongs to a service. It is reported once, however many downloads it stops. */
export type SharedCause =
  | 'diskFull'
  | 'storageOffline'
  | 'allTorrentsStalled'
  | 'libraryDiskFull'
  | 'clientUnreachable'
  | 'indexersFailing'
  | 'indexerDown';

export type DownloadCause =
  | 'noSeeds'
  | 'stalled'
  | 'noMetadata'
  | 'missingFiles'
  | 'missingArticles'
  | 'passwordRequired'
  | 'clientError'
  | 'missingCategory'
  | 'unsafeFile'
  | 'wrongPath'
  | 'sampleFile'
  | 'archive'
  | 'permissionDenied'
  | 'unmatchedTitle'
  | 'notAnUpgrade'
  | 'importRejected';

export type Cause = SharedCause | DownloadCause;

export interface Evidence {
  seedCount?: number;
  /** From 0 to 1. */
  availability?: number;
  lastProgressAtMs?: number;
  /** Whether another download of the same client is receiving data. */
  isClientReceiving?: boolean;
  freeBytes?: number;
  requiredBytes?: number;
  /** The services' own error texts. */
  messages: string[];
}

export type ClientStep = { serviceId: string; downloadIds: string[] } & (
  { action: 'reannounce' | 'recheck' | 'retry' } | { action: 'setCategory'; category: string }
);

export type ManagerStep = { serviceId: string } & (
  | { action: 'removeFromQueue'; queueItemId: string; shouldDeleteFiles: boolean; shouldBlocklist: boolean }
  | { action: 'searchAgain'; itemId: string; episodes: EpisodeNumber[]; isAlbum?: boolean }
  | { action: 'importManually'; downloadId: string }
);

export type FixStep = ClientStep | ManagerStep;

/** What a rule concludes. */
export interface RuleResult<RuleCause extends Cause = Cause> {
  cause: RuleCause;
  evidence: Evidence;
  /** In the order of execution. Empty when there is only advice. */
  steps: FixStep[];
}

export interface SharedRuleResult extends RuleResult<SharedCause> {
  downloadIds: string[];
}

export interface DownloadRuleResult extends RuleResult<DownloadCause> {
  /** Defaults to the manager that tracks the download. */
  managerId?: string;
}

export type DownloadRule = (context: DownloadContext, managers: ManagerSnapshot[]) => DownloadRuleResult | undefined;

export interface DiagnosedDownload {
  releaseName: string;
  sizeBytes: number;
  /** From 0 to 1. */
  progress: number;
  queueItem?: QueueItem;
}

export interface Diagnosis extends RuleResult {
  /** Equal for the same problem in any two snapshots. */
  key: string;
  /** The download client, or the manager when no client is involved. */
  serviceId: string;
  /** The manager whose data the diagnosis depends on. */
  managerId?: string;
  downloadIds: string[];
  /** Absent for a shared cause. */
  subject?: DiagnosedDownload;
}
