import type { TcpConnection, TcpTransport } from '@media-control/services/http/tcp-transport';
import TcpSocket from 'react-native-tcp-socket';

export const nativeTcpTransport: TcpTransport = ({ host, port, timeoutMs, onData, onClose }) =>
  new Promise((resolve, reject) => {
    const socket = new TcpSocket.Socket();
    // On a socket that has ended, write throws, and on Android so do pause, resume and setNoDelay.
    let openSocket: typeof socket | undefined;

    function closeSocket(): void {
      socket.destroy();
      if (openSocket) {
        openSocket = undefined;
        onClose();
      }
    }

    function handleEnd(): void {
      closeSocket();
      reject(new Error(`The connection to port ${port} did not open`));
    }

    const connection: TcpConnection = {
      write: (base64) => openSocket?.write(base64, 'base64'),
      pause: () => openSocket?.pause(),
      resume: () => openSocket?.resume(),
      close: closeSocket,
    };

    socket.on('data', (chunk) => onData(chunk.toString('base64')));
    socket.on('end', handleEnd).on('error', handleEnd).on('close', handleEnd);
    socket.connect({ host, port, connectTimeout: timeoutMs }, () => {
      // Android can report the end of a connection before it reports the connection.
      if (!socket.destroyed) {
        openSocket = socket;
        socket.setNoDelay(true);
        resolve(connection);
      }
    });
  });
