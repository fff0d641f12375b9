interface Stoppable {
  stop: () => Promise<void>;
}

export interface ServerGroup {
  addServer: <Server extends Stoppable>(startingServer: Promise<Server>) => Promise<Server>;
  stopServers: () => Promise<void>;
}

/** Collects the servers that a test starts, so that one hook stops them even when the test fails. */
export function createServerGroup(): ServerGroup {
  const servers: Stoppable[] = [];

  return {
    addServer: async (startingServer) => {
      const server = await startingServer;
      servers.push(server);
      return server;
    },
    stopServers: async () => {
      // A later server can depend on an earlier one.
      for (const server of servers.splice(0).reverse()) {
        await server.stop();
      }
    },
  };
}
