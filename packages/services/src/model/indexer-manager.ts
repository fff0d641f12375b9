import type { Release, ReleaseFacts } from './library-manager';

/** `untested` means that the service has no recent query to judge the indexer by. */
export type IndexerStatus = 'healthy' | 'failing' | 'disabled' | 'untested';

export interface Indexer {
  id: string;
  name: string;
  protocol: Release['protocol'];
  status: IndexerStatus;
  /** Of the last 24 hours. */
  usage?: { queryCount: number; grabCount: number; responseTimeMs: number };
}

/** Must never be stored: `link` and `guid` can contain an API key or a tracker's passkey. */
export interface IndexerRelease extends ReleaseFacts {
  guid: string;
  indexerId: string;
  /** A magnet link, or a URL that a download client fetches. */
  link: string;
  /** Whether the service has `grabRelease`. */
  isGrabbable: boolean;
}

export interface IndexerTestResult {
  isPassed: boolean;
  /** The service's own explanation of a failure. */
  message?: string;
}

export interface IndexerManager {
  /** Sends no query to any indexer. */
  listIndexers(): Promise<Indexer[]>;
  testIndexer(options: { indexerId: string }): Promise<IndexerTestResult>;
  searchReleases(options: { query: string }): Promise<IndexerRelease[]>;
  /** Sends the release to a download client that is configured in the service itself. */
  grabRelease?(release: Pick<IndexerRelease, 'guid' | 'indexerId'>): Promise<void>;
}
