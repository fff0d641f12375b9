import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { delay } from 'es-toolkit/promise/delay';
import { Mutex } from 'es-toolkit/promise/mutex';

import { ServiceError } from '../../http/service-error';
import type { AdapterContext } from '../../model/service-definition';
import type { Entity, HomeSnapshot, HomeStreamHandlers, SmartHome } from '../../model/smart-home';
import { type CommandChannel, parsePayload, REPLY_TIMEOUT_MS } from './command-channel';
import { mapCommand, mapEntity } from './mapping';
import { mergeStateEvent, type RawState } from './merge-states';
import { fetchRegistry } from './registry';
import { stateEventSchema } from './schemas';
import { runSocketSession } from './socket-session';

export const HEARTBEAT_INTERVAL_MS = 15_000;
/** Covers the registry and then the states. */
const SNAPSHOT_TIMEOUT_MS = 2 * REPLY_TIMEOUT_MS;
const REGISTRY_EVENT_TYPES = ['area_registry_updated', 'device_registry_updated', 'entity_registry_updated'];

/** Reports a snapshot and then each change. Returns a function that reads the registry again for a new snapshot. */
async function subscribeToEntities(
  channel: CommandChannel,
  { onSnapshot, onChanges }: Omit<HomeStreamHandlers, 'signal'>,
): Promise<() => Promise<void>> {
  const states = new Map<string, RawState>();
  let registry = await fetchRegistry(channel);
  let hasSnapshot = false;

  function mapEntities(entityIds: string[]): Entity[] {
    return entityIds.flatMap((entityId) => {
      const rawState = states.get(entityId);
      return (rawState && mapEntity(entityId, rawState, registry)) ?? [];
    });
  }

  function reportSnapshot(): void {
    hasSnapshot = true;
    onSnapshot({ rooms: registry.rooms, entities: mapEntities([...states.keys()]) });
  }

  await channel.subscribe({ type: 'subscribe_entities' }, (payload) => {
    const event = parsePayload(stateEventSchema, payload, 'subscribe_entities');
    const changedIds = mergeStateEvent(states, event);
    if (hasSnapshot) {
      onChanges({ entities: mapEntities(changedIds), removedIds: event.r ?? [] });
    } else {
      reportSnapshot();
    }
  });

  return async () => {
    registry = await fetchRegistry(channel);
    reportSnapshot();
  };
}

/** Runs until `signal` aborts or a heartbeat fails, as on a socket that a change of network has left half open. */
async function followChanges(channel: CommandChannel, handlers: HomeStreamHandlers): Promise<void> {
  const reloadRegistry = await subscribeToEntities(channel, handlers);
  const receivedEventTypes = new Set<string>();
  await Promise.all(
    REGISTRY_EVENT_TYPES.map((eventType) =>
      channel.subscribe({ type: 'subscribe_events', event_type: eventType }, () => receivedEventTypes.add(eventType)),
    ),
  );

  while (!handlers.signal.aborted) {
    await delay(HEARTBEAT_INTERVAL_MS, { signal: handlers.signal });
    await channel.sendCommand({ type: 'ping' });
    // Registry events come in bursts, so one reload covers all those of an interval.
    if (receivedEventTypes.size > 0) {
      receivedEventTypes.clear();
      await reloadRegistry();
    }
  }
}

/** The states follow the reply to the subscription, so the command's own timeout does not cover them. */
function fetchSnapshot(channel: CommandChannel, signal: AbortSignal): Promise<HomeSnapshot> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new ServiceError('timeout', `The entity states did not arrive within ${SNAPSHOT_TIMEOUT_MS} ms`));
    }, SNAPSHOT_TIMEOUT_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
    subscribeToEntities(channel, { onSnapshot: resolve, onChanges: noop }).catch(reject);
  });
}

export function createSmartHome(context: AdapterContext): SmartHome {
  const sendOrder = new Mutex();

  return {
    getSnapshot: () => runSocketSession(context, fetchSnapshot),

    async streamChanges(handlers) {
      try {
        await runSocketSession(
          context,
          (channel, signal) => followChanges(channel, { ...handlers, signal }),
          handlers.signal,
        );
      } catch (error) {
        if (!handlers.signal.aborted) {
          throw error;
        }
      }
    },

    // A command has its own socket, so that its result does not depend on the screen's stream staying open.
    // It waits until the previous one is sent, but not for its reply: "stop" must not wait for "open" to finish.
    async sendCommand({ entityId, command }) {
      await sendOrder.acquire();
      const releaseNextCommand = once(() => sendOrder.release());
      await runSocketSession(context, (channel) => {
        const reply = channel.sendCommand(mapCommand(entityId, command));
        releaseNextCommand();
        return reply;
      }).finally(releaseNextCommand);
    },
  };
}
