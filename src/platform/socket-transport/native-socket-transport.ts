import type { HttpHeaders } from '@media-control/services/http/http-transport';
import { createSocketTransport } from '@media-control/services/http/socket-transport';

/** React Native's constructor has a third parameter, which the standard typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: string | undefined,
  options: { headers: HttpHeaders },
) => WebSocket;

export const nativeSocketTransport = createSocketTransport((url, headers, subprotocol) => {
  const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
  return new NativeWebSocket(url, subprotocol, { headers });
});
