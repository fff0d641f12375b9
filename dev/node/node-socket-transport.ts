import { createSocketTransport } from '@media-control/services/http/socket-transport';
import { WebSocket } from 'ws';

export const nodeSocketTransport = createSocketTransport(
  (url, headers, subprotocol) => new WebSocket(url, subprotocol, { headers }),
);
