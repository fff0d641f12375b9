import type { HttpTransport } from '@media-control/services/http/http-transport';
import type { AdapterContext } from '@media-control/services/model/service-definition';

/** What a client is created from. Every run of a call gets a new one. */
export interface ClientContext extends AdapterContext {
  transport: HttpTransport;
}

/** `signal` ends a stream. */
type PerformCall = (context: ClientContext, signal: AbortSignal) => unknown;

export interface ClientCall {
  /** Such as "downloadClient.pauseDownload". */
  name: string;
  /** Looks up the call's argument on a healthy server. */
  prepareCall: (healthyContext: ClientContext) => Promise<PerformCall>;
}

/** For a call whose argument does not depend on the server's data. */
export function createCall(name: string, performCall: PerformCall): ClientCall {
  return { name, prepareCall: async () => performCall };
}
