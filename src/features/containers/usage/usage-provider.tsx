import type { Container, ContainerStats } from '@media-control/services/model/container-host';
import { invariant } from 'es-toolkit';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServiceStream } from '@/connections/use-service-stream';

import { createUsageMonitor, getUsageKey, type UsageMonitor } from './usage-monitor';

const UsageContext = createContext<UsageMonitor | undefined>(undefined);

export function UsageProvider({ serviceId, children }: { serviceId: string; children: ReactNode }): ReactNode {
  const [monitor] = useState(createUsageMonitor);
  useServiceStream({
    serviceId,
    capability: 'containerHost',
    runStream: (host, { signal }) => monitor.pollStats(host, signal),
  });
  return <UsageContext value={monitor}>{children}</UsageContext>;
}

/** The container's samples, oldest first. Empty until the first arrives, and while it is not running. */
export function useUsageSamples({ environmentId, id: containerId, state }: Container): ContainerStats[] {
  const monitor = use(UsageContext);
  invariant(monitor, 'useUsageSamples requires a UsageProvider');
  const isRunning = state === 'running';
  const samples = useStore(monitor.store, (histories) => histories[getUsageKey({ environmentId, containerId })]);

  useEffect(
    () => (isRunning ? monitor.watchContainer({ environmentId, containerId }) : undefined),
    [monitor, environmentId, containerId, isRunning],
  );

  return isRunning && samples ? samples : [];
}
