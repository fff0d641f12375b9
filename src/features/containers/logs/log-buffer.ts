import type { LogLine } from '@media-control/services/model/container-host';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const MAX_LINE_COUNT = 5_000;
export const MAX_LINE_LENGTH = 4_000;
const PUBLISH_INTERVAL_MS = 200;

export interface BufferedLine extends LogLine {
  id: number;
}

export interface LogBuffer {
  /** `lines` is absent until a stream has opened, and changes at most once per `PUBLISH_INTERVAL_MS`. */
  store: StoreApi<{ lines?: BufferedLine[] }>;
  /** Call it whenever a stream opens. A reopened stream repeats earlier lines, which are then skipped. */
  beginStream: () => void;
  appendLines: (lines: LogLine[]) => void;
}

function truncateText(text: string): string {
  return text.length > MAX_LINE_LENGTH ? `${text.slice(0, MAX_LINE_LENGTH)}…` : text;
}

export function createLogBuffer(): LogBuffer {
  const store: LogBuffer['store'] = createStore(() => ({}));
  let lines: BufferedLine[] = [];
  let nextId = 0;
  let isPublishScheduled = false;
  /** The time of the last line before the stream opened, and how many lines with that time are yet to repeat. */
  let resumePosition = { loggedAtMs: 0, lineCount: 0 };

  function schedulePublish(): void {
    if (isPublishScheduled) {
      return;
    }
    isPublishScheduled = true;
    setTimeout(() => {
      isPublishScheduled = false;
      lines = lines.slice(-MAX_LINE_COUNT);
      store.setState({ lines: [...lines] });
    }, PUBLISH_INTERVAL_MS);
  }

  function appendLine({ text, source, loggedAtMs }: LogLine): void {
    if (loggedAtMs === resumePosition.loggedAtMs && resumePosition.lineCount > 0) {
      resumePosition.lineCount -= 1;
    } else if (loggedAtMs === undefined || loggedAtMs >= resumePosition.loggedAtMs) {
      lines.push({ id: nextId, text: truncateText(text), source, loggedAtMs });
      nextId += 1;
      schedulePublish();
    }
  }

  return {
    store,
    beginStream() {
      const loggedAtMs = lines.at(-1)?.loggedAtMs;
      if (loggedAtMs === undefined) {
        // Without a timestamp the repeated lines cannot be recognised, so they replace the buffer.
        lines = [];
        schedulePublish();
      }
      resumePosition = {
        loggedAtMs: loggedAtMs ?? 0,
        lineCount: lines.filter((line) => line.loggedAtMs === loggedAtMs).length,
      };
    },
    appendLines: (newLines) => newLines.forEach(appendLine),
  };
}
