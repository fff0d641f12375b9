import { selectRole } from '@/connections/role';
import type { Runtime } from '@/connections/runtime';
import { readAlertPreferences } from '@/database/repositories/alert-settings-repository';
import type { I18n } from '@/i18n/create-i18n';

import { scheduleDigests } from '../digest/schedule-digests';
import type { AlertContext } from './alert-context';
import { openPushChannel } from './open-push-channel';
import { pollServices } from './poll-services';
import { receiveDeliveries } from './receive-alerts';

async function fetchAlerts(context: AlertContext): Promise<void> {
  const channel = await openPushChannel(context);
  const deliveries = await channel?.transport.listAlerts({ cursor: channel.cursor }).catch(() => undefined);
  if (channel && deliveries) {
    await receiveDeliveries(context, channel, deliveries);
  }
  await pollServices(context, { isConnected: deliveries !== undefined });
}

/** The work of the background task, for the active profile. */
export async function checkAlertsOnce(runtime: Runtime, i18n: I18n): Promise<void> {
  const { activeProfile, services } = runtime.store.getState();
  const preferences = activeProfile && (await readAlertPreferences(runtime.database, activeProfile.id));
  if (!preferences || preferences.transport === 'off' || selectRole(runtime.store.getState()) === 'member') {
    return;
  }
  // A suspended app receives no network events, so a local address may now belong to an untrusted host.
  runtime.networkTrust.revokeUnnamedNetworkTrust();
  runtime.connections.handleNetworkChange();

  const context = { runtime, i18n, preferences, services };
  const releasePermit = runtime.requestGate.allowBackgroundRequests();
  try {
    await Promise.all([fetchAlerts(context), scheduleDigests(context)]);
  } finally {
    releasePermit();
    runtime.connections.closeSockets();
  }
}
