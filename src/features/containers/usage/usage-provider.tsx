import { type Container, type ContainerStats, getReferenceKey } from '@media-control/services/model/container-host';
import { invariant } from 'es-toolkit/util/invariant';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServiceStream } from '@/connections/use-service-stream';
import type { Service } from '@/database/schema/services';

import { createUsageMonitor, type UsageMonitor } from './usage-monitor';

const UsageContext = createContext<UsageMonitor | undefined>(undefined);

/** The screens of one service share a monitor, so the details open with the samples that the list has read. */
const monitors = new WeakMap<Service, UsageMonitor>();

function getMonitor(service: Service): UsageMonitor {
  const monitor = monitors.get(service) ?? createUsageMonitor();
  monitors.set(service, monitor);
  return monitor;
}

export function UsageProvider({ service, children }: { service: Service; children: ReactNode }): ReactNode {
  const [monitor] = useState(() => getMonitor(service));
  useServiceStream({
    serviceId: service.id,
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
  const samples = useStore(monitor.store, (histories) => histories[getReferenceKey({ environmentId, containerId })]);

  useEffect(
    () => (isRunning ? monitor.watchContainer({ environmentId, containerId }) : undefined),
    [monitor, environmentId, containerId, isRunning],
  );

  return isRunning && samples ? samples : [];
}
