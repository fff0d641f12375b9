import type { TcpConnection, TcpHandlers } from '../http/tcp-transport';

export interface RemoteShell {
  /** What a connection carries: SSH, or the input and output of a script that imitates a shell. */
  kind: 'ssh' | 'scripted';
  openConnection(handlers: TcpHandlers): Promise<TcpConnection>;
}
