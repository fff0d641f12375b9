import type { HttpHeaders } from '@media-control/services/http/http-transport';
import { type HlsConfig, type Loader, type LoaderCallbacks, type LoaderContext, LoadStats } from 'hls.js';

import { bridgeHttpTransport } from '../bridge-http-transport';

async function downloadResource(
  { url, responseType }: LoaderContext,
  headers: HttpHeaders,
  signal: AbortSignal,
): Promise<string | ArrayBuffer> {
  const { status, body } = await bridgeHttpTransport({ url, method: 'GET', headers, signal });
  if (status !== 200) {
    throw new Error(`Stream request answered with status ${status}`);
  }
  const response = new Response(body);
  return responseType === 'arraybuffer' ? response.arrayBuffer() : response.text();
}

/** Returns an hls.js loader class that sends every request through the bridge, with `headers`. */
export function createBridgeLoader(headers: HttpHeaders): HlsConfig['loader'] {
  return class BridgeLoader implements Loader<LoaderContext> {
    context: LoaderContext | null = null;
    stats = new LoadStats();
    private readonly controller = new AbortController();
    private reportAbort?: () => void;

    load(
      context: LoaderContext,
      _config: unknown,
      { onSuccess, onError, onAbort }: LoaderCallbacks<LoaderContext>,
    ): void {
      const { signal } = this.controller;
      this.context = context;
      this.reportAbort = () => onAbort?.(this.stats, context, null);
      downloadResource(context, headers, signal).then(
        (data) => onSuccess({ url: context.url, data }, this.stats, context, null),
        (error: unknown) => {
          if (!signal.aborted) {
            onError({ code: 0, text: String(error) }, context, null, this.stats);
          }
        },
      );
    }

    abort(): void {
      this.stats.aborted = true;
      this.destroy();
      this.reportAbort?.();
    }

    destroy(): void {
      this.controller.abort();
    }
  };
}
