import type { HttpTransport } from '@media-control/services/http/http-transport';

import { RESPONSE_HEAD_HEADER, responseHeadSchema } from '../../bridge/bridge-protocol';
import { callBridge } from './call-bridge';

export const bridgeHttpTransport: HttpTransport = async ({ signal, ...request }) => {
  const response = await callBridge('/http', request, signal);
  const { status, headers } = responseHeadSchema.parse(JSON.parse(response.headers.get(RESPONSE_HEAD_HEADER) ?? ''));
  return { status, headers: new Headers(headers), body: response.body };
};
