export interface ChunkQueue {
  addChunk: (base64: string) => void;
  /** Removes and returns the chunks whose processing has not started. */
  takePendingChunks: () => string[];
}

/** Passes chunks to `processChunk` in order, each only after `onProcessed` was called for the previous one. */
export function createChunkQueue(processChunk: (base64: string, onProcessed: () => void) => void): ChunkQueue {
  const pendingChunks: string[] = [];
  let isProcessing = false;

  function processNextChunk(): void {
    const base64 = pendingChunks.shift();
    isProcessing = base64 !== undefined;
    if (base64 !== undefined) {
      processChunk(base64, processNextChunk);
    }
  }

  return {
    addChunk(base64) {
      pendingChunks.push(base64);
      if (!isProcessing) {
        processNextChunk();
      }
    },
    takePendingChunks: () => pendingChunks.splice(0),
  };
}
