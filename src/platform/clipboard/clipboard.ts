export interface Clipboard {
  /** Resolves to an empty string when the clipboard has no text or the user denies access. */
  readText(): Promise<string>;
  writeText(text: string): Promise<void>;
}
