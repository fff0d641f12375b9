import { useRouter } from 'expo-router';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { useRuntime, useRuntimeState } from '@/connections/runtime-context';
import { useActiveProfile } from '@/connections/use-active-profile';
import { useRole } from '@/connections/use-role';
import { useConnectionSummary, useServices } from '@/connections/use-services';
import { useI18n } from '@/i18n/use-i18n';

import { findRelayService } from './delivery/alert-services';
import { type DeliveryStatus, monitorAlerts } from './delivery/monitor-alerts';
import { useAlertPreferences } from './queries';

const INITIAL_STATUS: DeliveryStatus = { kind: 'connecting' };

const DeliveryStatusContext = createContext<DeliveryStatus>(INITIAL_STATUS);

export function useDeliveryStatus(): DeliveryStatus {
  return use(DeliveryStatusContext);
}

function useSystemNotifications(isEnabled: boolean | undefined): void {
  const router = useRouter();
  const { notifications, backgroundTask } = useRuntime().platform;
  const channelName = useI18n().formatMessage('alerts.title');

  useEffect(() => void notifications.setChannelName(channelName), [notifications, channelName]);
  useEffect(() => notifications.subscribeToTaps((path) => router.push(path)), [notifications, router]);
  useEffect(() => {
    if (isEnabled !== undefined) {
      void backgroundTask.setEnabled(isEnabled);
    }
    if (isEnabled === false) {
      void notifications.replaceScheduledNotifications([]);
    }
  }, [backgroundTask, notifications, isEnabled]);
}

/** Receives the active profile's alerts while the app is in the foreground, except in family mode. */
export function AlertMonitor({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const i18n = useI18n();
  const services = useServices();
  const preferences = useAlertPreferences();
  const hasProfile = useActiveProfile() !== undefined;
  const isOwner = useRole() === 'owner';
  const isActive = useRuntimeState((state) => state.isInForeground) && isOwner;
  const relayRoute = useConnectionSummary(findRelayService(services)?.id ?? '')?.activeRoute;
  const [status, setStatus] = useState(INITIAL_STATUS);
  useSystemNotifications(hasProfile && isOwner && preferences && preferences.transport !== 'off');

  useEffect(() => {
    if (!preferences || !isActive) {
      return undefined;
    }
    const abortController = new AbortController();
    const context = { runtime, i18n, preferences, services };
    void monitorAlerts(context, { signal: abortController.signal, onStatusChange: setStatus });
    return () => abortController.abort();
  }, [runtime, i18n, preferences, services, isActive, relayRoute]);

  return <DeliveryStatusContext value={status}>{children}</DeliveryStatusContext>;
}
