/** The periodic task that the entry file defines. The system decides when it runs. */
export interface BackgroundTask {
  setEnabled(isEnabled: boolean): Promise<void>;
}
