import type { TcpTransport } from '@media-control/services/http/tcp-transport';

import { getBridgePort, type TcpCommand, type TcpTarget } from '../../bridge/bridge-protocol';

export const bridgeTcpTransport: TcpTransport = ({ host, port, timeoutMs, onData, onClose }) =>
  new Promise((resolve, reject) => {
    const target = encodeURIComponent(JSON.stringify({ host, port, timeoutMs } satisfies TcpTarget));
    const socket = new WebSocket(`ws://tcp.localhost:${getBridgePort(Number(location.port))}/tcp?target=${target}`);

    function sendCommand(command: TcpCommand): void {
      if (socket.readyState === WebSocket.OPEN) {
        socket.send(JSON.stringify(command));
      }
    }

    socket.onmessage = ({ data }: MessageEvent<string>) => onData(data);
    socket.onclose = () => reject(new Error(`The bridge could not connect to port ${port}`));
    socket.onopen = () => {
      socket.onclose = onClose;
      resolve({
        write: (base64) => sendCommand({ type: 'write', base64 }),
        pause: () => sendCommand({ type: 'pause' }),
        resume: () => sendCommand({ type: 'resume' }),
        close: () => socket.close(),
      });
    };
  });
