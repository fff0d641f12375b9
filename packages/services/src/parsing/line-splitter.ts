import { ServiceError } from '../http/service-error';

export const MAX_LINE_LENGTH = 1024 * 1024;

export interface LineSplitter {
  /** Returns the lines that `chunk` completes, without their line ends. */
  pushChunk(chunk: Uint8Array): string[];
  /** Returns the last line of a stream that ended without a line end. */
  flushLines(): string[];
}

/** Splits a UTF-8 stream into lines. A chunk may end anywhere, even inside a character. */
export function createLineSplitter(): LineSplitter {
  const decoder = new TextDecoder();
  let partialLine = '';

  return {
    pushChunk(chunk) {
      const lines = (partialLine + decoder.decode(chunk, { stream: true })).split(/\r?\n/);
      if (lines.some((line) => line.length > MAX_LINE_LENGTH)) {
        throw new ServiceError('responseTooLarge', `A stream line is longer than ${MAX_LINE_LENGTH} characters`, {
          reason: 'lineTooLong',
        });
      }
      partialLine = lines.pop() ?? '';
      return lines;
    },
    flushLines() {
      const lastLine = partialLine + decoder.decode();
      partialLine = '';
      return lastLine === '' ? [] : [lastLine];
    },
  };
}
