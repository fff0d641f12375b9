import type { Drive, DriveHealth, Pool, PoolHealth, PoolUsage } from '@media-control/services/model/storage-host';
import { type AttributeReading, findAbnormalReading } from '@media-control/services/rules/drive-health';
import { daysInYear } from 'date-fns/constants';
import { orderBy } from 'es-toolkit/array/orderBy';
import { round } from 'es-toolkit/math/round';

import type { I18n } from '@/i18n/create-i18n';
import type { Tone } from '@/ui/theme/themes';

const NEARLY_FULL_FRACTION = 0.9;
const HOURS_IN_DAY = 24;

export const HEALTH_TONES: Record<PoolHealth | DriveHealth, Tone> = {
  healthy: 'success',
  online: 'neutral',
  unknown: 'neutral',
  offline: 'warning',
  degraded: 'warning',
  warning: 'warning',
  failed: 'danger',
  failing: 'danger',
};

export function getUsedFraction({ usedBytes, totalBytes }: PoolUsage): number {
  return usedBytes / totalBytes;
}

export function isNearlyFull(usage: PoolUsage): boolean {
  return getUsedFraction(usage) >= NEARLY_FULL_FRACTION;
}

export function getUsageTone(usage: PoolUsage): Tone {
  return isNearlyFull(usage) ? 'warning' : 'accent';
}

export function sortPoolsBySize(pools: Pool[]): Pool[] {
  return orderBy(pools, [({ usage }) => usage?.totalBytes ?? 0, 'id'], ['desc', 'asc']);
}

export function countDrives(drives: Drive[]): { healthyCount: number; totalCount: number } {
  return { healthyCount: drives.filter(({ health }) => health === 'healthy').length, totalCount: drives.length };
}

export function hasHealthProblem({ health }: Drive): boolean {
  return health === 'warning' || health === 'failing';
}

/** "9.4" and "TB free". */
export function describeFreeSpace(usage: PoolUsage, i18n: I18n): { value: string; unit: string } {
  const [value = '', unit = ''] = i18n.formatBytes(usage.totalBytes - usage.usedBytes).split(/\s/);
  return { value, unit: i18n.formatMessage('storage.freeUnit', { unit }) };
}

export function describeUsedFraction(usage: PoolUsage, { formatMessage, formatPercent }: I18n): string {
  return formatMessage('storage.usedPercent', { percent: formatPercent(getUsedFraction(usage)) });
}

export function formatReadingValue({ attribute, value }: AttributeReading, i18n: I18n): string {
  const isPercentage = attribute === 'wearPercent' || attribute === 'sparePercent';
  return isPercentage ? i18n.formatPercent(value / 100) : i18n.formatNumber(value);
}

/** "12 reallocated sectors", or undefined when every reading is normal. */
export function describeAbnormalReading({ attributes }: Drive, i18n: I18n): string | undefined {
  const reading = findAbnormalReading(attributes);
  return (
    reading &&
    i18n.formatMessage(`drive.${reading.attribute}.summary`, {
      count: reading.value,
      percent: formatReadingValue(reading, i18n),
    })
  );
}

export function formatPowerOnTime(powerOnHours: number, { formatMessage }: I18n): string {
  const dayCount = Math.round(powerOnHours / HOURS_IN_DAY);
  return dayCount < daysInYear
    ? formatMessage('drive.powerOnDays', { count: dayCount })
    : formatMessage('drive.powerOnYears', { count: round(dayCount / daysInYear, 1) });
}
