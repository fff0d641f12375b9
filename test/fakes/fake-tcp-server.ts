import type { TcpRequest, TcpTransport } from '@media-control/services/http/tcp-transport';

interface FakeTcpPeer extends TcpRequest {
  /** What the client has written, in base64. */
  writes: string[];
  isPaused: boolean;
  isClosed: boolean;
}

/** Accepts connections to `hosts`, and sends `banner` on each. */
export function createFakeTcpServer(hosts: string[], banner = 'SSH-2.0-OpenSSH_9.2\r\n') {
  const peers: FakeTcpPeer[] = [];

  const tcpTransport: TcpTransport = async (request) => {
    if (!hosts.includes(request.host)) {
      throw new Error('Connection refused');
    }
    const peer: FakeTcpPeer = { ...request, writes: [], isPaused: false, isClosed: false };
    peers.push(peer);
    setTimeout(() => request.onData(btoa(banner)));
    return {
      write: (base64) => peer.writes.push(base64),
      pause: () => (peer.isPaused = true),
      resume: () => (peer.isPaused = false),
      close() {
        if (!peer.isClosed) {
          peer.isClosed = true;
          request.onClose();
        }
      },
    };
  };

  return { tcpTransport, peers };
}
