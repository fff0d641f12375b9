import type { Adapter } from '@media-control/services/model/service-definition';
import { noop } from 'es-toolkit/function/noop';

import type { Connection, ConnectionSnapshot } from './connection';

const SAMPLE_SNAPSHOT: ConnectionSnapshot = {
  summary: { status: 'ok', activeRoute: 'local', lastOkAtMs: null, needsNetworkConfirmation: false },
};

/** A sample service is in memory, so it is always connected. */
export function createSampleConnection(adapter: Adapter): Connection {
  return {
    getSnapshot: () => SAMPLE_SNAPSHOT,
    runWithAdapter: (work) => work(adapter),
    requestCheck: noop,
    retryRefusedRoutes: noop,
    handleNetworkChange: noop,
    closeSockets: noop,
    stop: noop,
  };
}
