import { containersOverview } from '@/features/containers/containers-overview';
import { dnsOverview } from '@/features/dns/dns-overview';
import { hostStatsOverview } from '@/features/host-stats/host-stats-overview';
import { indexersOverview } from '@/features/indexers/indexers-overview';
import { networkOverview } from '@/features/network/network-overview';
import { smartHomeOverview } from '@/features/smart-home/smart-home-overview';
import { storageOverview } from '@/features/storage/storage-overview';
import { subtitlesOverview } from '@/features/subtitles/subtitles-overview';
import { terminalOverview } from '@/features/terminal/terminal-overview';
import { uptimeOverview } from '@/features/uptime/uptime-overview';
import { virtualMachinesOverview } from '@/features/virtual-machines/virtual-machines-overview';
import { watchHistoryOverview } from '@/features/watch-history/watch-history-overview';

import type { CommandCapability, SectionOverview } from '../command-section';

export const SECTION_OVERVIEWS: Record<CommandCapability, SectionOverview> = {
  containerHost: containersOverview,
  hypervisor: virtualMachinesOverview,
  storageHost: storageOverview,
  dnsBlocker: dnsOverview,
  networkController: networkOverview,
  smartHome: smartHomeOverview,
  hostMonitor: hostStatsOverview,
  uptimeMonitor: uptimeOverview,
  remoteShell: terminalOverview,
  indexerManager: indexersOverview,
  subtitleManager: subtitlesOverview,
  watchTracker: watchHistoryOverview,
};
