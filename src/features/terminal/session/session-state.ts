import type { RemoteShell } from '@media-control/services/model/remote-shell';
import type { Challenge, EndReason, HostKey, Modifiers } from '@media-control/terminal/protocol';

export type DisconnectReason = EndReason | 'closedByUser' | 'unreachable' | 'storageFailed';

/** How a connection ended. */
export type Disconnection =
  | { status: 'disconnected'; reason: DisconnectReason; wasConnected: boolean }
  | { status: 'hostKeyChanged'; pinnedKey: HostKey; changedKey: HostKey };

export type ShellState =
  /** A connection is to start as soon as the service has a route. */
  | { status: 'waiting' }
  | { status: 'connecting' }
  | { status: 'hostKeyUnknown'; hostKey: HostKey }
  | { status: 'challenged'; challenge: Challenge }
  | { status: 'connected'; kind: RemoteShell['kind'] }
  | Disconnection;

export interface SessionState {
  shell: ShellState;
  isPageReady: boolean;
  /** The sticky modifiers, which apply to the next key. */
  modifiers: Modifiers;
  hasSelection: boolean;
}
