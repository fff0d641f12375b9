import type { NtfyTarget } from '@media-control/companion-protocol/alert-relay';
import { createNtfyTransport } from '@media-control/services/alerts/ntfy';
import type { PushTransport } from '@media-control/services/model/alerts';

import { readFromService } from '@/connections/call-service';
import { readNtfyToken } from '@/connections/ntfy-token';
import type { Runtime } from '@/connections/runtime';
import { readAlertCursor } from '@/database/repositories/alert-settings-repository';

import { describeTestAlert } from '../describe-alert';
import type { AlertContext } from './alert-context';
import { findRelayService } from './alert-services';
import { createNtfyHttpTransport } from './ntfy-http-transport';

export interface PushChannel {
  transport: PushTransport;
  cursorScope: string;
  cursor?: string;
}

export async function readNtfyTarget({ runtime, preferences }: AlertContext): Promise<NtfyTarget> {
  const token = await readNtfyToken(runtime.platform.secretStore, preferences);
  return { url: preferences.ntfyUrl, topic: preferences.ntfyTopic, token };
}

/** Each call takes the route that is active at that moment. */
function createRoutedRelayTransport(runtime: Runtime, serviceId: string): PushTransport {
  const target = { serviceId, capability: 'alertRelay' } as const;
  return {
    streamAlerts: (options) => readFromService(runtime, target, (relay) => relay.streamAlerts(options)),
    listAlerts: (options) => readFromService(runtime, target, (relay) => relay.listAlerts(options)),
    sendTestAlert: () => readFromService(runtime, target, (relay) => relay.sendTestAlert()),
  };
}

async function selectChannel(context: AlertContext): Promise<PushChannel | undefined> {
  const { runtime, i18n, preferences, services } = context;
  const { defaultRelay } = runtime.platform;
  if (preferences.transport === 'ntfy') {
    const target = await readNtfyTarget(context);
    const transport = createNtfyTransport(createNtfyHttpTransport(context, target), target, describeTestAlert(i18n));
    return { transport, cursorScope: `${target.url}/${target.topic}` };
  }
  const relayService = findRelayService(services);
  if (relayService) {
    return { transport: createRoutedRelayTransport(runtime, relayService.id), cursorScope: relayService.secretRef };
  }
  return defaultRelay && { transport: defaultRelay, cursorScope: 'default' };
}

/** For a profile whose alerts are on. Undefined when its transport is the relay and no companion is paired. */
export async function openPushChannel(context: AlertContext): Promise<PushChannel | undefined> {
  const channel = await selectChannel(context);
  const stored = await readAlertCursor(context.runtime.database, context.preferences.profileId);
  return channel && stored?.cursorScope === channel.cursorScope ? { ...channel, cursor: stored.cursor } : channel;
}
