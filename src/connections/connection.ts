import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { Adapter } from '@media-control/services/model/service-definition';

import type { ConnectionSummary } from './routing/connection-summary';
import type { StreamProxyEndpoint } from './stream-proxy';

/** Where an image view or a player reaches a service on its active route. */
export interface MediaEndpoint {
  baseUrl: string;
  headers: HttpHeaders;
  getImageAuthorization?: Adapter['getImageAuthorization'];
  /** Set for a media server with proxy headers, which a player must not receive. */
  streamProxy?: StreamProxyEndpoint;
}

export interface ConnectionSnapshot {
  summary: ConnectionSummary;
  mediaEndpoint?: MediaEndpoint;
}

/** The live link to one service. */
export interface Connection {
  getSnapshot(): ConnectionSnapshot;
  /** Waits for a route, then calls `work` once. Rejects without a request when no route can be used. */
  runWithAdapter<Result>(work: (adapter: Adapter) => Promise<Result>): Promise<Result>;
  requestCheck(): void;
  /** Sends a refused credential once more. Servers ban for repeating it, so only a user's action calls this. */
  retryRefusedRoutes(): void;
  handleNetworkChange(): void;
  /** Closes the sockets that the service's adapters keep between calls. */
  closeSockets(): void;
  stop(): void;
}
