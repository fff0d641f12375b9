import type { Volume, VolumeSize } from '@media-control/companion-protocol/volumes';
import { orderBy } from 'es-toolkit/array/orderBy';
import { sumBy } from 'es-toolkit/math/sumBy';

export const VOLUME_FILTERS = ['all', 'inUse', 'unused'] as const;

export type VolumeFilter = (typeof VOLUME_FILTERS)[number];

export interface VolumeEntry extends Volume {
  /** Absent until it is measured, and for a volume that is not stored on the host. */
  sizeBytes?: number;
}

/** Largest first, then by name. */
export function createVolumeEntries(volumes: Volume[], sizes: VolumeSize[] = []): VolumeEntry[] {
  const sizesByName = new Map(sizes.map(({ name, sizeBytes }) => [name, sizeBytes]));
  const entries = volumes.map((volume) => ({ ...volume, sizeBytes: sizesByName.get(volume.name) }));
  return orderBy(entries, [({ sizeBytes = 0 }) => sizeBytes, 'name'], ['desc', 'asc']);
}

export function isVolumeUnused({ containerNames }: Volume): boolean {
  return containerNames.length === 0;
}

export function filterVolumes(entries: VolumeEntry[], filter: VolumeFilter): VolumeEntry[] {
  return filter === 'all' ? entries : entries.filter((entry) => isVolumeUnused(entry) === (filter === 'unused'));
}

export function sumSizeBytes(entries: VolumeEntry[]): number {
  return sumBy(entries, ({ sizeBytes = 0 }) => sizeBytes);
}
