/**
 * Returns a function that starts `runTask` at once when it is idle. Any number of calls during a run cause one more run,
 * so a burst adds no delay to its first change and never loses its last. `runTask` must not reject.
 */
export function coalesceCalls(runTask: () => Promise<void>): () => void {
  let isRunning = false;
  let isRequested = false;

  async function runWhileRequested(): Promise<void> {
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await runTask();
    }
    isRunning = false;
  }

  return () => {
    isRequested = true;
    if (!isRunning) {
      void runWhileRequested();
    }
  };
}
