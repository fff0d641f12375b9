import type { DriveAttributes } from '../../model/storage-host';

/** `getRawValue` returns the raw value of the ATA SMART attribute with that id. */
export function mapAtaAttributes(getRawValue: (attributeId: number) => number | undefined): DriveAttributes {
  // Attribute 187 counts the errors in normal use and 198 those in the drive's own scans. A drive may have either.
  const errorCounts = [getRawValue(187), getRawValue(198)].filter((count) => count !== undefined);
  return {
    reallocatedSectors: getRawValue(5),
    powerOnHours: getRawValue(9),
    uncorrectableErrors: errorCounts.length > 0 ? Math.max(...errorCounts) : undefined,
    pendingSectors: getRawValue(197),
    cableErrors: getRawValue(199),
  };
}
