import type { LogLine } from '../../model/container-host';
import { createLineSplitter } from '../../parsing/line-splitter';
import { parseLogLine } from '../container-host/log-line';

const HEADER_SIZE_BYTES = 8;
const PAYLOAD_SIZE_OFFSET = 4;
const STDOUT_STREAM_TYPE = 1;
const SOURCES = ['stdout', 'stderr'] as const;

export interface LogDecoder {
  /** Returns the lines that `chunk` completes. */
  pushChunk(chunk: Uint8Array): LogLine[];
  /** Returns the unterminated lines of a stream that has ended. */
  flushLines(): LogLine[];
}

/**
 * With a TTY the body is plain text. Otherwise it is a series of frames, each with a header that holds the stream type
 * and the payload size. Frames are not aligned with chunks, lines or UTF-8 characters.
 */
export function createLogDecoder({ hasTty }: { hasTty: boolean }): LogDecoder {
  const splitters = { stdout: createLineSplitter(), stderr: createLineSplitter() };
  const header = new Uint8Array(HEADER_SIZE_BYTES);
  const headerView = new DataView(header.buffer);
  let receivedHeaderBytes = 0;
  let remainingPayloadBytes = hasTty ? Infinity : 0;
  let source: LogLine['source'] = 'stdout';

  function consumeHeader(bytes: Uint8Array): void {
    header.set(bytes, receivedHeaderBytes);
    receivedHeaderBytes += bytes.length;
    if (receivedHeaderBytes === HEADER_SIZE_BYTES) {
      source = headerView.getUint8(0) > STDOUT_STREAM_TYPE ? 'stderr' : 'stdout';
      remainingPayloadBytes = headerView.getUint32(PAYLOAD_SIZE_OFFSET);
      receivedHeaderBytes = 0;
    }
  }

  function consumePayload(bytes: Uint8Array): LogLine[] {
    remainingPayloadBytes -= bytes.length;
    return splitters[source].pushChunk(bytes).map((rawLine) => parseLogLine(rawLine, source));
  }

  return {
    pushChunk(chunk) {
      const lineLists: LogLine[][] = [];
      let offset = 0;
      while (offset < chunk.length) {
        const isInPayload = remainingPayloadBytes > 0;
        const expectedBytes = isInPayload ? remainingPayloadBytes : HEADER_SIZE_BYTES - receivedHeaderBytes;
        const bytes = chunk.subarray(offset, Math.min(offset + expectedBytes, chunk.length));
        if (isInPayload) {
          lineLists.push(consumePayload(bytes));
        } else {
          consumeHeader(bytes);
        }
        offset += bytes.length;
      }
      return lineLists.flat();
    },
    flushLines: () =>
      SOURCES.flatMap((lineSource) =>
        splitters[lineSource].flushLines().map((rawLine) => parseLogLine(rawLine, lineSource)),
      ),
  };
}
