import type { Fault } from './faults';

export type Protocol = 'http' | 'socket';

/** The state that the faulty transports of one adapter share. An exchange is a request, a handshake or a message. */
export interface FaultInjector {
  /** Describes each exchange so far, in order. */
  exchanges: { protocol: Protocol; label: string }[];
  /** The requests and sockets that neither side has ended. */
  openConnections: Set<object>;
  /** The responses that the healthy server has not sent yet. */
  pendingResponseCount: number;
  /** The size of the longest faulty body that the client has read. */
  maxBodySizeBytes: number;
  /** Records an exchange. Returns its fault, or undefined when the server answers it normally. */
  startExchange(protocol: Protocol, label: string): Fault | undefined;
}

/** Applies `fault` to every exchange from `startIndex` on. */
export function createFaultInjector(fault?: Fault, startIndex = 0): FaultInjector {
  const exchanges: FaultInjector['exchanges'] = [];
  return {
    exchanges,
    openConnections: new Set(),
    pendingResponseCount: 0,
    maxBodySizeBytes: 0,
    startExchange(protocol, label) {
      exchanges.push({ protocol, label });
      return exchanges.length > startIndex ? fault : undefined;
    },
  };
}
