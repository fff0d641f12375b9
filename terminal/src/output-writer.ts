const FLUSH_INTERVAL_MS = 100;
const MAX_FLUSH_COUNT = 10;
export const MAX_FLUSH_BYTES = 16 * 1024;

export interface OutputWriter {
  writeOutput: (chunk: Buffer) => void;
  handleInterrupt: () => void;
}

/**
 * When the user interrupts fast output, up to 2 MB (ssh2's window) is still on its way. As a local terminal discards its
 * queue, this draws only the end of what arrives in each interval, for at most a second.
 */
export function createOutputWriter(write: (chunk: Buffer) => void): OutputWriter {
  let heldChunks: Buffer[] | undefined;

  function flushOutput(flushCount: number): void {
    const output = Buffer.concat(heldChunks ?? []);
    write(output.subarray(-MAX_FLUSH_BYTES));
    heldChunks = undefined;
    if (output.length > MAX_FLUSH_BYTES && flushCount < MAX_FLUSH_COUNT) {
      holdOutput(flushCount);
    }
  }

  function holdOutput(flushCount: number): void {
    heldChunks = [];
    setTimeout(() => flushOutput(flushCount + 1), FLUSH_INTERVAL_MS);
  }

  return {
    writeOutput(chunk) {
      if (heldChunks) {
        heldChunks.push(chunk);
      } else {
        write(chunk);
      }
    },
    handleInterrupt() {
      if (!heldChunks) {
        holdOutput(0);
      }
    },
  };
}
