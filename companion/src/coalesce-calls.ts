/**
 * Returns a function that starts `runTask` at once when it is idle. Any number of calls during a run cause one more run,
 * so a burst adds no delay to its first change and never loses its last. `runTask` must not reject.
 * Each call resolves when the last run has ended.
 */
export function coalesceCalls(runTask: () => Promise<void>): () => Promise<void> {
  let isRunning = false;
  let isRequested = false;
  let completion = Promise.resolve();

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
      completion = runWhileRequested();
    }
    return completion;
  };
}
