import type { SocketTransport } from '@media-control/services/http/socket-transport';
import { once } from 'es-toolkit/function/once';
import { Hono } from 'hono';
import { z } from 'zod';

const TOKEN = 'fake-long-lived-token';
const VERSION = '2026.10.1';

const clientMessageSchema = z.looseObject({
  type: z.string(),
  id: z.number().default(0),
  event_type: z.string().optional(),
});
type ClientMessage = z.infer<typeof clientMessageSchema>;

export interface FakeHome {
  /** By entity id, in the compressed form of `subscribe_entities`. */
  states: Record<string, { s: string; a: Record<string, unknown> }>;
  areas: object[];
  devices: object[];
  entities: object[];
  /** The error code with which `call_service` fails. */
  serviceErrorCode?: string;
  isResponding: boolean;
}

interface Connection {
  sendMessage: (message: object) => void;
  close: () => void;
  /** By event type; that of `subscribe_entities` is "entities". */
  subscriptionIds: Map<string, number>;
  isAuthenticated: boolean;
  lastId: number;
}

/** Home Assistant's WebSocket API, in process. A service call is recorded and changes no state. */
export function createFakeHomeAssistant(overrides: Partial<FakeHome> = {}) {
  const home: FakeHome = { states: {}, areas: [], devices: [], entities: [], isResponding: true, ...overrides };
  const connections = new Set<Connection>();
  const serviceCalls: ClientMessage[] = [];
  const app = new Hono();
  app.get('/manifest.json', () => Response.json({ name: 'Home Assistant', short_name: 'Home Assistant' }));

  function authenticateConnection(connection: Connection, message: ClientMessage): void {
    connection.isAuthenticated = message.type === 'auth' && message.access_token === TOKEN;
    connection.sendMessage({ type: connection.isAuthenticated ? 'auth_ok' : 'auth_invalid' });
    if (!connection.isAuthenticated) {
      connection.close();
    }
  }

  function createReplies(connection: Connection, message: ClientMessage): object[] {
    const createSuccess = (result: unknown = null) => ({ type: 'result', success: true, result });
    const createFailure = (code: string) => ({ type: 'result', success: false, error: { code, message: code } });
    if (message.id <= connection.lastId) {
      return [createFailure('id_reuse')];
    }
    connection.lastId = message.id;

    switch (message.type) {
      case 'ping':
        return [{ type: 'pong' }];
      case 'subscribe_entities':
        connection.subscriptionIds.set('entities', message.id);
        return [createSuccess(), { type: 'event', event: { a: home.states } }];
      case 'subscribe_events':
        connection.subscriptionIds.set(String(message.event_type), message.id);
        return [createSuccess()];
      case 'call_service':
        serviceCalls.push(message);
        return [home.serviceErrorCode ? createFailure(home.serviceErrorCode) : createSuccess({ context: {} })];
      default: {
        const result = getReadResults()[message.type];
        return [result ? createSuccess(result) : createFailure('unknown_command')];
      }
    }
  }

  function getReadResults(): Record<string, object> {
    return {
      get_config: { version: VERSION, unit_system: { temperature: '°C' } },
      'config/area_registry/list': home.areas,
      'config/device_registry/list': home.devices,
      'config/entity_registry/list_for_display': {
        entity_categories: { 0: 'config', 1: 'diagnostic' },
        entities: home.entities,
      },
    };
  }

  function handleMessage(connection: Connection, message: ClientMessage): void {
    if (!connection.isAuthenticated) {
      authenticateConnection(connection, message);
    } else if (home.isResponding) {
      createReplies(connection, message).forEach((reply) => connection.sendMessage({ ...reply, id: message.id }));
    }
  }

  const socketTransport: SocketTransport = async ({ url, signal, onMessage, onClose }) => {
    if (new URL(url).pathname !== '/api/websocket') {
      throw new Error(`No WebSocket at url ${url}`);
    }
    const socket = { send: (text: string) => handleMessage(connection, clientMessageSchema.parse(JSON.parse(text))) };
    const connection: Connection = {
      sendMessage: (message) => void Promise.resolve(JSON.stringify(message)).then((text) => onMessage(text, socket)),
      close: once(() => {
        connections.delete(connection);
        void Promise.resolve().then(onClose);
      }),
      subscriptionIds: new Map(),
      isAuthenticated: false,
      lastId: 0,
    };
    connections.add(connection);
    signal.addEventListener('abort', connection.close);
    connection.sendMessage({ type: 'auth_required', ha_version: VERSION });
    return socket;
  };

  function sendEvent(subscription: string, event: object): void {
    for (const { subscriptionIds, sendMessage } of connections) {
      if (subscriptionIds.has(subscription)) {
        sendMessage({ id: subscriptionIds.get(subscription), type: 'event', event });
      }
    }
  }

  return {
    app,
    socketTransport,
    credentials: { token: TOKEN },
    home,
    serviceCalls,
    sendEvent,
    reportState: (entityId: string, state: string) =>
      sendEvent('entities', { c: { [entityId]: { '+': { s: state } } } }),
    countConnections: () => connections.size,
    closeConnections: () => connections.forEach(({ close }) => close()),
  };
}

/** `entityCount` switches that are off, from `switch.plug_0000`, named "Plug 0000". */
export function createSwitchStates(entityCount: number): FakeHome['states'] {
  const numbers = Array.from({ length: entityCount }, (_, index) => String(index).padStart(4, '0'));
  return Object.fromEntries(
    numbers.map((number) => [`switch.plug_${number}`, { s: 'off', a: { friendly_name: `Plug ${number}` } }]),
  );
}
