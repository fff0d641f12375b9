import { appendFileSync } from 'node:fs';

import type { TransportRequest } from '@media-control/services/http/http-transport';

/** Appends the exchange as one JSON line to the file that `TRAFFIC_LOG` names. Does nothing if it is unset. */
export async function logExchange(serviceType: string, request: TransportRequest, response: Response): Promise<void> {
  const logPath = process.env.TRAFFIC_LOG;
  if (!logPath) {
    return;
  }

  const { pathname, search } = new URL(request.url);
  const exchange = {
    service: serviceType,
    method: request.method,
    url: pathname + search,
    requestBody: parseJsonOrNull(request.body ?? ''),
    status: response.status,
    // A streamed body may never end.
    responseBody: response.headers.has('transfer-encoding') ? null : parseJsonOrNull(await response.clone().text()),
  };
  appendFileSync(logPath, `${JSON.stringify(exchange)}\n`);
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
