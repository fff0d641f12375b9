const CTRL_C = 0x03;
export const FLUSH_INTERVAL_MS = 100;
const MAX_FLUSH_COUNT = 10;
export const MAX_FLUSH_BYTES = 16 * 1024;

export interface OutputWriter {
  writeOutput: (chunk: Buffer) => void;
  /** Call it with everything that is sent to the shell. */
  handleInput: (bytes: Buffer) => void;
}

/**
 * When the user interrupts fast output, up to 2 MB (ssh2's window) is still on its way. As a local terminal discards its
 * queue, this draws only the end of what arrives in each interval, for at most a second.
 */
export function createOutputWriter(write: (chunk: Buffer) => void): OutputWriter {
  let bufferedChunks: Buffer[] | undefined;
  let remainingFlushCount = 0;
  let isLastInputInterrupt = false;

  function flushOutput(): void {
    const output = Buffer.concat(bufferedChunks ?? []);
    bufferedChunks = undefined;
    remainingFlushCount -= 1;
    // An interval can be empty while the socket resumes, so a short one ends the skipping only after further input.
    if (remainingFlushCount > 0 && (isLastInputInterrupt || output.length > MAX_FLUSH_BYTES)) {
      bufferOutput();
    }
    write(output.subarray(-MAX_FLUSH_BYTES));
  }

  function bufferOutput(): void {
    bufferedChunks = [];
    setTimeout(flushOutput, FLUSH_INTERVAL_MS);
  }

  return {
    writeOutput(chunk) {
      if (bufferedChunks) {
        bufferedChunks.push(chunk);
      } else {
        write(chunk);
      }
    },
    handleInput(bytes) {
      isLastInputInterrupt = bytes.includes(CTRL_C);
      if (!isLastInputInterrupt) {
        return;
      }
      remainingFlushCount = MAX_FLUSH_COUNT;
      if (!bufferedChunks) {
        bufferOutput();
      }
    },
  };
}
