import { ServiceError } from '@media-control/services/http/service-error';
import type { Adapter } from '@media-control/services/model/service-definition';
import { difference } from 'es-toolkit/array/difference';

import type { Service } from '@/database/schema/services';
import { createSampleAdapters } from '@/sample/sample-adapters';

import type { Connection, ConnectionSnapshot } from './connection';
import { openServiceConnection, type ServiceConnectionContext } from './open-service-connection';
import { createSampleConnection } from './sample-connection';
import { isSampleService } from './sample-profile';
import { stopUnusedProxies } from './tls-transport';

/** The connections of the active profile's services. */
export interface ConnectionPool {
  /** Opens a connection for each new or edited service, keeps those of unchanged ones and stops the rest. */
  setServices(services: Service[]): Promise<void>;
  getConnection(serviceId: string): Connection;
  checkConnections(): void;
  handleNetworkChange(): void;
  closeSockets(): void;
  stopConnections(): void;
  getSnapshots(): Record<string, ConnectionSnapshot>;
}

interface PoolEntry {
  service: Service;
  connection: Connection;
}

interface PoolContext extends Omit<ServiceConnectionContext, 'listServices'> {
  getMemberName: () => string | undefined;
}

export function createConnectionPool(
  { getMemberName, ...context }: PoolContext,
  onConnectionChange: (serviceId: string) => void,
): ConnectionPool {
  let entries: PoolEntry[] = [];
  let sampleAdapters: Map<string, Adapter> | undefined;
  const connectionContext = { ...context, listServices: () => entries.map(({ service }) => service) };
  const listConnections = (): Connection[] => entries.map(({ connection }) => connection);

  async function setServices(services: Service[]): Promise<void> {
    // The sample adapters share one state, which lasts for as long as any of them is connected.
    sampleAdapters = services.some(isSampleService)
      ? (sampleAdapters ?? createSampleAdapters({ getNowMs: () => Date.now(), getMemberName }))
      : undefined;

    async function getOrOpenConnection(service: Service): Promise<Connection> {
      // Every save gives a service a new secretRef.
      const unchangedEntry = entries.find((entry) => entry.service.secretRef === service.secretRef);
      if (unchangedEntry) {
        return unchangedEntry.connection;
      }
      const sampleAdapter = sampleAdapters?.get(service.id);
      return sampleAdapter
        ? createSampleConnection(sampleAdapter)
        : openServiceConnection(connectionContext, service, () => onConnectionChange(service.id));
    }

    const previousServices = connectionContext.listServices();
    const previousConnections = listConnections();
    entries = await Promise.all(
      services.map(async (service) => ({ service, connection: await getOrOpenConnection(service) })),
    );
    difference(previousConnections, listConnections()).forEach((connection) => connection.stop());
    difference(listConnections(), previousConnections).forEach((connection) => connection.requestCheck());
    await stopUnusedProxies(context.platform.pinnedTls, previousServices, services);
  }

  return {
    setServices,
    checkConnections: () => listConnections().forEach((connection) => connection.requestCheck()),
    handleNetworkChange: () => listConnections().forEach((connection) => connection.handleNetworkChange()),
    closeSockets: () => listConnections().forEach((connection) => connection.closeSockets()),
    stopConnections: () => listConnections().forEach((connection) => connection.stop()),
    getConnection(serviceId) {
      const entry = entries.find(({ service }) => service.id === serviceId);
      if (!entry) {
        throw new ServiceError('unreachable', `Service ${serviceId} is not in the active profile`);
      }
      return entry.connection;
    },
    getSnapshots: () =>
      Object.fromEntries(entries.map(({ service, connection }) => [service.id, connection.getSnapshot()])),
  };
}
