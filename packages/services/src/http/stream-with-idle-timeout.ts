import { debounce } from 'es-toolkit/function/debounce';

import type { HttpClient, StreamHandlers } from './http-client';
import type { HttpRequest } from './http-request';
import { ServiceError } from './service-error';

/** For a stream with heartbeats. A connection that a router has dropped ends in silence, not in an error. */
export async function streamWithIdleTimeout(
  http: Pick<HttpClient, 'streamBody'>,
  request: HttpRequest & StreamHandlers,
  idleTimeoutMs: number,
): Promise<void> {
  if (request.signal.aborted) {
    return;
  }
  const abortController = new AbortController();
  let failure: ServiceError | undefined;
  const abortStream = (): void => abortController.abort();
  const restartTimer = debounce(() => {
    failure = new ServiceError('timeout', `The stream sent nothing for ${idleTimeoutMs} ms`);
    abortStream();
  }, idleTimeoutMs);

  function onChunk(chunk: Uint8Array): void {
    restartTimer();
    request.onChunk(chunk);
  }

  request.signal.addEventListener('abort', abortStream);
  restartTimer();
  try {
    await http.streamBody({ ...request, signal: abortController.signal, onChunk });
  } finally {
    restartTimer.cancel();
    request.signal.removeEventListener('abort', abortStream);
  }
  if (failure) {
    throw failure;
  }
}
