import { createSocketTransport } from '@media-control/services/http/socket-transport';
import { WebSocket } from 'ws';

export const nodeSocketTransport = createSocketTransport((url, headers) => new WebSocket(url, { headers }));
