import { type EngineEvent, type EngineState, type FakeContainer, isRunning, type LogEntry } from './engine-state';

const STREAM_TYPES = { stdout: 1, stderr: 2 };

export interface LogQuery {
  sources: LogEntry['source'][];
  hasTimestamps: boolean;
  shouldFollow: boolean;
  tailLineCount: number;
}

/** One frame of the multiplexed stream format. */
export function encodeFrame(source: LogEntry['source'], payload: Uint8Array): Uint8Array {
  const frame = new Uint8Array(8 + payload.length);
  frame[0] = STREAM_TYPES[source];
  new DataView(frame.buffer).setUint32(4, payload.length);
  frame.set(payload, 8);
  return frame;
}

function encodeEntry({ source, text, loggedAtMs }: LogEntry, hasTty: boolean, hasTimestamps: boolean): Uint8Array {
  const prefix = hasTimestamps ? new Date(loggedAtMs).toISOString().replace('Z', '000000Z ') : '';
  const payload = new TextEncoder().encode(prefix + text + (hasTty ? '\r\n' : '\n'));
  return hasTty ? payload : encodeFrame(source, payload);
}

/** A followed stream ends when the container exits. */
export function createLogStream(
  state: EngineState,
  container: FakeContainer,
  query: LogQuery,
): ReadableStream<Uint8Array> {
  const isSelected = (entry: LogEntry): boolean =>
    query.sources.includes(container.config.Tty ? 'stdout' : entry.source);
  let controller: ReadableStreamDefaultController<Uint8Array>;

  function writeEntry(entry: LogEntry): void {
    controller.enqueue(encodeEntry(entry, container.config.Tty, query.hasTimestamps));
  }

  function handleEvent(event: EngineEvent): void {
    if (event.container !== container) {
      return;
    }
    if (event.action === 'log' && isSelected(event.entry)) {
      writeEntry(event.entry);
    }
    if (event.action === 'die') {
      state.listeners.delete(handleEvent);
      controller.close();
    }
  }

  return new ReadableStream<Uint8Array>({
    start(streamController) {
      controller = streamController;
      const entries = container.logEntries.filter(isSelected);
      entries.slice(Math.max(0, entries.length - query.tailLineCount)).forEach(writeEntry);
      if (query.shouldFollow && isRunning(container)) {
        state.listeners.add(handleEvent);
      } else {
        controller.close();
      }
    },
    cancel() {
      state.listeners.delete(handleEvent);
    },
  });
}
