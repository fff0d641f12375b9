export interface TextFile {
  /** With its extension, and without a directory. */
  fileName: string;
  mimeType: string;
  text: string;
}

/** Opens the system's share sheet. Resolves whether or not the user chooses a target. */
export type ShareTextFile = (file: TextFile) => Promise<void>;
