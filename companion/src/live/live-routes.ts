import type { LiveEvent } from '@media-control/companion-protocol/events';
import { API_PATHS } from '@media-control/companion-protocol/paths';
import type { Permission } from '@media-control/companion-protocol/permissions';
import { Hono } from 'hono';

import { applyPermissions } from '../containers/inventory';
import type { DeviceEnv } from '../http/app-env';
import { requirePermission } from '../http/authorisation';
import { encodeEvent } from '../http/event-stream';
import type { StreamRegistry } from '../http/stream-registry';
import type { LiveFeed } from './live-feed';

function createDeviceEvent(event: LiveEvent, permissions: Permission[]): LiveEvent {
  return event.type === 'inventory' ? { ...event, inventory: applyPermissions(event.inventory, permissions) } : event;
}

export function createLiveRoutes({
  liveFeed,
  streams,
}: {
  liveFeed: LiveFeed;
  streams: StreamRegistry;
}): Hono<DeviceEnv> {
  const routes = new Hono<DeviceEnv>();
  const latestEncodings = new Map<string, { event: LiveEvent; chunk: Uint8Array }>();

  /** Devices with the same permissions share one encoding of each event. */
  function getChunk(event: LiveEvent, permissions: Permission[]): Uint8Array {
    const encoding = latestEncodings.get(permissions.join());
    if (encoding?.event === event) {
      return encoding.chunk;
    }
    const chunk = encodeEvent(createDeviceEvent(event, permissions));
    latestEncodings.set(permissions.join(), { event, chunk });
    return chunk;
  }

  routes.get(API_PATHS.events, requirePermission('view'), (context) => {
    const { id, permissions } = context.var.device;
    const { response, signal, sendChunk } = streams.openStream(id);
    liveFeed.addListener((event) => sendChunk(getChunk(event, permissions)), signal);
    return response;
  });

  return routes;
}
