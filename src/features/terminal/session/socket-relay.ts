import type { TcpConnection } from '@media-control/services/http/tcp-transport';
import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { AppMessage } from '@media-control/terminal/protocol';

/** In base64 characters that the page has been sent but has not processed. */
export const PAUSE_THRESHOLD_CHARACTERS = 512 * 1024;
const RESUME_THRESHOLD_CHARACTERS = PAUSE_THRESHOLD_CHARACTERS / 2;

export type PostToPage = (message: AppMessage) => void;

export interface SocketRelay {
  open(remoteShell: RemoteShell): Promise<void>;
  write(base64: string): void;
  acknowledgeData(length: number): void;
  /** May be called at any time. The page receives nothing from this relay afterwards. */
  close(): void;
}

/** Connects the page to one socket, and stops reading from the socket while the page is behind. */
export function createSocketRelay(postToPage: PostToPage): SocketRelay {
  let connection: TcpConnection | undefined;
  let status: 'opening' | 'flowing' | 'paused' | 'closed' = 'opening';
  let pendingLength = 0;
  // Android reads the socket before it reports the connection, and the page ignores data before `socketOpened`.
  const earlyChunks: string[] = [];

  function forwardData(base64: string): void {
    if (status === 'closed') {
      return;
    }
    if (status === 'opening') {
      earlyChunks.push(base64);
      return;
    }
    pendingLength += base64.length;
    postToPage({ type: 'socketData', base64 });
    if (status === 'flowing' && pendingLength > PAUSE_THRESHOLD_CHARACTERS) {
      status = 'paused';
      connection?.pause();
    }
  }

  function acknowledgeData(length: number): void {
    pendingLength -= length;
    if (status === 'paused' && pendingLength <= RESUME_THRESHOLD_CHARACTERS) {
      status = 'flowing';
      connection?.resume();
    }
  }

  function closeSocket(): void {
    if (status !== 'closed') {
      status = 'closed';
      postToPage({ type: 'socketClosed' });
      connection?.close();
    }
  }

  async function openSocket(remoteShell: RemoteShell): Promise<void> {
    connection = await remoteShell.openConnection({ onData: forwardData, onClose: closeSocket });
    if (status === 'closed') {
      connection.close();
      return;
    }
    status = 'flowing';
    postToPage({ type: 'socketOpened', protocol: remoteShell.kind === 'ssh' ? 'ssh' : 'plain' });
    earlyChunks.splice(0).forEach(forwardData);
  }

  return { open: openSocket, acknowledgeData, close: closeSocket, write: (base64) => connection?.write(base64) };
}
