import { createNtfyTransport } from '@media-control/services/alerts/ntfy';
import type { PushTransport } from '@media-control/services/model/alerts';
import { getServiceDefinition, SERVICE_DEFINITIONS, type ServiceType } from '@media-control/services/registry';
import { createWebDavStore, type WebDavStore } from '@media-control/services/sync/webdav';
import { noop } from 'es-toolkit/function/noop';

import { createFakeNtfy } from '@test/fakes/fake-ntfy';
import { createFakeWebDav, WEBDAV_CREDENTIALS } from '@test/fakes/fake-webdav';
import { createFakeUnifi } from '@test/fakes/network/fake-unifi';

import { listAdapterCalls } from './adapter-calls';
import { type ClientCall, type ClientContext, createCall } from './client-call';
import { type CreateServer, SERVER_FACTORIES } from './healthy-servers';

export type ClientType = ServiceType | 'ntfy' | 'webdav';

/** A service's adapter, or other code that calls a user's server. */
export interface Client {
  name: string;
  type: ClientType;
  createServer: CreateServer;
  listCalls: (healthyContext: ClientContext) => ClientCall[] | Promise<ClientCall[]>;
}

export interface ServiceClient extends Client {
  type: ServiceType;
}

function createServiceClient(type: ServiceType): ServiceClient {
  return {
    name: type,
    type,
    createServer: SERVER_FACTORIES[type],
    listCalls: (healthyContext) => listAdapterCalls(getServiceDefinition(type), healthyContext),
  };
}

function connectNtfy({ transport, http }: ClientContext): PushTransport {
  return createNtfyTransport(transport, { url: http.baseUrl, topic: 'media' }, { title: 'Test', body: 'It works' });
}

function connectWebDav({ http }: ClientContext): WebDavStore {
  return createWebDavStore(http, WEBDAV_CREDENTIALS);
}

const NTFY_CALLS = [
  createCall('pushTransport.streamAlerts', (context, signal) =>
    connectNtfy(context).streamAlerts({ signal, onOpen: noop, onDeliveries: noop }),
  ),
  createCall('pushTransport.listAlerts', (context) => connectNtfy(context).listAlerts({})),
  // This calls `publishAlert`, which is also the companion's only request to ntfy.
  createCall('pushTransport.sendTestAlert', (context) => connectNtfy(context).sendTestAlert()),
];

const WEBDAV_CALLS = [
  createCall('syncStore.getBlob', (context) => connectWebDav(context).getBlob()),
  createCall('syncStore.putBlob', (context) => connectWebDav(context).putBlob({ text: 'blob' })),
  createCall('syncStore.checkConditionalWrites', (context) => connectWebDav(context).checkConditionalWrites('1')),
];

export const SERVICE_CLIENTS: ServiceClient[] = [
  ...SERVICE_DEFINITIONS.map(({ type }) => createServiceClient(type)),
  // A key uses another API than an account does.
  { ...createServiceClient('unifi'), name: 'unifi with an API key', createServer: createFakeUnifi },
];

export const CLIENTS: Client[] = [
  ...SERVICE_CLIENTS,
  { name: 'ntfy', type: 'ntfy', createServer: createFakeNtfy, listCalls: () => NTFY_CALLS },
  { name: 'webdav', type: 'webdav', createServer: createFakeWebDav, listCalls: () => WEBDAV_CALLS },
];
