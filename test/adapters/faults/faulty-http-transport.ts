import type { HttpTransport, TransportRequest } from '@media-control/services/http/http-transport';
import { MAX_RESPONSE_BYTES } from '@media-control/services/http/response-body';
import { MAX_LINE_LENGTH } from '@media-control/services/parsing/line-splitter';

import type { FaultInjector } from './fault-injector';
import type { Fault } from './faults';

/** Each exceeds one of the client's limits at once, so that a flood costs little CPU time. */
const OVERSIZED_LINE = Buffer.alloc(MAX_LINE_LENGTH + 1, ' ');
const OVERSIZED_BODY = Buffer.alloc(MAX_RESPONSE_BYTES);

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
  });
}

export function createFaultyHttpTransport(transport: HttpTransport, injector: FaultInjector): HttpTransport {
  async function endConnection(request: TransportRequest, ending: Fault['ending']): Promise<void> {
    if (ending === 'stall') {
      await rejectOnAbort(request.signal);
    }
    injector.openConnections.delete(request);
    if (ending === 'reset') {
      throw new TypeError('The connection was reset');
    }
  }

  function createBody(request: TransportRequest, text: string, ending: Fault['ending']): ReadableStream<Uint8Array> {
    // A flood that no limit stops still ends, so that the suite reports it instead of running out of memory.
    const chunks = [Buffer.from(text), ...(ending === 'flood' ? [OVERSIZED_LINE, OVERSIZED_BODY, OVERSIZED_BODY] : [])];
    let sizeBytes = 0;

    async function enqueueNextChunk(controller: ReadableStreamDefaultController<Uint8Array>): Promise<void> {
      request.signal.throwIfAborted();
      const chunk = chunks.shift();
      if (chunk) {
        sizeBytes += chunk.byteLength;
        injector.maxBodySizeBytes = Math.max(injector.maxBodySizeBytes, sizeBytes);
        controller.enqueue(chunk);
      } else {
        await endConnection(request, ending);
        controller.close();
      }
    }
    return new ReadableStream({ pull: enqueueNextChunk }, { highWaterMark: 0 });
  }

  return async (request) => {
    request.signal.throwIfAborted();
    const fault = injector.startExchange('http', `${request.method} ${new URL(request.url).pathname}`);
    if (!fault) {
      injector.pendingResponseCount += 1;
      return transport(request).finally(() => {
        injector.pendingResponseCount -= 1;
      });
    }

    injector.openConnections.add(request);
    request.signal.addEventListener('abort', () => injector.openConnections.delete(request));
    if (!fault.response) {
      await endConnection(request, fault.ending);
      throw new TypeError('The connection was closed without a response');
    }
    const { status, contentType, text } = fault.response;
    const headers = new Headers({ 'content-type': contentType });
    return { status, headers, body: createBody(request, text, fault.ending) };
  };
}
