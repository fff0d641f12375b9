import type { StoredTitle } from './title';

export interface HealthIssue {
  kind: 'clientUnreachable' | 'indexersFailing' | 'pathMapping' | 'other';
  /** In the server's language. */
  message: string;
}

export interface DiskSpace {
  path: string;
  freeBytes: number;
}

/** A download client as a manager's settings describe it. */
export interface ConfiguredClient {
  /** Equals the client's `ServiceDefinition.type` where the app supports that client. */
  serviceType: string;
  /** The manager tracks only the downloads in this category. */
  category?: string;
}

/** A file of a finished download. */
export interface ImportCandidate {
  path: string;
  fileName: string;
  sizeBytes: number;
  /** The manager's own match, if it has one. */
  title?: StoredTitle;
  episodeIds: string[];
  isSample: boolean;
}

export interface ImportFile {
  /** The `path` of an `ImportCandidate`. */
  path: string;
  itemId: string;
  /** Empty for a film. */
  episodeIds: string[];
}

export interface ManagerDiagnostics {
  listHealthIssues(): Promise<HealthIssue[]>;
  listDiskSpaces(): Promise<DiskSpace[]>;
  /** Only the enabled clients. */
  listConfiguredClients(): Promise<ConfiguredClient[]>;
}

export interface ManualImporter {
  /** Never includes an executable file. */
  listImportCandidates(options: { downloadId: string }): Promise<ImportCandidate[]>;
  /** Copies `files` into the library, overriding the manager's rejections. Resolves when the import has ended. */
  importFiles(options: { downloadId: string; files: ImportFile[] }): Promise<void>;
}
