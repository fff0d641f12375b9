import { delay } from 'es-toolkit/promise/delay';
import { attempt } from 'es-toolkit/util/attempt';
import { attemptAsync } from 'es-toolkit/util/attemptAsync';

import { ServiceError } from '../../http/service-error';
import type { Socket } from '../../http/socket-transport';
import type { ContainerReference, ContainerStats } from '../../model/container-host';
import type { AdapterContext } from '../../model/service-definition';
import { parseStatsText } from '../container-host/stats-text';
import { getDockerId } from './container-mapping';
import { OPERATIONS } from './operations';
import { statsMessageSchema } from './schemas';

/** `docker stats`, which the server runs for the subscription, needs about two seconds for its first figures. */
const COLLECTION_TIMEOUT_MS = 5_000;

/** The figures exist only as a subscription, which this ends as soon as it has one event for each of `containers`. */
export async function collectContainerStats(
  { http, credentials: { apiKey } }: AdapterContext,
  containers: ContainerReference[],
): Promise<ContainerStats[]> {
  const controller = new AbortController();
  const statsByContainerId = new Map<string, ContainerStats>();
  const handshake = { isAcknowledged: false };

  function recordEvent(event: { id: string; cpuPercent: number; memUsage: string }): void {
    const container = containers.find(({ containerId }) => getDockerId(containerId) === getDockerId(event.id));
    const usage = parseStatsText({ cpuText: String(event.cpuPercent), memoryText: event.memUsage });
    if (container && usage) {
      statsByContainerId.set(container.containerId, { ...container, ...usage });
    }
    if (statsByContainerId.size === containers.length) {
      controller.abort();
    }
  }

  function handleMessage(text: string, socket: Socket): void {
    const [, message] = attempt(() => statsMessageSchema.parse(JSON.parse(text)));
    if (message?.type === 'connection_ack') {
      handshake.isAcknowledged = true;
      socket.send(JSON.stringify({ id: '1', type: 'subscribe', payload: { query: OPERATIONS.containerStats } }));
    } else if (message?.payload) {
      recordEvent(message.payload.data.dockerContainerStats);
    }
  }

  const socket = await http.openSocket({
    path: '/graphql',
    subprotocol: 'graphql-transport-ws',
    signal: controller.signal,
    onMessage: handleMessage,
    onClose: () => controller.abort(),
  });
  socket.send(JSON.stringify({ type: 'connection_init', payload: { 'x-api-key': apiKey } }));
  await attemptAsync(() => delay(COLLECTION_TIMEOUT_MS, { signal: controller.signal }));
  controller.abort();
  if (!handshake.isAcknowledged) {
    throw new ServiceError('unreachable', 'The WebSocket sent no connection_ack');
  }
  return [...statsByContainerId.values()];
}
