import type { HttpHeaders } from '@media-control/services/http/http-transport';
import type { Adapter } from '@media-control/services/model/service-definition';

import type { ConnectionSummary } from './routing/connection-summary';

/** Where an image view or a player reaches a service on its active route. */
export interface MediaEndpoint {
  baseUrl: string;
  headers: HttpHeaders;
  /** Whether a proxy in front of the service depends on `headers`. */
  hasProxyHeaders?: boolean;
  getImageAuthorization?: Adapter['getImageAuthorization'];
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
  handleNetworkChange(): void;
  /** Closes the sockets that the service's adapters keep between calls. */
  closeSockets(): void;
  stop(): void;
}
