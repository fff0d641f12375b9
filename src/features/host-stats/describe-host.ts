import type { Host } from '@media-control/services/model/host-monitor';
import { secondsInDay } from 'date-fns/constants';
import { compact } from 'es-toolkit/array/compact';

import type { I18n } from '@/i18n/create-i18n';
import { joinDetails } from '@/i18n/join-details';
import type { Stat } from '@/ui/components/layout/stat-group';

/** Memory is sold in binary units under decimal names: a module of 32 GiB is labelled 32 GB. */
const NOMINAL_MEMORY_RATIO = 1e9 / 2 ** 30;

function formatUptime(uptimeSec: number, { formatMessage, formatDuration }: I18n): string {
  const count = Math.floor(uptimeSec / secondsInDay);
  return count > 0 ? formatMessage('hostStats.dayCount', { count }) : formatDuration(uptimeSec);
}

function formatLoad(loadAverage: number, { formatNumber }: I18n): string {
  return formatNumber(loadAverage, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

/** "Up 41 days · load 0.82" */
export function describeHost({ uptimeSec, loadAverage }: Host, i18n: I18n): string {
  return joinDetails([
    uptimeSec === undefined
      ? undefined
      : i18n.formatMessage('hostStats.uptimeDetail', { duration: formatUptime(uptimeSec, i18n) }),
    loadAverage === undefined
      ? undefined
      : i18n.formatMessage('hostStats.loadDetail', { load: formatLoad(loadAverage, i18n) }),
  ]);
}

export function listHostStats({ uptimeSec, loadAverage, cpuCount }: Host, i18n: I18n): Stat[] {
  const { formatMessage, formatNumber } = i18n;
  return compact([
    uptimeSec !== undefined && { label: formatMessage('hostStats.uptime'), value: formatUptime(uptimeSec, i18n) },
    loadAverage !== undefined && { label: formatMessage('hostStats.load'), value: formatLoad(loadAverage, i18n) },
    cpuCount !== undefined && { label: formatMessage('hostStats.cores'), value: formatNumber(cpuCount) },
  ]);
}

/** "19.5 of 32 GB" */
export function describeMemory({ memoryTotalBytes, sample: { memoryFraction } }: Host, i18n: I18n): string | undefined {
  if (memoryTotalBytes === undefined || memoryFraction === undefined) {
    return undefined;
  }
  const nominalBytes = memoryTotalBytes * NOMINAL_MEMORY_RATIO;
  return i18n.formatByteProgress(memoryFraction * nominalBytes, nominalBytes);
}
