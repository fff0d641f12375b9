import type { Drive, DriveAttribute, Pool } from '@media-control/services/model/storage-host';
import { findAbnormalReading, isDriveOverheating } from '@media-control/services/rules/drive-health';
import { compact } from 'es-toolkit/array/compact';

import type { AttentionItem } from '@/features/command-centre/overview/attention-source';
import type { I18n } from '@/i18n/create-i18n';

import { describeAbnormalReading, describeUsedFraction, isNearlyFull } from './describe-storage';

const WEAR_ATTRIBUTES: DriveAttribute[] = ['reallocatedSectors', 'sparePercent', 'wearPercent'];

function createPoolItem({ id: poolId, name, hostName, health, usage }: Pool, i18n: I18n): AttentionItem | undefined {
  const id = `pool/${poolId}`;
  if (health === 'failed' || health === 'degraded') {
    return { id, tone: 'danger', title: i18n.formatMessage(`storage.attention.${health}`, { name }), detail: hostName };
  }
  if (usage && isNearlyFull(usage)) {
    const title = i18n.formatMessage('storage.attention.nearlyFull', { name });
    return { id, tone: 'warning', title, detail: describeUsedFraction(usage, i18n) };
  }
  return undefined;
}

function createDriveItem(drive: Drive, i18n: I18n): AttentionItem | undefined {
  const { name, health, temperatureCelsius } = drive;
  const subject = { id: `drive/${drive.id}`, route: { pathname: '/storage/drive', params: { driveId: drive.id } } };
  const detail = describeAbnormalReading(drive, i18n);

  if (health === 'failing') {
    return { ...subject, tone: 'danger', title: i18n.formatMessage('storage.attention.failing', { name }), detail };
  }
  if (health === 'warning') {
    const reading = findAbnormalReading(drive.attributes);
    const problem = reading && WEAR_ATTRIBUTES.includes(reading.attribute) ? 'wearingOut' : 'warning';
    return { ...subject, tone: 'warning', title: i18n.formatMessage(`storage.attention.${problem}`, { name }), detail };
  }
  if (temperatureCelsius !== undefined && isDriveOverheating(drive)) {
    const title = i18n.formatMessage('storage.attention.overheating', { name });
    return { ...subject, tone: 'warning', title, detail: i18n.formatTemperature(temperatureCelsius) };
  }
  return undefined;
}

export function listPoolAttentionItems(pools: Pool[], i18n: I18n): AttentionItem[] {
  return compact(pools.map((pool) => createPoolItem(pool, i18n)));
}

export function listDriveAttentionItems(drives: Drive[], i18n: I18n): AttentionItem[] {
  return compact(drives.map((drive) => createDriveItem(drive, i18n)));
}
