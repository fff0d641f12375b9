import { delay } from 'es-toolkit/promise/delay';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import type { LogLine, LogStreamOptions } from '../../model/container-host';

const POLL_INTERVAL_MS = 2_000;
const POLL_LINE_COUNT = 500;

/** Several lines can share a millisecond, so those of the last known one are counted. */
export function selectNewLines(knownLines: LogLine[], lines: LogLine[]): LogLine[] {
  const lastKnownAtMs = knownLines.findLast((line) => line.loggedAtMs !== undefined)?.loggedAtMs ?? 0;
  const isAtLastKnownTime = ({ loggedAtMs = 0 }: LogLine): boolean => loggedAtMs === lastKnownAtMs;
  return [
    ...lines.filter(isAtLastKnownTime).slice(knownLines.filter(isAtLastKnownTime).length),
    ...lines.filter(({ loggedAtMs = 0 }) => loggedAtMs > lastKnownAtMs),
  ];
}

/** Implements `streamLogs` for a service that can only return the end of a log, oldest line first. */
export async function pollLogs(
  { tailLineCount, signal, onOpen, onLines }: LogStreamOptions,
  fetchLines: (lineCount: number) => Promise<LogLine[]>,
): Promise<void> {
  let knownLines: LogLine[] | undefined;
  while (!signal.aborted) {
    const lines = await fetchLines(knownLines ? POLL_LINE_COUNT : tailLineCount);
    if (!knownLines) {
      onOpen();
    }
    onLines(knownLines ? selectNewLines(knownLines, lines) : lines);
    knownLines = lines;
    await attemptAsync(() => delay(POLL_INTERVAL_MS, { signal }));
  }
}
