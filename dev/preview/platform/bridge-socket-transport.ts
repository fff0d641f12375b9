import { createSocketTransport } from '@media-control/services/http/socket-transport';

import { getBridgePort, type SocketTarget } from '../../bridge/bridge-protocol';

export const bridgeSocketTransport = createSocketTransport((url, headers, subprotocol) => {
  const target = encodeURIComponent(JSON.stringify({ url, headers, subprotocol } satisfies SocketTarget));
  return new WebSocket(`ws://localhost:${getBridgePort(Number(location.port))}/websocket?target=${target}`);
});
