import type { LogLine } from '@media-control/services/model/container-host';
import { range } from 'es-toolkit/math/range';

const LINE_INTERVAL_MS = 1_700;
const INFO = '\u001B[32mINF\u001B[0m';
const DEBUG = '\u001B[36mDBG\u001B[0m';
const WARNING = '\u001B[33mWRN\u001B[0m';
const ERROR = '\u001B[1;31mERR\u001B[0m';

const ROUTINE_MESSAGES: ((amount: number) => string)[] = [
  (amount) => `${INFO} GET /health 200 \u001B[2m${amount % 9} ms\u001B[0m`,
  (amount) => `${INFO} Scan finished: ${amount} items`,
  (amount) => `${DEBUG} Cache holds ${amount * 14} entries`,
  (amount) => `${INFO} GET /api/status 200 \u001B[2m${amount} ms\u001B[0m`,
  (amount) => `${INFO} Client 192.168.1.${amount} connected`,
  () => `${DEBUG} Database checkpoint complete`,
  (amount) => `${WARNING} Slow response from /api/items?limit=500 after ${amount * 31} ms`,
  () => `${INFO} Scheduled task started`,
  (amount) => `${INFO} POST /api/events 204 \u001B[2m${amount} ms\u001B[0m`,
  (amount) => `${DEBUG} Removed ${amount} expired sessions`,
  () => `${ERROR} Metadata request timed out, retrying in 30 s`,
  (amount) => `${INFO} Client 192.168.1.${amount} left`,
  () => `${INFO} Scheduled task finished`,
];

export interface ContainerRun {
  startedAtMs: number;
  exit?: { exitedAtMs: number; exitCode: number; isOutOfMemory?: boolean };
}

function createLine(text: string, loggedAtMs: number): LogLine {
  return { text, loggedAtMs, source: 'stdout' };
}

function createRoutineLine(intervalIndex: number): LogLine {
  const formatMessage = ROUTINE_MESSAGES[(intervalIndex + Math.floor(intervalIndex / 5) * 3) % ROUTINE_MESSAGES.length];
  return createLine(formatMessage?.(12 + ((intervalIndex * 37) % 83)) ?? '', intervalIndex * LINE_INTERVAL_MS);
}

/** Derives the last `lineCount` lines of a run from the clock. */
export function listLogLines({ startedAtMs, exit }: ContainerRun, nowMs: number, lineCount: number): LogLine[] {
  const endIndex = Math.floor((exit?.exitedAtMs ?? nowMs) / LINE_INTERVAL_MS) + 1;
  const startIndex = Math.max(Math.floor(startedAtMs / LINE_INTERVAL_MS) + 1, endIndex - lineCount);
  const exitText = exit?.isOutOfMemory ? `${ERROR} Out of memory loading a model` : `${INFO} Shutting down`;
  return [
    createLine(`${INFO} Starting up`, startedAtMs),
    createLine(`${INFO} Ready for connections`, startedAtMs),
    ...range(startIndex, endIndex).map(createRoutineLine),
    ...(exit ? [createLine(exitText, exit.exitedAtMs)] : []),
  ].slice(-lineCount);
}
