export interface ForegroundMonitor {
  isInForeground(): boolean;
  /** Calls `listener` when the app enters or leaves the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: (isInForeground: boolean) => void): () => void;
}
