import { focusManager } from '@tanstack/react-query';

import { refreshEntitlement } from './entitlement';
import type { Runtime } from './runtime';

const CHECK_INTERVAL_MS = 60_000;

/** Checks the connections on a change of network, on foreground and once a minute. Returns the function that ends this. */
export function startDeviceMonitoring(runtime: Runtime): () => void {
  const { platform, connections, networkTrust, requestGate, store } = runtime;
  const { foregroundMonitor, networkMonitor } = platform;

  function checkConnectionsInForeground(): void {
    if (foregroundMonitor.isInForeground()) {
      connections.checkConnections();
    }
  }

  function handleNetworkChange(): void {
    networkTrust.revokeUnnamedNetworkTrust();
    connections.handleNetworkChange();
    checkConnectionsInForeground();
  }

  const checkTimer = setInterval(checkConnectionsInForeground, CHECK_INTERVAL_MS);
  const unsubscribeFromNetwork = networkMonitor.subscribeToNetwork(handleNetworkChange);
  const unsubscribeFromForeground = foregroundMonitor.subscribeToForeground((isInForeground) => {
    if (isInForeground) {
      // A suspended app receives no network events, so the routes are dropped before the queries refetch.
      handleNetworkChange();
      requestGate.rejectWithheldRequests();
      store.setState({ openedAtMs: Date.now() });
      void refreshEntitlement(runtime);
    } else {
      connections.closeSockets();
    }
    store.setState({ isInForeground });
    focusManager.setFocused(isInForeground);
  });
  focusManager.setFocused(foregroundMonitor.isInForeground());

  return () => {
    clearInterval(checkTimer);
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
  };
}
