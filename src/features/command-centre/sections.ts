import { containersSection } from '@/features/containers/containers-section';
import { dnsSection } from '@/features/dns/dns-section';
import { hostStatsSection } from '@/features/host-stats/host-stats-section';
import { indexersSection } from '@/features/indexers/indexers-section';
import { networkSection } from '@/features/network/network-section';
import { smartHomeSection } from '@/features/smart-home/smart-home-section';
import { storageSection } from '@/features/storage/storage-section';
import { subtitlesSection } from '@/features/subtitles/subtitles-section';
import { terminalSection } from '@/features/terminal/terminal-section';
import { uptimeSection } from '@/features/uptime/uptime-section';
import { virtualMachinesSection } from '@/features/virtual-machines/virtual-machines-section';
import { watchHistorySection } from '@/features/watch-history/watch-history-section';

import type { CommandSection } from './command-section';

/** In the order of the sidebar and of the Overview's tiles. */
export const COMMAND_SECTIONS: readonly CommandSection[] = [
  containersSection,
  virtualMachinesSection,
  storageSection,
  dnsSection,
  networkSection,
  smartHomeSection,
  hostStatsSection,
  uptimeSection,
  terminalSection,
  indexersSection,
  subtitlesSection,
  watchHistorySection,
];
