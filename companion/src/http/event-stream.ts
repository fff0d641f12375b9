import { HEARTBEAT_INTERVAL_MS } from '@media-control/companion-protocol/events';

// A client that falls this far behind is disconnected, so that it cannot exhaust the memory.
export const MAX_QUEUED_BYTES = 8 * 1024 * 1024;

const textEncoder = new TextEncoder();
const HEARTBEAT_CHUNK = textEncoder.encode(': heartbeat\n\n');

const RESPONSE_HEADERS = {
  'content-type': 'text/event-stream',
  'transfer-encoding': 'chunked',
  // Turns off nginx's response buffering.
  'x-accel-buffering': 'no',
};

export interface EventStream {
  response: Response;
  /** Aborts when the client disconnects or `close` is called. */
  signal: AbortSignal;
  /** Takes a result of `encodeEvent`, which several streams may share. */
  sendChunk: (chunk: Uint8Array) => void;
  close: () => void;
}

export function encodeEvent(event: { type: string }): Uint8Array {
  return textEncoder.encode(`data: ${JSON.stringify(event)}\n\n`);
}

/** Creates a response of server-sent events. */
export function createEventStream(): EventStream {
  const abortController = new AbortController();
  const { signal } = abortController;
  const heartbeatTimer = setInterval(() => sendChunk(HEARTBEAT_CHUNK), HEARTBEAT_INTERVAL_MS);
  let bodyController: ReadableStreamDefaultController<Uint8Array>;

  function stopSending(): void {
    clearInterval(heartbeatTimer);
    abortController.abort();
  }

  function closeStream(): void {
    if (!signal.aborted) {
      bodyController.close();
      stopSending();
    }
  }

  function sendChunk(chunk: Uint8Array): void {
    if (signal.aborted) {
      return;
    }
    bodyController.enqueue(chunk);
    if ((bodyController.desiredSize ?? 0) < 0) {
      closeStream();
    }
  }

  const body = new ReadableStream<Uint8Array>(
    {
      start(controller) {
        bodyController = controller;
        // Some proxies and clients hold the headers back until the first byte of the body.
        sendChunk(HEARTBEAT_CHUNK);
      },
      cancel: stopSending,
    },
    { highWaterMark: MAX_QUEUED_BYTES, size: (chunk) => chunk.byteLength },
  );

  return { response: new Response(body, { headers: RESPONSE_HEADERS }), signal, sendChunk, close: closeStream };
}
